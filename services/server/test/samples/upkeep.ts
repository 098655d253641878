import { randomUUID as uuid } from "node:crypto";
import { admins } from "../roles";

const twoKids = async (ministry) => ({
  id: (await ministry.addKid()).id,
  otherId: (await ministry.addKid()).id,
});
const promotion = () => ({ id: uuid(), topGrade: 5, agingOut: "archive", again: true });

export default {
  importPeople: {
    by: admins,
    input: () => ({ bytes: Buffer.from("Name,Grade\nEli Park,3\n"), commit: true }),
  },
  exportEverything: { by: admins },
  mergePeople: { by: admins, input: twoKids },
  markDistinct: { by: admins, input: twoKids },
  listDistinctPairs: {
    by: admins,
    input: async (ministry) => ({ ...(await ministry.admin.markDistinct(await twoKids(ministry))) }),
  },
  movePerson: {
    by: admins,
    input: async (ministry) => ({
      id: (await ministry.addKid()).id,
      familyId: (await ministry.addFamily()).id,
    }),
  },
  getLastPromotion: {
    by: admins,
    input: async (ministry) => ({ ...(await ministry.admin.promoteGrades(promotion())) }),
  },
  promoteGrades: { by: admins, input: (ministry) => ministry.addKid("Eli", { grade: 3 }).then(promotion) },
  undoPromotion: {
    by: admins,
    input: async (ministry) => ({ id: (await ministry.add("promoteGrades", promotion())).id }),
  },
};
