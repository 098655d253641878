import { randomUUID as uuid } from "node:crypto";
import { kid } from "../ministry";
import { admins, staff } from "../roles";

export default {
  syncDirectory: { by: staff },
  searchFamilies: { by: staff, input: () => ({ search: "alvarez" }) },
  getFamily: { by: staff, input: async (ministry) => ({ id: (await ministry.addFamily()).id }) },
  addFamily: {
    by: admins,
    input: async (ministry) => ({
      id: uuid(),
      people: [kid("Eli", { tagIds: [(await ministry.addTag()).id] })],
    }),
  },
  addPerson: {
    by: admins,
    input: async (ministry) => kid("Eli", { familyId: (await ministry.addFamily()).id }),
  },
  updatePerson: { by: admins, input: async (ministry) => ({ id: (await ministry.addKid()).id, grade: 3 }) },
  addPickupAdult: {
    by: admins,
    input: async (ministry) => ({
      id: uuid(),
      kidId: (await ministry.addKid()).id,
      kind: "allowed",
      name: "Gran",
    }),
  },
};
