import { noticeAudiences } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import { boolean, index, integer, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { people } from "../families/families.tables";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";

export const announcements = pgTable(
  "announcements",
  {
    id: primaryId(),
    ministryId: ministryId(),
    authorId: uuid().notNull(),
    /** As the group was called at the time, since it may be gone by now. Empty for all parents. */
    groupName: text(),
    title: text().notNull(),
    body: text().notNull(),
    sentAt: stampedNow(),
    withdrawnAt: instant(),
    // Kept here, so that the list costs the same however many parents there are.
    recipientCount: integer().notNull(),
    readCount: integer().notNull().default(0),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.authorId, members),
    index("announcements_by_time").on(t.ministryId, t.sentAt),
  ],
);

/** Fixed at sending, as parents' records, so that one who joins the portal later finds theirs. */
export const announcementRecipients = pgTable(
  "announcement_recipients",
  {
    ministryId: ministryId(),
    announcementId: uuid().notNull(),
    parentId: uuid().notNull(),
    /** The kids on whose account it came. A parent who is later barred from them all loses it. */
    kidIds: uuid().array().notNull(),
    readAt: instant(),
  },
  (t) => [
    primaryKey({ columns: [t.announcementId, t.parentId] }),
    sameMinistry(t, t.announcementId, announcements).onDelete("cascade"),
    sameMinistry(t, t.parentId, people).onDelete("cascade"),
    index("announcement_recipients_by_parent").on(t.parentId),
  ],
);

/** A thread is all the messages of one parent's record, so it follows them through a change of email. */
export const portalMessages = pgTable(
  "portal_messages",
  {
    id: primaryId(),
    ministryId: ministryId(),
    parentId: uuid().notNull(),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    senderId: uuid().notNull(),
    /** A volunteer who is a parent writes on both sides, so the sender alone doesn't tell. */
    fromParent: boolean().notNull(),
    body: text().notNull(),
    sentAt: stampedNow(),
    /** When the other side first saw it. */
    readAt: instant(),
  },
  (t) => [
    sameMinistry(t, t.parentId, people).onDelete("cascade"),
    sameMinistry(t, t.senderId, members),
    index("portal_messages_by_thread").on(t.parentId, t.position),
    index("portal_messages_by_position").on(t.ministryId, t.position),
    // Deleting a ministry checks this foreign key once for each member.
    index("portal_messages_by_sender").on(t.senderId),
    index("portal_messages_unread")
      .on(t.ministryId, t.parentId)
      .where(sql`${t.readAt} is null`),
  ],
);

export const noticeAudience = pgEnum("notice_audience", noticeAudiences);

/** The members who turned notice mails off. A volunteer who is a parent chooses for each role. */
export const noticeMailOptOuts = pgTable(
  "notice_mail_opt_outs",
  { memberId: uuid().notNull(), ministryId: ministryId(), audience: noticeAudience().notNull() },
  (t) => [
    primaryKey({ columns: [t.memberId, t.audience] }),
    sameMinistry(t, t.memberId, members).onDelete("cascade"),
  ],
);
