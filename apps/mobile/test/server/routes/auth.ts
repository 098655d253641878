import { randomInt, randomUUID as uuid } from "node:crypto";
import { refuse, type Handlers } from "../handlers";
import { openSession } from "../sessions";

export default {
  health: () => ({ ok: true }),
  requestCode: ({ email }, { db }) => db.codes.set(email, String(randomInt(100_000, 1_000_000))),

  verifyCode({ email, code }, { db }) {
    if (db.codes.get(email) !== code) refuse("wrong_code", "That code isn't right.");
    return { token: openSession(db, email) };
  },

  getAccount(_input, { ministry, caller: { email, member, grants } }) {
    const current = member ? { ministry, member, grants } : null;
    return { email, current, memberships: current ? [current] : [] };
  },

  chooseMinistry: () => undefined,

  createMinistry({ adminName: name, ...fields }, { db, caller: { email } }) {
    const [ministry, id] = [{ id: uuid(), ...fields }, uuid()];
    db.ministries.set(ministry.id, ministry);
    db.members.set(id, { id, name, email, phone: null, role: "admin", status: "active", canText: false });
    return ministry;
  },

  signOut: (_input, { db, caller }) => void db.sessions.delete(caller.token),
} satisfies Handlers;
