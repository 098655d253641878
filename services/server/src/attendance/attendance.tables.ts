import { attendanceNoteKinds, attendanceStatuses, checkInWays, type Instant } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  char,
  check,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { eventRooms, events } from "../events/events.tables";
import { people } from "../families/families.tables";
import { explained } from "../http/refusal";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";
import { rooms } from "../setup/setup.tables";

export const attendanceStatus = pgEnum("attendance_status", attendanceStatuses);
export const checkInWay = pgEnum("check_in_way", checkInWays);
export const attendanceNoteKind = pgEnum("attendance_note_kind", attendanceNoteKinds);

/** One confirmation, under the client's uuid, with the one claim code that its siblings share. */
export const checkIns = pgTable(
  "check_ins",
  {
    id: primaryId(),
    ministryId: ministryId(),
    eventId: uuid().notNull(),
    claimCode: char({ length: 4 }),
    /** The kids that it admitted, so that a replay adds nobody twice, even after they have left. */
    personIds: uuid().array().notNull(),
    tappedAt: stampedNow(),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.eventId, events).onDelete("cascade"),
    unique("check_ins_code_key").on(t.eventId, t.claimCode),
  ],
);

interface PreviousStay {
  roomId: string;
  checkInId: string | null;
  via: (typeof checkInWays)[number];
  checkinAt: Instant;
  arrivedAt: Instant | null;
  checkoutAt: Instant | null;
}

/** One row for each kid or staff member at an event, however often they leave and come back. */
export const attendance = pgTable(
  "attendance",
  {
    id: primaryId(),
    ministryId: ministryId(),
    eventId: uuid().notNull(),
    roomId: uuid().notNull(),
    personId: uuid(),
    memberId: uuid(),
    checkInId: uuid(),
    status: attendanceStatus().notNull().default("checked_in"),
    via: checkInWay().notNull(),
    checkinAt: instant().notNull(),
    /** Empty while a kid from a kiosk is still on the way to the room. */
    arrivedAt: instant(),
    checkoutAt: instant(),
    /** The client's uuid for the last check-out that was applied, which makes its replay a no-op. */
    checkOutId: uuid(),
    /** The values that a returning kid's check-in replaced, for an undo to restore. */
    previousStay: jsonb().$type<PreviousStay>(),
    overCapacity: boolean().notNull().default(false),
    twoTags: boolean().notNull().default(false),
  },
  (t) => [
    foreignKey({
      name: explained(
        "attendance_event_room_fk",
        "roomIds",
        "A room with attendance must stay part of its event.",
      ),
      columns: [t.eventId, t.roomId, t.ministryId],
      foreignColumns: [eventRooms.eventId, eventRooms.roomId, eventRooms.ministryId],
    }),
    sameMinistry(t, t.eventId, events).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.memberId, members),
    sameMinistry(t, t.checkInId, checkIns),
    unique("attendance_kid_key").on(t.eventId, t.personId),
    unique("attendance_staff_key").on(t.memberId, t.eventId),
    index("attendance_by_person").on(t.personId, t.eventId),
    index("attendance_by_check_in").on(t.checkInId),
    check("attendance_kid_or_staff", sql`num_nonnulls(${t.personId}, ${t.memberId}) = 1`),
    check("attendance_checkout_time", sql`(${t.status} = 'checked_out') = (${t.checkoutAt} is not null)`),
  ],
);

/** The record of mismatches, named adults, overrides, undos, moves, two tags and reprints. */
export const attendanceNotes = pgTable(
  "attendance_notes",
  {
    id: primaryId(),
    ministryId: ministryId(),
    eventId: uuid().notNull(),
    kind: attendanceNoteKind().notNull(),
    personId: uuid(),
    roomId: uuid(),
    /** As typed, for a kid with no `personId`. */
    kidName: text(),
    adultName: text(),
    memberId: uuid(),
    at: instant().notNull(),
    /** The client's uuid for a check-out, which a room may send a second time if it heard no answer. */
    tapId: uuid(),
  },
  (t) => [
    sameMinistry(t, t.eventId, events).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.roomId, rooms),
    sameMinistry(t, t.memberId, members),
    unique("attendance_notes_tap_key").on(t.eventId, t.tapId, t.personId, t.kind),
    index("attendance_notes_by_person").on(t.personId),
  ],
);
