import type { Input, MinistryEvent } from "@lambkin/contract";
import { boundsIn, dateIn, type DateRange } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, getTableColumns, gte, lt, not, sql, type SQL } from "drizzle-orm";
import type { MemberCaller, MinistryCaller } from "../auth/caller";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { anyId, ownRow, ownRows } from "../database/scope";
import { found } from "../http/refusal";
import { eventKioskTags, eventRooms, events } from "./events.tables";

const roomsOfEvent = new Links(eventRooms, eventRooms.eventId, eventRooms.roomId);
const tagsOfEvent = new Links(eventKioskTags, eventKioskTags.eventId, eventKioskTags.tagId);

@Injectable()
export class EventsService {
  constructor(private readonly db: Database) {}

  list(caller: MinistryCaller, range: DateRange): Promise<MinistryEvent[]> {
    const { start, end } = boundsIn(caller.ministry.timezone, range);
    return this.find(caller, gte(events.startsAt, start), lt(events.startsAt, end));
  }

  async get(caller: MinistryCaller, id: string): Promise<MinistryEvent> {
    return found(await this.find(caller, eq(events.id, id)), "event");
  }

  latest(caller: MinistryCaller): Promise<MinistryEvent[]> {
    const held = ownRows(caller, events, not(events.cancelled));
    const nearLast = sql`select id from (
      select id, max(starts_at) over (partition by event_type_id) - starts_at as behind from ${events} where ${held}
    ) as ranked where behind < interval '1 day'`;
    return this.find(caller, sql`${events.id} in (${nearLast})`);
  }

  async add(caller: MemberCaller, event: Input<"addEvent">): Promise<void> {
    await this.db.orm.insert(events).values({ ...event, ministryId: caller.ministry.id });
    await this.link(caller, { ...event, eventId: event.id });
  }

  async update(caller: MemberCaller, input: Input<"updateEvent">): Promise<void> {
    const { eventId: id, roomIds, kioskTagIds, ...fields } = input;
    const thisEvent = ownRow(caller, events, id);
    found(
      await this.db.orm
        .update(events)
        .set({ ...fields, id })
        .where(thisEvent)
        .returning(),
      "event",
    );
    await this.link(caller, input);
  }

  /** Their attendance goes with them. One that has gone already is no cause to refuse. */
  async remove(caller: MemberCaller, ids: readonly string[]): Promise<void> {
    await this.db.orm.delete(events).where(ownRows(caller, events, anyId(events.id, ids)));
  }

  private async link(
    caller: MemberCaller,
    { eventId, roomIds, kioskTagIds }: Input<"updateEvent">,
  ): Promise<void> {
    if (roomIds) await roomsOfEvent.set(this.db.orm, caller, eventId, roomIds);
    if (kioskTagIds) await tagsOfEvent.set(this.db.orm, caller, eventId, kioskTagIds);
  }

  async find(caller: MinistryCaller, ...conditions: SQL[]): Promise<MinistryEvent[]> {
    const rows = await this.db.orm
      .select({
        ...getTableColumns(events),
        roomIds: roomsOfEvent.idsOf(events.id),
        kioskTagIds: tagsOfEvent.idsOf(events.id),
      })
      .from(events)
      .where(ownRows(caller, events, ...conditions))
      .orderBy(events.startsAt, events.id);
    return rows.map((row) => ({ ...row, date: dateIn(caller.ministry.timezone, row.startsAt) }));
  }
}
