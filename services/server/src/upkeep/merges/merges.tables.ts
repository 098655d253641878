import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { sameMinistry } from "../../database/columns";
import { people } from "../../families/families.tables";
import { ministryId } from "../../setup/ministries.tables";

/** Two people who look like one, and whom an admin has told apart. */
export const distinctPairs = pgTable(
  "distinct_pairs",
  { ministryId: ministryId(), personId: uuid().notNull(), otherId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.ministryId, t.personId, t.otherId] }),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.otherId, people).onDelete("cascade"),
    index("distinct_pairs_by_other").on(t.otherId),
  ],
);
