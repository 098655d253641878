import type { Input, MinistryEvent, TrendReport } from "@lambkin/contract";
import { chosenWeeks, periodBefore, tallyWeeks, weekOf, type Crowd } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";
import { attendance } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { EventsService } from "../events/events.service";

@Injectable()
export class TrendsService {
  constructor(
    private readonly db: Database,
    private readonly events: EventsService,
  ) {}

  async report(caller: MemberCaller, { eventTypeId, ...choice }: Input<"getTrends">): Promise<TrendReport> {
    const asOf = now();
    const range = chosenWeeks(choice, asOf, caller.ministry);
    const before = periodBefore(range);
    const events = (await this.events.list(caller, { from: before.from, to: range.to })).filter(
      (event) => !event.cancelled && event.eventTypeId === (eventTypeId ?? event.eventTypeId),
    );
    const facts = { events, crowds: await this.crowds(caller, events), asOf };
    return {
      ...range,
      weeks: tallyWeeks(range, facts),
      before: { ...before, weeks: tallyWeeks(before, facts) },
    };
  }

  /**
   * Sorts each week's kids by the events and rooms that they were in. That is one pass over small groups,
   * where counting different kids for the week, each type and each room would be three sorts of everything.
   */
  private async crowds(caller: MemberCaller, events: MinistryEvent[]): Promise<Crowd[]> {
    const weeks = Object.entries(groupBy(events, ({ date }) => weekOf(date))).map(([week, held]) => ({
      week,
      ids: held.map(({ id }) => id),
    }));
    const kidsThatWeek = sql`${attendance.eventId} = any(weeks.ids) and ${attendance.personId} is not null`;
    const { rows } = await this.db.orm.execute<{
      week: string;
      events: string[];
      rooms: string[];
      kids: number;
    }>(sql`
      select week, crowd.*
      from json_to_recordset(${JSON.stringify(weeks)}) as weeks (week text, ids uuid[]), lateral (
        select events, rooms, count(*)::int as kids from (
          select array_agg(${attendance.eventId}) as events, array_agg(${attendance.roomId}) as rooms
          from ${attendance} where ${ownRows(caller, attendance, kidsThatWeek)}
          group by ${attendance.personId}
        ) as kid group by events, rooms
      ) as crowd`);

    const typeOf = new Map(events.map(({ id, eventTypeId }) => [id, eventTypeId]));
    return rows.map((row) => ({
      ...row,
      lines: uniq([...row.events.flatMap((id) => typeOf.get(id) ?? []), ...row.rooms]),
    }));
  }
}
