import type { Input, Setup } from "@lambkin/contract";
import { alphabetical } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, getTableColumns, ne, sql } from "drizzle-orm";
import { attendance } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { eventRooms, events } from "../events/events.tables";
import { found } from "../http/refusal";
import { members } from "../members/members.tables";
import { eventTypes, rooms, roomTags, tags } from "./setup.tables";

const tagsOfRoom = new Links(roomTags, roomTags.roomId, roomTags.tagId);

@Injectable()
export class SetupService {
  constructor(private readonly db: Database) {}

  async read(caller: Scope): Promise<Setup> {
    const { orm } = this.db;
    const isStaff = ne(members.role, "parent");
    return {
      rooms: await orm
        .select({ ...getTableColumns(rooms), tagIds: tagsOfRoom.idsOf(rooms.id) })
        .from(rooms)
        .where(ownRows(caller, rooms))
        .orderBy(rooms.position),
      eventTypes: await orm
        .select()
        .from(eventTypes)
        .where(ownRows(caller, eventTypes))
        .orderBy(eventTypes.position),
      tags: alphabetical(await orm.select().from(tags).where(ownRows(caller, tags)), (it) => it.name),
      staff: alphabetical(
        await orm
          .select()
          .from(members)
          .where(ownRows(caller, members, isStaff)),
        (it) => it.name,
      ),
    };
  }

  async addRoom(caller: MemberCaller, { tagIds, ...room }: Input<"addRoom">): Promise<void> {
    await this.db.orm.insert(rooms).values({ ...room, ministryId: caller.ministry.id });
    if (tagIds) await tagsOfRoom.set(this.db.orm, caller, room.id, tagIds);
  }

  async updateRoom(caller: MemberCaller, { tagIds, ...changes }: Input<"updateRoom">): Promise<void> {
    const { orm } = this.db;
    found(
      await orm
        .update(rooms)
        .set(changes)
        .where(ownRow(caller, rooms, changes.id))
        .returning(),
      "room",
    );
    if (tagIds) await tagsOfRoom.set(orm, caller, changes.id, tagIds);
    if (changes.archived) await this.leaveComingEvents(caller, changes.id);
  }

  async orderRooms(caller: MemberCaller, ids: string[]): Promise<void> {
    await this.db.orm
      .update(rooms)
      .set({ position: sql`array_position(${sql.param(ids)}::uuid[], ${rooms.id})` })
      .where(ownRows(caller, rooms, anyId(rooms.id, ids)));
  }

  async addEventType(caller: MemberCaller, eventType: Input<"addEventType">): Promise<void> {
    await this.db.orm.insert(eventTypes).values({ ...eventType, ministryId: caller.ministry.id });
  }

  async updateEventType(caller: MemberCaller, changes: Input<"updateEventType">): Promise<void> {
    const thisType = ownRow(caller, eventTypes, changes.id);
    found(await this.db.orm.update(eventTypes).set(changes).where(thisType).returning(), "event type");
  }

  async addTag(caller: MemberCaller, tag: Input<"addTag">): Promise<void> {
    await this.db.orm.insert(tags).values({ ...tag, ministryId: caller.ministry.id });
  }

  async renameTag(caller: MemberCaller, { id, name }: Input<"renameTag">): Promise<void> {
    found(
      await this.db.orm
        .update(tags)
        .set({ name })
        .where(ownRow(caller, tags, id))
        .returning(),
      "tag",
    );
  }

  /** Or the kiosk would go on sending kids there. It stays where it is the only room, or already has attendance. */
  private async leaveComingEvents(caller: MemberCaller, roomId: string): Promise<void> {
    const { eventId } = eventRooms;
    await this.db.orm
      .delete(eventRooms)
      .where(
        ownRows(
          caller,
          eventRooms,
          eq(eventRooms.roomId, roomId),
          sql`exists (select from ${events} where id = ${eventId} and starts_at > ${now()})`,
          sql`exists (select from ${eventRooms} other where other.event_id = ${eventId} and other.room_id <> ${roomId})`,
          sql`not exists (select from ${attendance} here where here.event_id = ${eventId} and here.room_id = ${roomId})`,
        ),
      );
  }
}
