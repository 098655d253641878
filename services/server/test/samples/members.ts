import { randomUUID as uuid } from "node:crypto";
import { newEmail } from "../ministry";
import { accounts, admins, members } from "../roles";

const invitation = () => ({ id: uuid(), name: "Ann", email: newEmail(), role: "staff" });

export default {
  listStaff: { by: admins },
  addStaff: { by: admins, input: invitation },
  updateStaff: {
    by: admins,
    input: async (ministry) => ({ id: (await ministry.addStaff()).id, disabled: true }),
  },
  resendInvitation: {
    by: admins,
    input: async (ministry) => ({ id: (await ministry.add("addStaff", invitation())).id }),
  },
  updateProfile: { by: members, input: () => ({ name: "Jo March" }) },
  signOutEverywhere: { by: accounts },
  deleteAccount: { by: accounts, input: (ministry) => ministry.addStaff({ role: "admin" }).then(() => ({})) },
  updateMinistry: { by: admins, input: () => ({ timezone: "Europe/London" }) },
  deleteMinistry: { by: admins, input: ({ name }) => ({ name }) },
};
