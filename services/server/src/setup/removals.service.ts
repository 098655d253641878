import { counted, joinWithAnd } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { attendanceNotes } from "../attendance/attendance.tables";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { eventKioskTags, eventRooms, events } from "../events/events.tables";
import { Directory } from "../families/directory";
import { people, personTags } from "../families/families.tables";
import { groups } from "../groups/groups.tables";
import { Refusal } from "../http/refusal";
import { eventTypes, rooms, roomTags, tags } from "./setup.tables";

const users: [noun: string, table: PgTable & { ministryId: AnyPgColumn }, column: AnyPgColumn][] = [
  ["event", events, events.eventTypeId],
  ["event", eventRooms, eventRooms.roomId],
  ["attendance note", attendanceNotes, attendanceNotes.roomId],
  ["kid", personTags, personTags.tagId],
  ["room", roomTags, roomTags.tagId],
  ["kiosk filter", eventKioskTags, eventKioskTags.tagId],
];

/** Deleting rooms, event types and tags, and saying first what depends on them. */
@Injectable()
export class RemovalsService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
  ) {}

  /** Such as "12 kids" and "the group Choir". */
  async usesOf(caller: MemberCaller, id: string): Promise<string[]> {
    const { orm } = this.db;
    const uses: string[] = [];
    for (const [noun, table, column] of users) {
      const count = await orm.$count(table, ownRows(caller, table, eq(column, id)));
      if (count > 0) uses.push(counted(count, noun));
    }
    const inRules = sql`strpos(${groups.rules}::text, ${id}) > 0`;
    const smart = await orm
      .select({ name: groups.name })
      .from(groups)
      .where(ownRows(caller, groups, inRules));
    return [...uses, ...smart.map(({ name }) => `the group ${name}`)];
  }

  /** History must keep its names, so a room or event type in use can only be archived. */
  async deleteUnused(caller: MemberCaller, kind: "room" | "eventType", id: string): Promise<void> {
    const uses = await this.usesOf(caller, id);
    if (uses.length > 0)
      throw new Refusal("in_use", `This is used by ${joinWithAnd(uses)}. Archive it instead.`);
    const table = kind === "room" ? rooms : eventTypes;
    await this.db.orm.delete(table).where(ownRow(caller, table, id));
  }

  async deleteTag(caller: MemberCaller, id: string): Promise<void> {
    await this.directory.edit(caller, async () => {
      const tagged = await this.db.orm
        .select({ familyId: people.familyId })
        .from(personTags)
        .innerJoin(people, eq(people.id, personTags.personId))
        .where(ownRows(caller, personTags, eq(personTags.tagId, id)));
      await this.db.orm.delete(tags).where(ownRow(caller, tags, id));
      return tagged.map((person) => person.familyId);
    });
  }
}
