import type { Input, Output } from "@lambkin/contract";
import { announcementRecipientsIn, dateIn, peopleInGroup } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns, isNotNull } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows } from "../database/scope";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { GroupMembership } from "../groups/group-membership";
import { found, invalidField } from "../http/refusal";
import { Changes } from "../live/changes";
import { members } from "../members/members.tables";
import { takeNewest } from "./newest";
import { Notices } from "./notices";
import { announcementRecipients as recipients, announcements } from "./portal.tables";

export const announcementColumns = { ...getTableColumns(announcements), authorName: members.name };
export const byAuthor = eq(members.id, announcements.authorId);

@Injectable()
export class AnnouncementsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
    private readonly membership: GroupMembership,
    private readonly changes: Changes,
    private readonly notices: Notices,
  ) {}

  list(caller: MemberCaller, limit: number): Promise<Output<"listAnnouncements">> {
    const all = this.db.orm
      .select(announcementColumns)
      .from(announcements)
      .innerJoin(members, byAuthor)
      .where(ownRows(caller, announcements))
      .orderBy(desc(announcements.sentAt));
    return takeNewest(all, limit);
  }

  async get(caller: MemberCaller, id: string): Promise<Output<"getAnnouncement">> {
    const { orm } = this.db;
    const matches = await orm
      .select(announcementColumns)
      .from(announcements)
      .innerJoin(members, byAuthor)
      .where(ownRow(caller, announcements, id));
    const sentTo = await orm
      .select({ parentId: recipients.parentId, read: isNotNull(recipients.readAt) })
      .from(recipients)
      .where(ownRows(caller, recipients, eq(recipients.announcementId, id)));
    const idsOf = (read: boolean): string[] =>
      sentTo.filter((it) => it.read === read).map((it) => it.parentId);
    return { ...found(matches, "announcement"), readBy: idsOf(true), unreadBy: idsOf(false) };
  }

  async send(caller: MemberCaller, { groupId, ...wording }: Input<"sendAnnouncement">): Promise<void> {
    const { orm } = this.db;
    const ministryId = caller.ministry.id;
    const families = await this.records.loadGroupCandidates(caller);
    const group = groupId ? found(await this.membership.definitions(caller, groupId), "group") : undefined;
    const today = dateIn(caller.ministry.timezone, new Date());
    const sentTo = announcementRecipientsIn(
      families,
      group && { ...group, ...peopleInGroup(group, families, today) },
    );
    if (sentTo.length === 0) throw invalidField("groupId", "There are no parents here to send this to.");

    const { rowCount } = await orm
      .insert(announcements)
      .values({
        ...wording,
        ministryId,
        authorId: caller.member.id,
        groupName: group?.name,
        recipientCount: sentTo.length,
      })
      .onConflictDoNothing({ target: [announcements.ministryId, announcements.id] });
    if (rowCount === 0) return;

    await this.db.insertAll(
      recipients,
      sentTo.map(({ parent, kidIds }) => ({
        ministryId,
        announcementId: wording.id,
        parentId: parent.id,
        kidIds,
      })),
    );
    const parentIds = sentTo.map(({ parent }) => parent.id);
    const onPortal = await this.refreshPortals(caller, parentIds);
    await this.notices.add(caller, { kind: "announcement", id: wording.id }, onPortal);
  }

  async withdraw(caller: MemberCaller, id: string): Promise<void> {
    const withdrawn = await this.db.orm
      .update(announcements)
      .set({ withdrawnAt: now() })
      .where(ownRow(caller, announcements, id))
      .returning({ id: announcements.id });
    found(withdrawn, "announcement");
    // Not a join, because the planner has no statistics for new recipient rows and can pick a quadratic one.
    const recipientRows = await this.db.orm
      .select({ parentId: recipients.parentId })
      .from(recipients)
      .where(ownRows(caller, recipients, eq(recipients.announcementId, id)));
    const parentIds = recipientRows.map(({ parentId }) => parentId);
    await this.refreshPortals(caller, parentIds);
  }

  /** Refreshes the open portals of `parentIds` and of nobody else, and returns those that have portal access. */
  private async refreshPortals(caller: MemberCaller, parentIds: string[]): Promise<string[]> {
    const onPortal = await this.db.orm
      .select({ parentId: people.id, memberId: people.portalMemberId })
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, parentIds), isNotNull(people.portalMemberId)));
    const memberIds = onPortal.flatMap((parent) => parent.memberId ?? []);
    await this.changes.announce(caller, { topics: ["announcements"] }, memberIds);
    return onPortal.map((parent) => parent.parentId);
  }
}
