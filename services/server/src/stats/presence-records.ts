import type { CountedEvent } from "@lambkin/contract";
import { dateIn, type Instant, type Presence } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, gte, isNull, lt, not, sql } from "drizzle-orm";
import { attendance } from "../attendance/attendance.tables";
import type { MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { events } from "../events/events.tables";
import { people } from "../families/families.tables";

export type InMinistry = Pick<MinistryCaller, "ministry">;

export interface KidPresence extends Record<string, unknown> {
  personId: string;
  presence: Presence;
}

/**
 * Who was at what. Attendance is reached only through the caller's own events, and its foreign key keeps it
 * in their ministry. Checking that again on each row would stop PostgreSQL from reading the index alone.
 */
@Injectable()
export class PresenceRecords {
  constructor(private readonly db: Database) {}

  /** The type's events that start before `before`, and at or after `since` if given, and aren't cancelled, oldest first. */
  async listEvents(
    caller: InMinistry,
    eventTypeId: string,
    before: Instant,
    since?: Instant,
  ): Promise<CountedEvent[]> {
    const conditions = [
      eq(events.eventTypeId, eventTypeId),
      not(events.cancelled),
      lt(events.startsAt, before),
      since ? gte(events.startsAt, since) : undefined,
    ];
    const anyKid = sql`select 1 from ${attendance}
      where ${attendance.eventId} = ${events.id} and ${attendance.personId} is not null
      order by ${attendance.personId} limit 1`;
    const rows = await this.db.orm
      .select({
        id: events.id,
        seriesId: events.seriesId,
        startsAt: events.startsAt,
        endsAt: events.endsAt,
        empty: sql<boolean>`(${anyKid}) is null`,
      })
      .from(events)
      .where(ownRows(caller, events, ...conditions))
      .orderBy(events.startsAt, events.id);
    return rows.map((row) => ({ ...row, date: dateIn(caller.ministry.timezone, row.startsAt) }));
  }

  /**
   * For `kidIds`, or without them for every kid. Archived kids are left out.
   * One bit for each event, OR-ed per kid, takes half the time of window functions.
   */
  async listPresences(
    caller: InMinistry,
    at: readonly { id: string }[],
    kidIds?: readonly string[],
  ): Promise<KidPresence[]> {
    const absent = sql`repeat('0', ${at.length})::varbit`;
    const kidFilter = kidIds && anyId(people.id, kidIds);
    const attendanceFilter = kidIds ? anyId(attendance.personId, kidIds) : sql`true`;
    const { rows } = await this.db.orm.execute<KidPresence>(sql`
      with slot as materialized (
        select id, set_bit(${absent}, position::int - 1, 1) as mask
        from unnest(${sql.param(at.map(({ id }) => id))}::uuid[]) with ordinality as given (id, position)
      )
      select ${people.id} as "personId", coalesce(seen.presence, ${absent}) as presence
      from ${people} left join (
        select ${attendance.personId}, bit_or(slot.mask)::varbit as presence
        from slot join ${attendance} on ${attendance.eventId} = slot.id
        where ${attendanceFilter}
        group by 1
      ) as seen on seen.person_id = ${people.id}
      where ${ownRows(caller, people, eq(people.kind, "kid"), isNull(people.archivedAt), kidFilter)}`);
    return rows;
  }
}
