import type { EventLoss, Input, MinistryEvent, Output } from "@lambkin/contract";
import { instantIn, plannedEvents, rescheduled } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { count, eq, gte, not, sql } from "drizzle-orm";
import { attendance } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { bulkInsert } from "../database/bulk-insert";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { EventsService } from "./events.service";
import { eventRooms, events } from "./events.tables";

const idsOf = (list: readonly { id: string }[]): string[] => list.map(({ id }) => id);

/** Many events at once: several services, weekly repeats, and "this and the following". */
@Injectable()
export class SeriesService {
  constructor(
    private readonly db: Database,
    private readonly events: EventsService,
  ) {}

  async plan(caller: MemberCaller, plan: Input<"planEvents">): Promise<void> {
    const { eventTypeId, roomIds } = plan;
    const planned = plannedEvents(plan, caller.ministry.timezone);
    await this.db.insertAll(
      events,
      planned.map((event) => ({ ...event, eventTypeId, ministryId: caller.ministry.id })),
    );
    await this.addRooms(caller, idsOf(planned), roomIds);
  }

  async update(caller: MemberCaller, change: Input<"updateSeries">): Promise<void> {
    const { eventTypeId, roomIds, cancelled } = change;
    const following = await this.following(caller, change);
    found(following, "series");
    const schedule = following.map((event) => ({
      id: event.id,
      ...rescheduled(event, change, caller.ministry.timezone),
    }));
    await this.db.orm
      .update(events)
      .set({ eventTypeId, cancelled, startsAt: sql`schedule."startsAt"`, endsAt: sql`schedule."endsAt"` })
      .from(
        sql`json_to_recordset(${JSON.stringify(schedule)})
          as schedule (id uuid, "startsAt" timestamptz, "endsAt" timestamptz)`,
      )
      .where(ownRows(caller, events, sql`${events.id} = schedule.id`));
    if (roomIds) await this.setRooms(caller, idsOf(following), roomIds);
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

  private async setRooms(caller: MemberCaller, eventIds: string[], roomIds: string[]): Promise<void> {
    const otherRooms = not(anyId(eventRooms.roomId, roomIds));
    await this.db.orm
      .delete(eventRooms)
      .where(ownRows(caller, eventRooms, anyId(eventRooms.eventId, eventIds), otherRooms));
    await this.addRooms(caller, eventIds, roomIds);
  }

  private async addRooms({ ministry }: MemberCaller, eventIds: string[], roomIds: string[]): Promise<void> {
    const rows = eventIds.flatMap((eventId) =>
      roomIds.map((roomId) => ({ eventId, roomId, ministryId: ministry.id })),
    );
    await this.db.orm.execute(sql`${bulkInsert(eventRooms, rows)} on conflict do nothing`);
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
