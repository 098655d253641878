import type { Input, Output } from "@lambkin/contract";
import type { NoticeAudience } from "@lambkin/domain";
import { Inject, Injectable } from "@nestjs/common";
import { eq, sql, type SQL } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { members } from "../members/members.tables";
import { PushDevices } from "../push/push-devices";
import { PushRelay } from "../push/push-relay";
import { noticeMailOptOuts as optOuts } from "./portal.tables";

/** A condition on `members`. */
export function buildOptInFilter(audience: NoticeAudience): SQL {
  return sql`not exists (
    select from ${optOuts} where ${optOuts.memberId} = ${members.id} and ${optOuts.audience} = ${audience})`;
}

@Injectable()
export class NoticeSettingsService {
  constructor(
    private readonly db: Database,
    private readonly devices: PushDevices,
    @Inject(PushRelay) private readonly relay: PushRelay | null,
  ) {}

  async get(caller: MemberCaller): Promise<Output<"getNoticeSettings">> {
    const rows = await this.db.orm
      .select()
      .from(optOuts)
      .where(ownRows(caller, optOuts, eq(optOuts.memberId, caller.member.id)));
    const optedOut = rows.map((row) => row.audience);
    const mail = { parent: !optedOut.includes("parent"), staff: !optedOut.includes("staff") };
    if (!this.relay) return { mail, push: "unavailable" };
    return { mail, push: (await this.devices.has(caller)) ? "on" : "off" };
  }

  async setMails(caller: MemberCaller, { audience, on }: Input<"setNoticeMails">): Promise<void> {
    const { orm } = this.db;
    const memberId = caller.member.id;
    if (on) {
      await orm
        .delete(optOuts)
        .where(ownRows(caller, optOuts, eq(optOuts.memberId, memberId), eq(optOuts.audience, audience)));
    } else {
      await orm
        .insert(optOuts)
        .values({ memberId, audience, ministryId: caller.ministry.id })
        .onConflictDoNothing();
    }
  }
}
