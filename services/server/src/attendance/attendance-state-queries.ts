/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders */
import { eq, getTableColumns, sql, type SQL } from "drizzle-orm";
import { pick } from "es-toolkit";
import type { Orm } from "../database/database";
import { givenMinistry, ownRows } from "../database/scope";
import { eventRooms, events } from "../events/events.tables";
import { mergedPeople, people } from "../families/families.tables";
import { rooms } from "../setup/setup.tables";
import { attendance, checkIns } from "./attendance.tables";
import { claimCodesOfStay } from "./rosters";

/** The subquery hides the array's length from the planner, which would otherwise replan on every execution. */
const bindIds = (name: string): SQL => sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;

/** `requested.person_id`, or after a merge the id of the kept record. */
const resolvedPersonId = sql`coalesce(
  (select kept_id from ${mergedPeople} where old_id = requested.person_id), requested.person_id)`;

/**
 * Locks the kids and then the rooms, each in id order, so that writes cannot deadlock.
 * A room without a capacity has no count to protect, and is not locked.
 */
export function prepareLockQuery(orm: Orm) {
  const kidLocks = sql`
    select (select 1 from ${people} where ${ownRows(givenMinistry, people)} and id = kid_id for no key update)
    from (select ${resolvedPersonId} as kid_id
      from unnest(${bindIds("personIds")}) requested(person_id) order by 1) sorted`;
  const roomLocks = sql`
    select (select 1 from ${eventRooms} where ${ownRows(givenMinistry, eventRooms)}
      and event_id = ${sql.placeholder("eventId")} and room_id = sorted.id for no key update)
    from (select id from unnest(${bindIds("roomIds")}) requested(id)
      where (select capacity from ${rooms} where id = requested.id) is not null order by 1) sorted`;
  return orm
    .select({ kids: sql`array(${kidLocks})`, rooms: sql`array(${roomLocks})` })
    .from(sql`(select) single_row`)
    .prepare("lock_attendance_state");
}

/**
 * One row for each requested kid, or a single row if there are none. No rows if the event is not the ministry's.
 * `limit 1` keeps each lateral join an index lookup, whatever the table statistics are.
 */
export function prepareStateQuery(orm: Orm) {
  const requested = sql`unnest(${bindIds("personIds")}, ${bindIds("roomIds")}) requested(person_id, room_id)`;
  const kid = sql`lateral (select id, family_id as "familyId" from ${people}
    where ${ownRows(givenMinistry, people)} and kind = 'kid' and id = ${resolvedPersonId} limit 1) kid`;
  const kidCount = sql`select count(person_id) from ${attendance}
    where event_id = ${events.id} and room_id = requested.room_id and checkout_at is null`;
  const room = sql`lateral (
    select id, capacity, case when capacity is null then 0 else (${kidCount}) end as "kidsIn"
    from ${eventRooms} join ${rooms} on id = room_id
    where event_id = ${events.id} and room_id = requested.room_id limit 1) room`;
  const stay = orm
    .select({ ...getTableColumns(attendance), claimCodes: claimCodesOfStay.as("claim_codes") })
    .from(attendance)
    .where(sql`event_id = ${events.id} and person_id = kid.id`)
    .limit(1)
    .as("stay");

  return orm
    .select({
      event: pick(events, ["startsAt", "endsAt", "cancelled"]),
      requestedId: sql<string>`requested.person_id`,
      kid: sql<{ id: string; familyId: string } | null>`to_json(kid)`,
      room: sql<{ id: string; capacity: number | null; kidsIn: number } | null>`to_json(room)`,
      stay: {
        id: stay.id,
        roomId: stay.roomId,
        checkInId: stay.checkInId,
        via: stay.via,
        checkinAt: stay.checkinAt,
        arrivedAt: stay.arrivedAt,
        checkoutAt: stay.checkoutAt,
        checkOutId: stay.checkOutId,
        twoTags: stay.twoTags,
        previousStay: stay.previousStay,
        claimCodes: stay.claimCodes,
      },
      storedCheckIn: pick(checkIns, ["eventId", "claimCode", "personIds"]),
    })
    .from(events)
    .leftJoin(requested, sql`true`)
    .leftJoin(kid, sql`true`)
    .leftJoin(room, sql`true`)
    .leftJoinLateral(stay, sql`true`)
    .leftJoin(checkIns, ownRows(givenMinistry, checkIns, eq(checkIns.id, sql.placeholder("checkInId"))))
    .where(ownRows(givenMinistry, events, eq(events.id, sql.placeholder("eventId"))))
    .prepare("read_attendance_state");
}
