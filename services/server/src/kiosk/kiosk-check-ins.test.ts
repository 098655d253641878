import { randomUUID as uuid } from "node:crypto";
import { subMinutes } from "date-fns";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { kioskCheckIn, pairKiosk } from "../../test/kiosk";
import { newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

async function sunday(room = {}) {
  const ministry = await newMinistry(site);
  const startsAt = subMinutes(new Date(), 30).toISOString();
  const event = await ministry.addEvent({ startsAt, roomIds: [(await ministry.addRoom(room)).id] });
  const kiosk = await pairKiosk(site, ministry);
  return {
    ...{ ministry, event, kiosk, codes: (await kiosk.getKioskPlan()).codes },
    ...{ mia: await ministry.addKid("Mia"), eli: await ministry.addKid("Eli") },
    attendance: async () => (await ministry.admin.listAttendance({ eventId: event.id })).items,
  };
}

const outcomesOf = (answer) => answer.kids.map((kid) => kid.outcome);

test("each kid gets their own reason, and a family with nobody admitted gets no code", async () => {
  const { ministry, event, kiosk, codes, mia, eli } = await sunday({ capacity: 1 });
  await ministry.checkIn(event, [mia]);
  const answer = await kiosk.kioskCheckIn(kioskCheckIn(event, [mia, eli], { claimCode: codes[0] }));
  expect([answer.claimCode, outcomesOf(answer)]).toEqual([null, ["already_checked_in", "room_full"]]);
});

test("a kiosk is told of its own spent codes and of no others, and one that has run out is given a code", async () => {
  const { event, kiosk, codes, mia, eli } = await sunday();
  await kiosk.kioskCheckIn(kioskCheckIn(event, [mia], { claimCode: codes[0] }));
  const { claimCode } = await kiosk.kioskCheckIn(kioskCheckIn(event, [eli], { claimCode: null }));
  expect(claimCode).toMatch(/^\d{4}$/);
  expect(codes).not.toContain(claimCode);
  expect((await kiosk.getKioskTurnout()).spentCodes).toEqual([{ eventId: event.id, claimCode: codes[0] }]);
});

test("turnout omits full check-in ids, which a kiosk could replay to read other families' codes", async () => {
  const { ministry, event, kiosk, mia } = await sunday();
  const checkIn = await ministry.checkIn(event, [mia]);
  expect((await kiosk.getKioskTurnout()).present).toEqual([
    {
      eventId: event.id,
      personId: mia.id,
      roomId: event.roomIds[0],
      checkInIdPrefix: checkIn.id.slice(0, 13),
    },
  ]);
});

test("a printed check-in for a kid who was since merged goes to the kept record", async () => {
  const { ministry, event, kiosk, codes, mia, eli, attendance } = await sunday();
  await ministry.admin.mergePeople({ id: mia.id, otherId: eli.id });
  await kiosk.kioskCheckIn(kioskCheckIn(event, [eli], { claimCode: codes[0], printed: true }));
  expect(await attendance()).toMatchObject([{ personId: mia.id, claimCodes: [codes[0]] }]);
});

test("drill: a refusal that the kiosk never heard gives way to the printed tags", async () => {
  const { event, kiosk, codes, mia, eli, attendance } = await sunday({ capacity: 1 });
  const at = subMinutes(new Date(), 5).toISOString();
  const checkIn = kioskCheckIn(event, [mia, eli], { claimCode: codes[0], at });
  expect(outcomesOf(await kiosk.kioskCheckIn(checkIn))).toEqual(["admitted", "room_full"]);

  expect((await kiosk.kioskCheckIn({ ...checkIn, printed: true })).claimCode).toBe(codes[0]);
  const rows = await attendance();
  expect([mia, eli].map(({ id }) => rows.find((row) => row.personId === id))).toMatchObject([
    { overCapacity: false, twoTags: false, checkInId: checkIn.id },
    { overCapacity: true, twoTags: false, checkInId: checkIn.id, checkinAt: at },
  ]);
});

test("drill: a queue sent again after pairing anew doubles nothing", async () => {
  const { ministry, event, kiosk, codes, mia, attendance } = await sunday();
  const checkIn = kioskCheckIn(event, [mia], { claimCode: codes[0], printed: true });
  await kiosk.kioskCheckIn(checkIn, "key");
  const again = await pairKiosk(site, ministry, { replacesId: kiosk.id });
  expect((await again.kioskCheckIn(checkIn, "key")).claimCode).toBe(codes[0]);
  expect(await attendance()).toMatchObject([{ personId: mia.id, twoTags: false }]);
});

test("a code that was issued again before a printed tag synced no longer releases the other family's kid", async () => {
  const { ministry, event, kiosk, mia, eli } = await sunday();
  const { claimCode } = await ministry.checkIn(event, [eli]);
  await kiosk.kioskCheckIn(kioskCheckIn(event, [mia], { claimCode, printed: true }));

  const kids = [{ personId: eli.id, roomId: event.roomIds[0] }];
  const { verdict } = await ministry.add("checkOut", { eventId: event.id, kids, claimCode });
  expect(verdict).toBe("needs_adult");
});

test("a guest family is added once however often it is sent, with what was doubtful as a note", async () => {
  const { ministry, event, kiosk, codes, attendance } = await sunday();
  const ivy = { id: uuid(), first: "Ivy", last: "", age: 3, grade: null, hasAllergies: true, allergies: "" };
  const guest = {
    id: uuid(),
    adult: { id: uuid(), first: "Jo", last: "Alvarez", phone: "555-12" },
    kids: [ivy],
  };
  const checkIn = kioskCheckIn(event, [ivy], { guest, claimCode: codes[0], printed: true });
  const answers = await Promise.all(range(6).map(() => kiosk.kioskCheckIn(checkIn)));

  expect(new Set(answers.map((answer) => answer.claimCode))).toEqual(new Set([codes[0]]));
  expect(await attendance()).toMatchObject([
    { personId: ivy.id, via: "kiosk", arrivedAt: null, twoTags: false },
  ]);
  expect(await ministry.admin.getFamily({ id: guest.id })).toMatchObject({
    needsReview: true,
    reviewNote: "The phone was typed as “555-12”. Ivy's age was given as 3 years.",
    people: [
      { first: "Jo", phone: null },
      { first: "Ivy", last: "Alvarez", birthdate: null, allergies: "Ask the parent" },
    ],
  });
});

test("a printed check-in that can't be applied is kept for admins, once, and doesn't stop a sibling", async () => {
  const { ministry, event, kiosk, mia, eli, attendance } = await sunday();
  const [zoe, max] = [await ministry.addKid("Zoë"), await ministry.addKid("Max")];
  await ministry.admin.deletePerson({ id: eli.id });
  const printed = [
    kioskCheckIn(event, [mia, eli], { printed: true }),
    kioskCheckIn(event, [zoe], { printed: true, roomId: (await ministry.addRoom({ name: "Loft" })).id }),
    kioskCheckIn({ ...event, id: uuid() }, [max], { printed: true }),
  ];
  for (const checkIn of [...printed, ...printed, kioskCheckIn(event, [eli])])
    await kiosk.kioskCheckIn(checkIn);

  const strays = async () => (await ministry.admin.listStrayCheckIns()).items;
  expect(await attendance()).toMatchObject([{ personId: mia.id }]);
  expect(await strays()).toMatchObject([
    { kidName: "Max Alvarez", missing: "event", eventId: null },
    { kidName: "Zoë Alvarez", missing: "room", eventId: event.id },
    { kidName: "Eli Alvarez", missing: "kid", eventId: event.id },
  ]);

  await ministry.admin.dismissStrayCheckIn({ id: (await strays())[0].id });
  await ministry.admin.deletePerson({ id: zoe.id });
  expect(await strays()).toMatchObject([{ kidName: "Eli Alvarez" }]);
});
