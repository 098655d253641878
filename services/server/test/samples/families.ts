import { randomUUID as uuid } from "node:crypto";
import { kid } from "../ministry";
import { admins, staff } from "../roles";

const aFamily = (fields) => async (ministry) => ({ id: (await ministry.addFamily()).id, ...fields });
const aKid = (fields) => async (ministry) => ({
  id: (await ministry.addKid("Mia", { allergies: "Eggs" })).id,
  ...fields,
});

export default {
  syncDirectory: { by: staff },
  searchFamilies: { by: staff, input: () => ({ search: "alvarez" }) },
  getFamily: { by: staff, input: aFamily() },
  updateFamily: { by: admins, input: aFamily({ address: "48 Orchard Lane" }) },
  archiveFamily: { by: admins, input: aFamily({ archived: true }) },
  deleteFamily: { by: admins, input: aFamily() },
  previewDeletion: { by: admins, input: async (ministry) => ({ familyId: (await ministry.addFamily()).id }) },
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
  updatePerson: { by: admins, input: aKid({ grade: 3 }) },
  archivePerson: { by: admins, input: aKid({ archived: true }) },
  deletePerson: { by: admins, input: aKid() },
  listCareChanges: { by: staff, input: aKid() },
  removePickupAdult: {
    by: admins,
    input: async (ministry) =>
      ministry.add("addPickupAdult", { kidId: (await ministry.addKid()).id, kind: "allowed", name: "Gran" }),
  },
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
