import { randomUUID as uuid } from "node:crypto";
import { staff } from "../roles";

export default {
  checkIn: {
    by: staff,
    async input(ministry) {
      const [event, kid] = [await ministry.addEvent(), await ministry.addKid()];
      return { id: uuid(), eventId: event.id, kids: [{ personId: kid.id, roomId: event.roomIds[0] }] };
    },
  },
  listAttendance: { by: staff, input: async (ministry) => ({ eventId: (await ministry.addEvent()).id }) },
};
