import { boolean, index, integer, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry } from "../../database/columns";
import { people } from "../../families/families.tables";
import { members } from "../../members/members.tables";
import { ministryId } from "../../setup/ministries.tables";

/** One run of New school year. Undoing it deletes it. */
export const promotions = pgTable(
  "promotions",
  {
    id: primaryId(),
    ministryId: ministryId(),
    memberId: uuid().notNull(),
    topGrade: integer().notNull(),
    ranAt: instant().notNull(),
  },
  (t) => [referable(t), sameMinistry(t, t.memberId, members)],
);

export const gradeMoves = pgTable(
  "grade_moves",
  {
    ministryId: ministryId(),
    promotionId: uuid().notNull(),
    personId: uuid().notNull(),
    fromGrade: integer().notNull(),
    toGrade: integer(),
    archived: boolean().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.promotionId, t.personId] }),
    sameMinistry(t, t.promotionId, promotions).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    index("grade_moves_by_person").on(t.personId),
  ],
);
