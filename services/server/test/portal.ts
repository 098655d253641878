import { randomUUID as uuid } from "node:crypto";
import { kid, newEmail, parent } from "./ministry";

/** Invites a parent on record and signs them in; `client` calls as them. */
export async function joinPortal(ministry, person) {
  await ministry.admin.setPortalAccess({ id: person.id, on: true });
  return { ...person, client: await ministry.signIn(person.email) };
}

/** A parent who has joined the portal, with one kid. */
export async function addPortalParent(ministry, first = "Rosa", kidFields = {}) {
  const [adult, child] = [parent(first, { email: newEmail(first.toLowerCase()) }), kid("Mia", kidFields)];
  const family = await ministry.addFamily([adult, child]);
  return { ...(await joinPortal(ministry, adult)), kid: child, familyId: family.id };
}

export const announce = (ministry, fields = {}) =>
  ministry.add("sendAnnouncement", { title: "Picnic on Sunday", body: "Bring a blanket.", ...fields });

export const newMessage = (body = "Hello", fields = {}) => ({ id: uuid(), body, ...fields });

export const addGradeGroup = (ministry, grade, name = `Grade ${grade}`) =>
  ministry.add("addGroup", {
    ...{ name, kind: "smart", audience: "parents" },
    rules: [{ kind: "grade", from: grade, to: grade }],
  });
