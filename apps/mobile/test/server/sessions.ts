import { randomUUID as uuid } from "node:crypto";
import { grantsOf } from "@lambkin/domain";

export function openSession(db, email) {
  const token = uuid();
  db.sessions.set(token, { email });
  return token;
}

/** A row of `db.sessions` holds either an `email` or a `kiosk`. A member's `hasPortal` is its portal link. */
export function callerOf(db, token) {
  const session = db.sessions.get(token);
  if (!session) return undefined;
  if (session.kiosk) return { ...session, token, grants: ["kiosk"] };
  const member = [...db.members.values()].find((it) => it.email === session.email);
  return { ...session, token, member, grants: ["account", ...(member ? grantsOf(member) : [])] };
}
