import { limits, type PushAddress } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { subDays } from "date-fns";
import { eq, gt, inArray } from "drizzle-orm";
import { sessions } from "../auth/auth.tables";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, ownRows, type Scope } from "../database/scope";
import { pushDevices } from "./push.tables";

@Injectable()
export class PushDevices {
  constructor(private readonly db: Database) {}

  async set({ sessionId, ministry }: MemberCaller, address: PushAddress | null): Promise<void> {
    await this.db.lock(`push ${sessionId}`);
    await this.db.orm.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
    if (!address) return;
    const device = { ...address, sessionId, ministryId: ministry.id };
    // A phone that was signed out offline still holds its token, which goes to whoever signs in next.
    await this.db.orm
      .insert(pushDevices)
      .values(device)
      .onConflictDoUpdate({ target: pushDevices.token, set: device });
  }

  async has(caller: MemberCaller): Promise<boolean> {
    const thisDevice = ownRows(caller, pushDevices, eq(pushDevices.sessionId, caller.sessionId));
    return (await this.db.orm.$count(pushDevices, thisDevice)) > 0;
  }

  of(scope: Scope, memberIds: readonly string[]): Promise<(PushAddress & { memberId: string | null })[]> {
    const { platform, token, bundleId } = pushDevices;
    // An idle session's row may outlast it.
    const unexpired = gt(sessions.lastUsedAt, subDays(new Date(), limits.sessionIdleDays).toISOString());
    return this.db.orm
      .select({ platform, token, bundleId, memberId: sessions.memberId })
      .from(pushDevices)
      .innerJoin(sessions, eq(sessions.id, pushDevices.sessionId))
      .where(ownRows(scope, pushDevices, anyId(sessions.memberId, memberIds), unexpired));
  }

  async forget(scope: Scope, tokens: string[]): Promise<void> {
    await this.db.orm
      .delete(pushDevices)
      .where(ownRows(scope, pushDevices, inArray(pushDevices.token, tokens)));
  }
}
