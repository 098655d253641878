import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { ministryId } from "../setup/ministries.tables";

/** One row for each family: how it is found, and when it last changed. A deleted family leaves an empty one. */
export const directoryEntries = pgTable(
  "directory_entries",
  {
    ministryId: ministryId(),
    familyId: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull().generatedByDefaultAsIdentity(),
    removed: boolean().notNull(),
    name: text().notNull(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.ministryId, t.familyId] }),
    index("directory_by_revision").on(t.ministryId, t.revision),
    index("directory_by_name").on(t.ministryId, t.sortKey, t.familyId),
    index("directory_by_text").using("gin", t.searchText.op("gin_trgm_ops")).with({ fastupdate: "off" }),
  ],
);
