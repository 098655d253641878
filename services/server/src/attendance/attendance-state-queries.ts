/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders */
import { eq, sql, type SQL } from "drizzle-orm";
import type { Orm } from "../database/database";
import { givenMinistry, ownRows } from "../database/scope";
import { eventRooms, events } from "../events/events.tables";
import { mergedPeople, people } from "../families/families.tables";
import { rooms } from "../setup/setup.tables";
import { attendance, checkIns } from "./attendance.tables";
import { claimCodesOfStay } from "./rosters";

/** The subquery hides the array's length from the planner, which would otherwise replan on every execution. */
const bindIds = (name: string): SQL => sql`(select ${sql.placeholder(name)}::uuid[])::uuid[]`;

const isRequestedEvent = ownRows(givenMinistry, events, eq(events.id, sql.placeholder("eventId")));

/** `requested.person_id`, or after a merge the id of the kept record. */
const resolvedPersonId = sql`coalesce(
  (select kept_id from ${mergedPeople} where old_id = requested.person_id), requested.person_id)`;

const isRequestedKid = ownRows(givenMinistry, people, sql`kind = 'kid' and id = ${resolvedPersonId}`);

/**
 * Locks the kids and then the rooms, each in id order, so that writes cannot deadlock.
 * A room without a capacity has no count to protect, and is not locked.
 */
export function prepareLockQuery(orm: Orm) {
  const resolvedIds = sql`array(select ${resolvedPersonId} from unnest(${bindIds("personIds")}) requested(person_id))`;
  const kidLocks = sql`select 1 from ${people}
    where ${ownRows(givenMinistry, people, sql`${people.id} = any(${resolvedIds})`)}
    order by id for no key update`;
  const roomLocks = sql`select 1 from ${eventRooms}
    where ${ownRows(givenMinistry, eventRooms, eq(eventRooms.eventId, sql.placeholder("eventId")))}
      and room_id = any(${bindIds("roomIds")})
      and (select capacity from ${rooms} where id = room_id) is not null
    order by room_id for no key update`;
  return orm
    .select({ kids: sql`array(${kidLocks})`, rooms: sql`array(${roomLocks})` })
    .from(sql`(select) single_row`)
    .prepare("lock_attendance_state");
}

/** One row for each requested kid, or a single row if there are none. No rows if the event is not the ministry's. */
export function prepareStateQuery(orm: Orm) {
  // `limit 1` keeps each lateral join an index lookup, whatever the table statistics are.
  const kid = sql`lateral (select id, family_id from ${people} where ${isRequestedKid} limit 1) kid`;
  const room = sql`lateral (select id, capacity from ${eventRooms} join ${rooms} on id = room_id
    where event_id = ${events.id} and room_id = requested.room_id limit 1) room`;
  const kidCount = sql`select count(person_id)::int from ${attendance}
    where event_id = ${events.id} and room_id = room.id and checkout_at is null`;
  const { id, roomId, checkInId, via, checkinAt, arrivedAt, checkoutAt, checkOutId } = attendance;
  const { twoTags, previousStay } = attendance;
  return orm
    .select({
      event: { startsAt: events.startsAt, endsAt: events.endsAt, cancelled: events.cancelled },
      requestedId: sql<string>`requested.person_id`,
      kid: sql<{ id: string; family_id: string } | null>`to_json(kid)`,
      room: sql<{ id: string; capacity: number | null } | null>`to_json(room)`,
      kidsIn: sql<number>`case when room.capacity is null then 0 else (${kidCount}) end`,
      stay: {
        ...{ id, roomId, checkInId, via, checkinAt, arrivedAt },
        ...{ checkoutAt, checkOutId, twoTags, previousStay },
      },
      claimCodes: sql<string[]>`case when ${id} is not null then ${claimCodesOfStay} end`,
      storedCheckIn: {
        eventId: checkIns.eventId,
        claimCode: checkIns.claimCode,
        personIds: checkIns.personIds,
      },
    })
    .from(events)
    .leftJoin(
      sql`unnest(${bindIds("personIds")}, ${bindIds("roomIds")}) requested(person_id, room_id)`,
      sql`true`,
    )
    .leftJoin(kid, sql`true`)
    .leftJoin(room, sql`true`)
    .leftJoin(attendance, sql`${attendance.eventId} = ${events.id} and ${attendance.personId} = kid.id`)
    .leftJoin(checkIns, ownRows(givenMinistry, checkIns, eq(checkIns.id, sql.placeholder("checkInId"))))
    .where(isRequestedEvent)
    .prepare("read_attendance_state");
}
