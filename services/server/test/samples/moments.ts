import { randomUUID as uuid } from "node:crypto";
import { staff } from "../roles";

const newMoment = async (ministry) => ({
  ...{ id: uuid(), kidId: (await ministry.addKid()).id },
  ...{ type: "prayer", body: "For her grandpa", happenedOn: "2024-03-03" },
});

async function ownMoment(ministry, caller) {
  const moment = await newMoment(ministry);
  await caller.addMoment(moment);
  return moment;
}

const newPair = async (ministry, caller) => ({
  kidId: (await ministry.addKid()).id,
  memberId: (await caller.getAccount()).current.member.id,
});

async function ownPair(ministry, caller) {
  const pair = await newPair(ministry, caller);
  await caller.saveConnection(pair);
  return pair;
}

export default {
  latestMoments: { by: staff, input: async (...given) => ({ kidId: (await ownMoment(...given)).kidId }) },
  searchMoments: {
    by: staff,
    input: (...given) => ownMoment(...given).then(() => ({ search: "mia grand" })),
  },
  addMoment: { by: staff, input: newMoment },
  updateMoment: {
    by: staff,
    input: async (...given) => ({ id: (await ownMoment(...given)).id, body: "Home" }),
  },
  deleteMoment: { by: staff, input: async (...given) => ({ id: (await ownMoment(...given)).id }) },
  countWithdrawnMoments: { by: staff },
  listConnections: { by: staff, input: (...given) => ownPair(...given).then(() => ({})) },
  saveConnection: { by: staff, input: newPair },
  removeConnection: { by: staff, input: ownPair },
};
