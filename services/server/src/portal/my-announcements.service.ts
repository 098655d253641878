import type { MyAnnouncement, Output } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { desc, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { Changes } from "../live/changes";
import { members } from "../members/members.tables";
import { announcementColumns, byAuthor } from "./announcements.service";
import { takeNewest } from "./newest";
import { PortalParents } from "./portal-parents";
import { announcementRecipients as recipients, announcements } from "./portal.tables";

/** Announcements as a parent sees them. */
@Injectable()
export class MyAnnouncementsService {
  constructor(
    private readonly db: Database,
    private readonly parents: PortalParents,
    private readonly changes: Changes,
  ) {}

  async list(caller: MemberCaller, limit: number, only?: SQL): Promise<Output<"listMyAnnouncements">> {
    const parentId = await this.parents.idOf(caller);
    const hidden = sql.param(await this.parents.hiddenKidIds(caller, parentId));
    const stillTheirs = sql`${recipients.kidIds} = '{}' or not ${recipients.kidIds} <@ ${hidden}::uuid[]`;
    const standing = isNull(announcements.withdrawnAt);
    const theirs = this.db.orm
      .select({ ...announcementColumns, readAt: recipients.readAt })
      .from(recipients)
      .innerJoin(announcements, eq(announcements.id, recipients.announcementId))
      .innerJoin(members, byAuthor)
      .where(ownRows(caller, announcements, eq(recipients.parentId, parentId), standing, stillTheirs, only))
      .orderBy(desc(announcements.sentAt));
    return takeNewest(theirs, limit);
  }

  async get(caller: MemberCaller, id: string): Promise<MyAnnouncement> {
    return found((await this.list(caller, 1, eq(announcements.id, id))).items, "announcement");
  }

  async markRead(caller: MemberCaller, id: string): Promise<void> {
    const { orm } = this.db;
    await this.get(caller, id);
    const theirs = eq(recipients.parentId, await this.parents.idOf(caller));
    const { rowCount } = await orm
      .update(recipients)
      .set({ readAt: now() })
      .where(
        ownRows(caller, recipients, eq(recipients.announcementId, id), theirs, isNull(recipients.readAt)),
      );
    if (rowCount === 0) return;
    await orm
      .update(announcements)
      .set({ readCount: sql`${announcements.readCount} + 1` })
      .where(ownRow(caller, announcements, id));
    await this.changes.announce(caller, { topics: ["announcements"] }, [caller.member.id]);
  }
}
