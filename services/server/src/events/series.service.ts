import type { EventLoss, Input, MinistryEvent, Output } from "@lambkin/contract";
import { instantIn, plannedEvents, rescheduled } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { count, eq, gte, sql } from "drizzle-orm";
import { attendance } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { EventsService } from "./events.service";
import { eventRooms, events } from "./events.tables";

const idsOf = (list: readonly MinistryEvent[]): string[] => list.map(({ id }) => id);

/** Many events at once: several services, weekly repeats, and "this and the following". */
@Injectable()
export class SeriesService {
  constructor(
    private readonly db: Database,
    private readonly events: EventsService,
  ) {}

  async plan({ ministry }: MemberCaller, plan: Input<"planEvents">): Promise<void> {
    const { eventTypeId, roomIds } = plan;
    const planned = plannedEvents(plan, ministry.timezone);
    await this.db.insertAll(
      events,
      planned.map((event) => ({ ...event, eventTypeId, ministryId: ministry.id })),
    );
    await this.db.insertAll(
      eventRooms,
      planned.flatMap(({ id }) =>
        roomIds.map((roomId) => ({ eventId: id, roomId, ministryId: ministry.id })),
      ),
    );
  }

  async update(caller: MemberCaller, change: Input<"updateSeries">): Promise<void> {
    const { eventTypeId, roomIds, cancelled } = change;
    const following = await this.following(caller, change);
    found(following, "series");
    for (const event of following) {
      const { startsAt, endsAt } = rescheduled(event, change, caller.ministry.timezone);
      await this.events.update(caller, {
        eventId: event.id,
        eventTypeId,
        roomIds,
        cancelled,
        startsAt,
        endsAt,
      });
    }
  }

  async remove(caller: MemberCaller, part: Input<"deleteSeries">): Promise<void> {
    await this.events.remove(caller, idsOf(await this.following(caller, part)));
  }

  async loss(caller: MemberCaller, eventId: string): Promise<Output<"getEventLoss">> {
    const event = await this.events.get(caller, eventId);
    const { seriesId, date: from } = event;
    const following = seriesId ? await this.following(caller, { seriesId, from }) : [event];
    return { one: await this.lossOf(caller, [event]), following: await this.lossOf(caller, following) };
  }

  private async lossOf(caller: MemberCaller, going: MinistryEvent[]): Promise<EventLoss> {
    const notOver = anyId(attendance.eventId, idsOf(going.filter(({ endsAt }) => endsAt > now())));
    const counts = await this.db.orm
      .select({
        kids: count(attendance.personId),
        staff: count(attendance.memberId),
        kidsInRooms: count(
          sql`case when ${notOver} and ${attendance.status} = 'checked_in' then ${attendance.personId} end`,
        ),
      })
      .from(attendance)
      .where(ownRows(caller, attendance, anyId(attendance.eventId, idsOf(going))));
    return { ...found(counts, "event"), events: going.length };
  }

  private following(
    caller: MemberCaller,
    { seriesId, from }: Input<"deleteSeries">,
  ): Promise<MinistryEvent[]> {
    const start = instantIn(caller.ministry.timezone, from, "00:00");
    return this.events.find(caller, eq(events.seriesId, seriesId), gte(events.startsAt, start));
  }
}
