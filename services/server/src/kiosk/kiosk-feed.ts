import type { KioskPlan, KioskTurnout, Output } from "@lambkin/contract";
import { dateIn, getCheckInIdPrefix, kioskCalendar, rosterFamilyOf } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { subDays, subSeconds } from "date-fns";
import { eq, gt, inArray, isNotNull, isNull, lt, or, sql, type SQLWrapper } from "drizzle-orm";
import { partition } from "es-toolkit";
import { attendance, checkIns } from "../attendance/attendance.tables";
import type { KioskCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRows } from "../database/scope";
import { EventsService } from "../events/events.service";
import { events } from "../events/events.tables";
import { Directory } from "../families/directory";
import { Changes } from "../live/changes";
import { SetupService } from "../setup/setup.service";
import { kioskCodes, kiosks } from "./kiosk.tables";

/** All that a kiosk is ever told. */
@Injectable()
export class KioskFeed {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly events: EventsService,
    private readonly setup: SetupService,
    private readonly changes: Changes,
  ) {}

  async roster(caller: KioskCaller, since: number): Promise<Output<"syncRoster">> {
    const page = await this.directory.changesSince(caller, since);
    const [items, kidless] = partition(page.items.map(rosterFamilyOf), (family) => family.kids.length > 0);
    return { ...page, items, removedIds: [...page.removedIds, ...kidless.map((family) => family.id)] };
  }

  async plan(caller: KioskCaller): Promise<KioskPlan> {
    const { ministry } = caller;
    const coming = await this.events.list(caller, kioskCalendar(dateIn(ministry.timezone, now())));
    const { rooms, eventTypes } = await this.setup.read(caller);
    const codes = await this.ownCodes(caller);
    await this.noteSync(caller);
    return {
      ministry,
      rooms,
      codes: codes.map(({ code }) => code),
      events: coming.map((event) => ({
        ...event,
        typeName: eventTypes.find((type) => type.id === event.eventTypeId)?.name ?? "",
      })),
    };
  }

  async turnout(caller: KioskCaller): Promise<KioskTurnout> {
    const { orm } = this.db;
    const { eventId, personId, roomId, checkInId, status } = attendance;
    const current = orm
      .select({ id: events.id })
      .from(events)
      .where(ownRows(caller, events, gt(events.startsAt, subDays(now(), 2).toISOString())));
    const presentRows = await orm
      .select({ eventId, personId: sql<string>`${personId}`, roomId, checkInId })
      .from(attendance)
      .where(
        ownRows(caller, attendance, inArray(eventId, current), eq(status, "checked_in"), isNotNull(personId)),
      );
    return {
      present: presentRows.map(({ checkInId: id, ...row }) => ({
        ...row,
        checkInIdPrefix: id && getCheckInIdPrefix(id),
      })),
      spentCodes: await orm
        .select({ eventId: checkIns.eventId, claimCode: checkIns.claimCode })
        .from(checkIns)
        .where(
          ownRows(
            caller,
            checkIns,
            inArray(checkIns.eventId, current),
            inArray(checkIns.claimCode, this.ownCodes(caller)),
          ),
        ),
    };
  }

  private ownCodes(caller: KioskCaller): SQLWrapper & PromiseLike<{ code: string }[]> {
    return this.db.orm
      .select({ code: kioskCodes.code })
      .from(kioskCodes)
      .where(ownRows(caller, kioskCodes, eq(kioskCodes.kioskId, caller.kiosk.id)));
  }

  /** Twice a minute at most, since a kiosk whose socket is down asks every few seconds. */
  private async noteSync(caller: KioskCaller): Promise<void> {
    const { id, lastSyncedAt } = kiosks;
    const due = or(isNull(lastSyncedAt), lt(lastSyncedAt, subSeconds(now(), 30).toISOString()));
    const { rowCount } = await this.db.orm
      .update(kiosks)
      .set({ lastSyncedAt: now() })
      .where(ownRows(caller, kiosks, eq(id, caller.kiosk.id), due));
    if (rowCount) await this.changes.announce(caller, { topics: ["kiosks"] });
  }
}
