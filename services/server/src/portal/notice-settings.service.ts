import type { Output } from "@lambkin/contract";
import { Inject, Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { members } from "../members/members.tables";
import { PushDevices } from "../push/push-devices";
import { PushRelay } from "../push/push-relay";
import { noticeMailOptOuts as optOuts } from "./portal.tables";

/** A condition on `members`. */
export const wantsNoticeMails = sql`not exists (select from ${optOuts} where ${optOuts.memberId} = ${members.id})`;

@Injectable()
export class NoticeSettingsService {
  constructor(
    private readonly db: Database,
    private readonly devices: PushDevices,
    @Inject(PushRelay) private readonly relay: PushRelay | null,
  ) {}

  async get(caller: MemberCaller): Promise<Output<"getNoticeSettings">> {
    const willing = ownRows(caller, members, eq(members.id, caller.member.id), wantsNoticeMails);
    const mail = (await this.db.orm.$count(members, willing)) > 0;
    if (!this.relay) return { mail, push: "unavailable" };
    return { mail, push: (await this.devices.has(caller)) ? "on" : "off" };
  }

  async setMails(caller: MemberCaller, on: boolean): Promise<void> {
    const { orm } = this.db;
    const memberId = caller.member.id;
    if (on) await orm.delete(optOuts).where(ownRows(caller, optOuts, eq(optOuts.memberId, memberId)));
    else await orm.insert(optOuts).values({ memberId, ministryId: caller.ministry.id }).onConflictDoNothing();
  }
}
