import { endsTooSoon } from "@lambkin/contract";
import { sql } from "drizzle-orm";
import { boolean, check, index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry } from "../database/columns";
import { explained } from "../http/refusal";
import { ministryId } from "../setup/ministries.tables";
import { eventTypes, rooms, tags } from "../setup/setup.tables";

export const events = pgTable(
  "events",
  {
    id: primaryId(),
    ministryId: ministryId(),
    eventTypeId: uuid().notNull(),
    seriesId: uuid(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    cancelled: boolean().notNull().default(false),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.eventTypeId, eventTypes),
    check(explained("events_end_after_start", "endsAt", endsTooSoon), sql`${t.endsAt} > ${t.startsAt}`),
    index("events_by_start").on(t.ministryId, t.startsAt),
    index("events_by_type").on(t.eventTypeId, t.startsAt),
  ],
);

/** A table in place of an array, so that a check-in can lock one room of one event while it counts. */
export const eventRooms = pgTable(
  "event_rooms",
  { ministryId: ministryId(), eventId: uuid().notNull(), roomId: uuid().notNull() },
  (t) => [
    primaryKey({ name: "event_rooms_pkey", columns: [t.eventId, t.roomId, t.ministryId] }),
    sameMinistry(t, t.eventId, events).onDelete("cascade"),
    sameMinistry(t, t.roomId, rooms),
  ],
);

export const eventKioskTags = pgTable(
  "event_kiosk_tags",
  { ministryId: ministryId(), eventId: uuid().notNull(), tagId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.eventId, t.tagId] }),
    sameMinistry(t, t.eventId, events).onDelete("cascade"),
    sameMinistry(t, t.tagId, tags).onDelete("cascade"),
  ],
);
