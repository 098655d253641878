import { randomUUID as uuid } from "node:crypto";
import { newEmail } from "../ministry";
import { admins, staff } from "../roles";

export default {
  getSetup: { by: staff },
  addRoom: {
    by: admins,
    input: async (ministry) => ({ id: uuid(), name: "Loft", tagIds: [(await ministry.addTag()).id] }),
  },
  updateRoom: { by: admins, input: async (ministry) => ({ id: (await ministry.addRoom()).id, capacity: 9 }) },
  addEventType: { by: admins, input: () => ({ id: uuid(), name: "Club" }) },
  updateEventType: {
    by: admins,
    input: async (ministry) => ({ id: (await ministry.addEventType()).id, name: "Club" }),
  },
  addTag: { by: admins, input: () => ({ id: uuid(), name: uuid() }) },
  renameTag: { by: admins, input: async (ministry) => ({ id: (await ministry.addTag()).id, name: uuid() }) },
  addStaff: { by: admins, input: () => ({ id: uuid(), name: "Ann", email: newEmail(), role: "staff" }) },
};
