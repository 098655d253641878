import { rowOf, type Handlers } from "../handlers";

export default {
  listStaff: (_input, { db }) => ({
    items: [...db.members.values()].filter((member) => member.role !== "parent"),
  }),
  addStaff: (member, { db }) =>
    db.members.set(member.id, { phone: null, status: "active", canText: false, ...member }),
  updateStaff: ({ disabled, ...fields }, { db }) =>
    Object.assign(
      rowOf(db.members, fields.id),
      fields,
      disabled !== undefined && { status: disabled ? "disabled" : "active" },
    ),
  resendInvitation: ({ id }, { db }) => rowOf(db.members, id),
  updateProfile: (changes, { caller }) => Object.assign(caller.member, changes),
  signOutEverywhere(_input, { db, caller }) {
    for (const [token, { email }] of db.sessions) if (email === caller.email) db.sessions.delete(token);
  },
  deleteAccount: (_input, { db, caller }) => void db.members.delete(caller.member.id),
  updateMinistry: (changes, { ministry }) => Object.assign(ministry, changes),
  deleteMinistry: (_input, { db }) => Object.values(db).forEach((table) => table.clear()),
} satisfies Handlers;
