import { randomUUID as uuid } from "node:crypto";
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
  orderRooms: { by: admins, input: async (ministry) => ({ ids: [(await ministry.addRoom()).id] }) },
  listUses: { by: admins, input: async (ministry) => ({ id: (await ministry.addEvent()).eventTypeId }) },
  deleteRoom: { by: admins, input: async (ministry) => ({ id: (await ministry.addRoom()).id }) },
  deleteEventType: { by: admins, input: async (ministry) => ({ id: (await ministry.addEventType()).id }) },
  deleteTag: { by: admins, input: async (ministry) => ({ id: (await ministry.addTag()).id }) },
};
