import { randomUUID as uuid } from "node:crypto";
import { staff } from "../roles";

/** A kid in the first of an event's two rooms. */
async function checkedIn(ministry) {
  const roomIds = [(await ministry.addRoom()).id, (await ministry.addRoom({ name: "Room B" })).id];
  const [event, kid] = [await ministry.addEvent({ roomIds }), await ministry.addKid()];
  const { claimCode } = await ministry.checkIn(event, [kid]);
  return { eventId: event.id, personId: kid.id, roomId: roomIds[1], claimCode };
}

const aboutKid = (more = () => ({})) => ({
  by: staff,
  async input(ministry) {
    const { eventId, personId, ...rest } = await checkedIn(ministry);
    return { eventId, personId, ...more({ personId, ...rest }) };
  },
});

const aboutHelper = {
  by: staff,
  async input(ministry) {
    const [event, helper] = [await ministry.addEvent(), await ministry.addStaff({ email: null })];
    const duty = { eventId: event.id, memberId: helper.id, roomId: event.roomIds[0] };
    await ministry.admin.startServing(duty);
    return duty;
  },
};

export default {
  checkIn: {
    by: staff,
    async input(ministry) {
      const [event, kid] = [await ministry.addEvent(), await ministry.addKid()];
      return { id: uuid(), eventId: event.id, kids: [{ personId: kid.id, roomId: event.roomIds[0] }] };
    },
  },
  undoCheckIn: aboutKid(),
  markArrived: aboutKid(),
  moveKid: aboutKid(({ roomId }) => ({ roomId })),
  checkOut: aboutKid(({ claimCode, ...seat }) => ({ id: uuid(), kids: [seat], claimCode })),
  recordRefusedPickup: aboutKid(({ personId }) => ({ kind: "mismatch", personIds: [personId] })),
  recordUnlistedPickup: aboutKid(({ roomId }) => ({
    roomId,
    kidName: "Noor Haddad",
    adultName: "Lina Haddad",
  })),
  startServing: aboutHelper,
  stopServing: aboutHelper,
  listAttendance: aboutKid(),
  listAttendanceNotes: aboutKid(),
  getKidHistory: aboutKid(),
};
