import { momentTypes } from "@lambkin/domain";
import { boolean, date, index, integer, pgEnum, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { primaryId, sameMinistry, stampedNow } from "../database/columns";
import { people } from "../families/families.tables";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";

export const momentType = pgEnum("moment_type", momentTypes);

export const moments = pgTable(
  "moments",
  {
    id: primaryId(),
    ministryId: ministryId(),
    kidId: uuid().notNull(),
    authorId: uuid().notNull(),
    type: momentType().notNull(),
    body: text().notNull(),
    /** The body, folded as search compares it. */
    searchText: text().notNull(),
    /** For the author and admins only. */
    sensitive: boolean().notNull().default(false),
    happenedOn: date().notNull(),
    createdAt: stampedNow(),
  },
  (t) => [
    sameMinistry(t, t.kidId, people).onDelete("cascade"),
    sameMinistry(t, t.authorId, members),
    index("moments_by_date").on(t.ministryId, t.happenedOn, t.createdAt, t.id),
    index("moments_by_kid").on(t.kidId, t.happenedOn, t.createdAt, t.id),
    index("moments_by_author").on(t.authorId),
    index("moments_by_text").using("gin", t.searchText.op("gin_trgm_ops")),
  ],
);

/** How many times a moment was deleted or marked sensitive. */
export const momentWithdrawals = pgTable("moment_withdrawals", {
  ministryId: ministryId().primaryKey(),
  count: integer().notNull(),
});

export const connections = pgTable(
  "connections",
  {
    id: primaryId(),
    ministryId: ministryId(),
    kidId: uuid().notNull(),
    memberId: uuid().notNull(),
    note: text(),
    createdAt: stampedNow(),
  },
  (t) => [
    sameMinistry(t, t.kidId, people).onDelete("cascade"),
    sameMinistry(t, t.memberId, members),
    unique("connections_pair_key").on(t.kidId, t.memberId),
  ],
);
