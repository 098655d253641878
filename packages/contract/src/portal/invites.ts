import { limits } from "@lambkin/domain";
import { z } from "zod";
import { id, ids } from "../fields";
import { route } from "../route";

const write = { callers: ["admin"], topics: ["families"] } as const;

export const portalInviteRoutes = {
  /** Turning it on mails an invitation, also to a parent who has had one. */
  setPortalAccess: route("PUT /people/:id/portal", { ...write, input: z.object({ id, on: z.boolean() }) }),
  /** Passes over whoever can't be invited, and over barred parents, whom an admin must let in one by one. */
  inviteToPortal: route("POST /portal-invites", {
    ...write,
    input: z.object({ parentIds: ids(limits.importRows) }),
    output: z.object({ invited: z.number() }),
    timeoutMs: 60_000,
  }),
};
