import { randomUUID as uuid } from "node:crypto";
import { admins, staff } from "../roles";

const addGroup = (ministry) => ministry.add("addGroup", { name: "Camp", kind: "managed", audience: "kids" });
const addItem = async (ministry) =>
  ministry.add("addChecklistItem", { groupId: (await addGroup(ministry)).id, title: "Form" });
const drifting = async (ministry) => [{ kind: "drifting", eventTypeId: (await ministry.addEventType()).id }];
const tickFor = async (ministry, item) => ({
  itemId: item.id,
  personId: (await ministry.addKid()).id,
  done: true,
});

export default {
  listGroups: { by: staff, input: (ministry) => addItem(ministry).then(() => ({})) },
  matchAttendance: {
    by: staff,
    input: async (ministry) => ({ rules: JSON.stringify(await drifting(ministry)) }),
  },
  addGroup: {
    by: admins,
    input: async (ministry) => ({
      ...{ id: uuid(), name: "Drifting", kind: "smart", audience: "kids" },
      rules: await drifting(ministry),
    }),
  },
  updateGroup: {
    by: admins,
    input: async (ministry) => ({ id: (await addGroup(ministry)).id, name: "Trip" }),
  },
  deleteGroup: { by: admins, input: async (ministry) => ({ id: (await addGroup(ministry)).id }) },
  changeGroupMembers: {
    by: admins,
    input: async (ministry) => ({
      groupId: (await addGroup(ministry)).id,
      add: [(await ministry.addKid()).id],
    }),
  },
  addChecklistItem: {
    by: admins,
    input: async (ministry) => ({ id: uuid(), groupId: (await addGroup(ministry)).id, title: "Paid" }),
  },
  renameChecklistItem: {
    by: admins,
    input: async (ministry) => ({ id: (await addItem(ministry)).id, title: "Paid" }),
  },
  deleteChecklistItem: { by: admins, input: async (ministry) => ({ id: (await addItem(ministry)).id }) },
  listTicks: {
    by: staff,
    async input(ministry) {
      const item = await addItem(ministry);
      await ministry.admin.setTick(await tickFor(ministry, item));
      return { groupId: item.groupId };
    },
  },
  setTick: { by: staff, input: async (ministry) => tickFor(ministry, await addItem(ministry)) },
};
