import { streakCountings } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { primaryId, referable, sameMinistry } from "../database/columns";
import { explained } from "../http/refusal";
import { ministryId } from "./ministries.tables";

export const streakCounting = pgEnum("streak_counting", streakCountings);

export const tags = pgTable(
  "tags",
  { id: primaryId(), ministryId: ministryId(), name: text().notNull() },
  (t) => [
    referable(t),
    uniqueIndex(explained("tags_name_key", "name", "There is already a tag with this name.")).on(
      t.ministryId,
      sql`lower(${t.name})`,
    ),
  ],
);

export const eventTypes = pgTable(
  "event_types",
  {
    id: primaryId(),
    ministryId: ministryId(),
    name: text().notNull(),
    streaksBy: streakCounting().notNull().default("day"),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    archived: boolean().notNull().default(false),
  },
  (t) => [referable(t)],
);

export const rooms = pgTable(
  "rooms",
  {
    id: primaryId(),
    ministryId: ministryId(),
    name: text().notNull(),
    minGrade: integer(),
    maxGrade: integer(),
    minAgeMonths: integer(),
    maxAgeMonths: integer(),
    capacity: integer(),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    archived: boolean().notNull().default(false),
  },
  (t) => [
    referable(t),
    check(
      explained("rooms_grades_in_order", "maxGrade", "The highest grade is below the lowest."),
      sql`${t.minGrade} <= ${t.maxGrade}`,
    ),
    check(
      explained("rooms_ages_in_order", "maxAgeMonths", "The oldest age is below the youngest."),
      sql`${t.minAgeMonths} <= ${t.maxAgeMonths}`,
    ),
  ],
);

export const roomTags = pgTable(
  "room_tags",
  { ministryId: ministryId(), roomId: uuid().notNull(), tagId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.roomId, t.tagId] }),
    sameMinistry(t, t.roomId, rooms).onDelete("cascade"),
    sameMinistry(t, t.tagId, tags).onDelete("cascade"),
  ],
);
