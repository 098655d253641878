import type { Input, StrayCheckIn } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns } from "drizzle-orm";
import type { KioskCaller, MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { events } from "../events/events.tables";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { Changes } from "../live/changes";
import { strayCheckIns } from "./kiosk.tables";

@Injectable()
export class StrayCheckIns {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
    private readonly changes: Changes,
  ) {}

  async keep(caller: KioskCaller, { id, eventId, at = now(), kids }: Input<"kioskCheckIn">): Promise<void> {
    const { orm } = this.db;
    const otherwise = (await orm.$count(events, ownRow(caller, events, eventId))) ? "room" : "event";
    const kept = await this.records.keptIds(
      caller,
      kids.map((kid) => kid.personId),
    );
    for (const { kidName, roomName, ...kid } of kids) {
      const personId = kept.get(kid.personId) ?? kid.personId;
      const known = await orm.$count(people, ownRow(caller, people, personId));
      await orm
        .insert(strayCheckIns)
        .values({
          ...{ ministryId: caller.ministry.id, checkInId: id, eventId, at, kidName, roomName },
          personId: known ? personId : null,
          missing: known ? otherwise : "kid",
        })
        .onConflictDoNothing();
    }
    await this.changes.announce(caller, { topics: ["kiosks"] });
  }

  list(caller: MemberCaller): Promise<StrayCheckIn[]> {
    return this.db.orm
      .select({ ...getTableColumns(strayCheckIns), eventId: events.id })
      .from(strayCheckIns)
      .leftJoin(events, ownRows(caller, events, eq(events.id, strayCheckIns.eventId)))
      .where(ownRows(caller, strayCheckIns))
      .orderBy(desc(strayCheckIns.at), strayCheckIns.kidName);
  }

  async dismiss(caller: MemberCaller, id: string): Promise<void> {
    await this.db.orm.delete(strayCheckIns).where(ownRow(caller, strayCheckIns, id));
  }
}
