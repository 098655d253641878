import type { CountedEvent } from "@lambkin/contract";
import { dateIn, type Instant, type LocalDate, type Presence } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, isNull, lt, max, not, sql, type SQL } from "drizzle-orm";
import { attendance } from "../attendance/attendance.tables";
import type { MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { events } from "../events/events.tables";
import { people } from "../families/families.tables";

export type InMinistry = Pick<MinistryCaller, "ministry">;

/** The events of one type that start before an instant, or without one, all of them. */
interface Span {
  eventTypeId: string;
  before?: Instant;
}

function counted(caller: InMinistry, { eventTypeId, before }: Span): SQL {
  const inTime = before ? lt(events.startsAt, before) : undefined;
  return ownRows(caller, events, eq(events.eventTypeId, eventTypeId), not(events.cancelled), inTime);
}

/**
 * Who was at what. Attendance is reached only through the caller's own events, and its foreign key keeps it
 * in their ministry. Checking that again on each row would stop PostgreSQL from reading the index alone.
 */
@Injectable()
export class PresenceRecords {
  constructor(private readonly db: Database) {}

  async events(caller: InMinistry, span: Span): Promise<CountedEvent[]> {
    const anyKid = sql`select 1 from ${attendance}
      where ${attendance.eventId} = ${events.id} and ${attendance.personId} is not null
      order by ${attendance.personId} limit 1`;
    const rows = await this.db.orm
      .select({
        id: events.id,
        startsAt: events.startsAt,
        endsAt: events.endsAt,
        empty: sql<boolean>`(${anyKid}) is null`,
      })
      .from(events)
      .where(counted(caller, span))
      .orderBy(events.startsAt, events.id);
    return rows.map((row) => ({ ...row, date: dateIn(caller.ministry.timezone, row.startsAt) }));
  }

  /** Every kid who isn't archived. One bit for each event, OR-ed per kid, takes half the time of window functions. */
  async kids(
    caller: InMinistry,
    at: readonly { id: string }[],
    onlyKidId?: string,
  ): Promise<{ personId: string; presence: Presence }[]> {
    const absent = sql`repeat('0', ${at.length})::varbit`;
    const only = onlyKidId ? eq(people.id, onlyKidId) : undefined;
    const { rows } = await this.db.orm.execute<{ personId: string; presence: Presence }>(sql`
      with slot as materialized (
        select id, set_bit(${absent}, position::int - 1, 1) as mask
        from unnest(${sql.param(at.map(({ id }) => id))}::uuid[]) with ordinality as given (id, position)
      )
      select ${people.id} as "personId", coalesce(seen.presence, ${absent}) as presence
      from ${people} left join (
        select ${attendance.personId}, bit_or(slot.mask)::varbit as presence
        from slot join ${attendance} on ${attendance.eventId} = slot.id
        group by 1
      ) as seen on seen.person_id = ${people.id}
      where ${ownRows(caller, people, eq(people.kind, "kid"), isNull(people.archivedAt), only)}`);
    return rows;
  }

  async lastSeen(caller: InMinistry, span: Span, kidIds: string[]): Promise<Map<string | null, LocalDate>> {
    if (kidIds.length === 0) return new Map();
    const rows = await this.db.orm
      .select({ kidId: attendance.personId, at: max(events.startsAt) })
      .from(events)
      .innerJoin(attendance, eq(attendance.eventId, events.id))
      .where(ownRows(caller, events, counted(caller, span), anyId(attendance.personId, kidIds)))
      .groupBy(attendance.personId);
    return new Map(
      rows.flatMap(({ kidId, at }) => (at ? [[kidId, dateIn(caller.ministry.timezone, at)]] : [])),
    );
  }
}
