import { eq, not, or, type SQL, type SQLWrapper } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { ownRows } from "../database/scope";
import { moments } from "./moments.tables";

/** Every query on moments starts from this, so that a sensitive one reaches only its author and admins. */
export function readableBy(caller: MemberCaller, ...conditions: (SQLWrapper | undefined)[]): SQL {
  const sharedOrOwn = or(not(moments.sensitive), eq(moments.authorId, caller.member.id));
  return ownRows(caller, moments, caller.grants.includes("admin") ? undefined : sharedOrOwn, ...conditions);
}
