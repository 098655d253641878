import { grantsOf, staffNoticeDelayMinutes } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, inArray, isNull, not, or } from "drizzle-orm";
import { Addresses } from "../addresses";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { Jobs } from "../jobs/jobs";
import { MailQueue } from "../mail/mail-queue";
import { members } from "../members/members.tables";
import { buildOptInFilter } from "./notice-settings.service";
import { portalMessages as messages } from "./portal.tables";
import { buildUnreadMessageLetter } from "./wording";

interface StaffNotice {
  ministry: { id: string; name: string };
  parentId: string;
}

/** Mails the admins, and the volunteers who have written in the thread, about a parent's message that stays unread. */
@Injectable()
export class StaffNotices {
  /** Call it in the transaction that saves the message. */
  readonly scheduleNotice: (notice: StaffNotice) => Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly mails: MailQueue,
    private readonly addresses: Addresses,
    jobs: Jobs,
  ) {
    this.scheduleNotice = jobs.define("staff-notice", (notice: StaffNotice) => this.queueMails(notice), {
      delayMinutes: staffNoticeDelayMinutes,
      getKey: (notice) => `staff-notice ${notice.parentId}`,
    });
  }

  private async queueMails(notice: StaffNotice): Promise<void> {
    const { orm } = this.db;
    const inThread = eq(messages.parentId, notice.parentId);
    const isUnread = ownRows(notice, messages, inThread, messages.fromParent, isNull(messages.readAt));
    if ((await orm.$count(messages, isUnread)) === 0) return;

    const correspondentIds = orm
      .select({ id: messages.senderId })
      .from(messages)
      .where(ownRows(notice, messages, inThread, not(messages.fromParent)));
    const candidates = await orm
      .select()
      .from(members)
      .where(
        ownRows(
          notice,
          members,
          or(eq(members.role, "admin"), inArray(members.id, correspondentIds)),
          eq(members.status, "active"),
          buildOptInFilter("staff"),
        ),
      );
    const letters = candidates
      .filter((member) => grantsOf({ ...member, hasPortal: false }).includes("texter"))
      .flatMap(({ email }) => email ?? [])
      .map((to) =>
        buildUnreadMessageLetter(to, notice.parentId, notice.ministry.name, this.addresses.publicUrl),
      );
    await this.mails.addBatch(letters);
  }
}
