import type { Input, MinistryEvent, TrendReport } from "@lambkin/contract";
import { chosenWeeks, periodBefore, tallyWeeks, weekOf, type Crowd } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { groupBy, uniq } from "es-toolkit";
import { attendance } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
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
    const facts = { events, crowds: await this.countCrowds(events), asOf };
    return {
      ...range,
      weeks: tallyWeeks(range, facts),
      before: { ...before, weeks: tallyWeeks(before, facts) },
    };
  }

  /**
   * Groups each week's kids by a mask with one bit for each event type and room. That is one pass, where a
   * distinct count for the week, each type and each room would be three sorts. `events` must be the caller's own.
   */
  private async countCrowds(events: MinistryEvent[]): Promise<Crowd[]> {
    const roomIds = uniq(events.flatMap((event) => event.roomIds));
    const lines = [...uniq(events.map((event) => event.eventTypeId)), ...roomIds];
    const buildMask = (line: string): string => lines.map((other) => (other === line ? "1" : "0")).join("");
    const weeks = Object.entries(groupBy(events, ({ date }) => weekOf(date))).map(([week, weekEvents]) => ({
      week,
      event_ids: weekEvents.map(({ id }) => id),
      type_masks: weekEvents.map(({ eventTypeId }) => buildMask(eventTypeId)),
    }));

    const typeMask = sql`type_masks[array_position(event_ids, ${attendance.eventId})]`;
    const roomIndex = sql`array_position(${sql.param(roomIds)}::uuid[], ${attendance.roomId})`;
    const roomMask = sql`(${sql.param(roomIds.map(buildMask))}::varbit[])[${roomIndex}]`;
    const { rows } = await this.db.orm.execute<{ week: string; mask: string; kids: number }>(sql`
      select week, crowd.*
      from json_to_recordset(${JSON.stringify(weeks)}) as weeks (week text, event_ids uuid[], type_masks varbit[]),
      lateral (
        select mask, count(*)::int as kids from (
          select bit_or(${typeMask} | ${roomMask})::text as mask from ${attendance}
          where ${attendance.eventId} = any(event_ids) and ${attendance.personId} is not null
          group by ${attendance.personId}
        ) as kid group by mask
      ) as crowd`);
    return rows.map(({ week, mask, kids }) => ({
      week,
      kids,
      lines: lines.filter((_line, index) => mask[index] === "1"),
    }));
  }
}
