import type { CheckInToPrint } from "@lambkin/domain";

/** What a test tag says. It uses every part of the layout, and its code is one that no family can be given. */
export function testCheckIn(): CheckInToPrint {
  return {
    checkInId: "00000000-0000-4000-8000-000700030007",
    claimCode: "TEST",
    startsAt: new Date().toISOString(),
    kids: [
      {
        first: "Test",
        last: "Name tag",
        room: "Their room",
        allergies: "Shown here, in full",
        hasSpecialNeeds: true,
        hasPickupAlert: true,
      },
    ],
  };
}
