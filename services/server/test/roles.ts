import { randomUUID as uuid } from "node:crypto";
import { newToken } from "../src/auth/secrets";
import { clientFor } from "./client";
import { kid, newEmail, parent } from "./ministry";

// Who should get in, stated apart from the route table so that a slip there is caught.
// The admin comes last, since samples are made as the admin and some calls sign their caller out.
export const admins = ["admin"];
export const texters = ["texter", ...admins];
export const staff = ["volunteer", ...texters];
export const parents = ["parent"];
export const kiosks = ["kiosk"];
export const members = [...parents, ...staff];
export const accounts = ["newcomer", ...members];
export const everyone = ["nobody", ...kiosks, ...accounts];

/** For each role, how to get a client that holds it in a ministry. */
export const callerAs = {
  nobody: async (site) => site.nobody,
  newcomer: (_site, ministry) => ministry.signIn(newEmail()),
  admin: async (_site, ministry) => ministry.admin,
  volunteer: async (_site, ministry) => (await ministry.addStaff()).client,
  texter: async (_site, ministry) => (await ministry.addStaff({ canText: true })).client,

  async parent(site, ministry) {
    const [rosa, memberId] = [parent("Rosa", { last: "Okafor", email: newEmail("rosa") }), uuid()];
    await ministry.addFamily([rosa, kid("Micah", { last: "Okafor" })]);
    await site.query(
      "insert into members (id, ministry_id, email, name, role) values ($1, $2, $3, 'Rosa', 'parent')",
      [memberId, ministry.id, rosa.email],
    );
    await site.query("update people set portal_member_id = $1 where id = $2", [memberId, rosa.id]);
    return ministry.signIn(rosa.email);
  },

  async kiosk(site, ministry) {
    const { token, tokenHash } = newToken("kiosk");
    await site.query(
      "insert into kiosks (ministry_id, name, token_hash, created_at) values ($1, 'Lobby', $2, now())",
      [ministry.id, tokenHash],
    );
    return clientFor(site.url, token);
  },
};
