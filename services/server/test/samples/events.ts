import { randomUUID as uuid } from "node:crypto";
import { admins, staff } from "../roles";

const year = new Date().getFullYear();

export default {
  listEvents: { by: staff, input: () => ({ from: `${year - 1}-01-01`, to: `${year + 1}-12-31` }) },
  getEvent: { by: staff, input: async (ministry) => ({ eventId: (await ministry.addEvent()).id }) },
  addEvent: { by: admins, input: async (ministry) => ({ ...(await ministry.addEvent()), id: uuid() }) },
  updateEvent: {
    by: admins,
    input: async (ministry) => ({ eventId: (await ministry.addEvent()).id, cancelled: true }),
  },
};
