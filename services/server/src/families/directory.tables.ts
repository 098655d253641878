import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { ministryId } from "../setup/ministries.tables";

/** One row for each family: its search text and sort key. A deleted family leaves an empty one. */
export const directoryEntries = pgTable(
  "directory_entries",
  {
    ministryId: ministryId(),
    familyId: uuid().notNull(),
    removed: boolean().notNull(),
    name: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.ministryId, t.familyId] }),
    index("directory_by_name").on(t.ministryId, t.sortKey, t.familyId),
    index("directory_by_text").using("gin", t.searchText.op("gin_trgm_ops")).with({ fastupdate: "off" }),
  ],
);

/**
 * The revision of each family's last edit, deleted families included. It is separate from `directoryEntries`,
 * because rewriting a row there inserts all of its trigrams into the GIN index again.
 */
export const directoryRevisions = pgTable(
  "directory_revisions",
  {
    ministryId: ministryId(),
    familyId: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity(),
  },
  (t) => [
    primaryKey({ columns: [t.ministryId, t.familyId] }),
    index("directory_by_revision").on(t.ministryId, t.revision),
  ],
);
