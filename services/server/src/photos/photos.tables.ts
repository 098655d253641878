import { sql } from "drizzle-orm";
import { check, customType, pgTable, unique, uuid } from "drizzle-orm/pg-core";
import { primaryId, sameMinistry } from "../database/columns";
import { families, people } from "../families/families.tables";
import { ministryId } from "../setup/ministries.tables";

const jpeg = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** The id is the photo's key. A photo points at its owner, so no way of deleting the owner can leave it behind. */
export const photos = pgTable(
  "photos",
  {
    id: primaryId(),
    ministryId: ministryId(),
    familyId: uuid(),
    personId: uuid(),
    full: jpeg().notNull(),
    thumbnail: jpeg().notNull(),
  },
  (t) => [
    sameMinistry(t, t.familyId, families).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    unique("photos_family_key").on(t.familyId),
    unique("photos_person_key").on(t.personId),
    check("photos_one_owner", sql`num_nonnulls(${t.familyId}, ${t.personId}) = 1`),
  ],
);
