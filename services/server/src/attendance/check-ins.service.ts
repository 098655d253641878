import { randomInt } from "node:crypto";
import type { CheckInAnswer, Input } from "@lambkin/contract";
import { admissionFor, allClaimCodes, type Admission, type Arrival } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { count, eq, isNotNull } from "drizzle-orm";
import { uniqBy } from "es-toolkit";
import type { MinistryCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows } from "../database/scope";
import { eventRooms, events } from "../events/events.tables";
import { people } from "../families/families.tables";
import { FamilyRecords } from "../families/family-records";
import { Refusal } from "../http/refusal";
import { kioskCodes } from "../kiosk/kiosk.tables";
import { rooms } from "../setup/setup.tables";
import { attendance, checkIns } from "./attendance.tables";

export interface CheckIn extends Input<"checkIn">, Pick<Arrival, "printed"> {
  /** One that a kiosk drew from its own. */
  claimCode?: string | null;
}

type AttendanceRow = typeof attendance.$inferSelect;

const codeDraws = 200;

@Injectable()
export class CheckInsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  /** Answers for each kid, and never refuses the whole: the route decides what "nobody" means. */
  async admit(caller: MinistryCaller, checkIn: CheckIn): Promise<CheckInAnswer> {
    const { orm } = this.db;
    const { id, eventId } = checkIn;
    const arrival = { ...checkIn, at: checkIn.at ?? now() };
    const kept = await this.records.keptIds(
      caller,
      checkIn.kids.map((kid) => kid.personId),
    );
    const kids = uniqBy(
      checkIn.kids.map((kid) => ({ ...kid, kidId: kept.get(kid.personId) ?? kid.personId })),
      (kid) => kid.kidId,
    );
    const kidIds = kids.map((kid) => kid.kidId);

    // Kids, then rooms, each in id order. What was true is read only after both locks are held.
    const known = await orm
      .select({ id: people.id })
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, kidIds), eq(people.kind, "kid")))
      .orderBy(people.id)
      .for("no key update");
    const open = await orm
      .select({ id: rooms.id, capacity: rooms.capacity, cancelled: events.cancelled })
      .from(eventRooms)
      .innerJoin(rooms, eq(rooms.id, eventRooms.roomId))
      .innerJoin(events, eq(events.id, eventRooms.eventId))
      .where(
        ownRows(
          caller,
          eventRooms,
          eq(events.id, eventId),
          anyId(
            rooms.id,
            kids.map((kid) => kid.roomId),
          ),
        ),
      )
      .orderBy(rooms.id)
      .for("no key update", { of: eventRooms });
    if (open[0]?.cancelled && !checkIn.printed) throw new Refusal("conflict", "This event is cancelled.");

    const atEvent = ownRows(caller, attendance, eq(attendance.eventId, eventId));
    const [earlier] = await orm
      .select()
      .from(checkIns)
      .where(ownRow(caller, checkIns, id));
    if (earlier && earlier.eventId !== eventId)
      throw new Refusal("conflict", "That check-in is for another event.");
    const rows = await orm
      .select()
      .from(attendance)
      .where(ownRows(caller, attendance, atEvent, anyId(attendance.personId, kidIds)));
    const counts = await orm
      .select({ roomId: attendance.roomId, kids: count() })
      .from(attendance)
      .where(
        ownRows(
          caller,
          attendance,
          atEvent,
          eq(attendance.status, "checked_in"),
          isNotNull(attendance.personId),
        ),
      )
      .groupBy(attendance.roomId);
    const places = open.map((room) => ({
      ...room,
      kidsIn: counts.find((it) => it.roomId === room.id)?.kids ?? 0,
    }));

    const decided = kids
      .filter((kid) => !earlier?.personIds.includes(kid.kidId))
      .map((kid) => {
        const room = places.find((it) => it.id === kid.roomId);
        const row = rows.find((it) => it.personId === kid.kidId);
        const admission: Admission =
          room && known.some((it) => it.id === kid.kidId)
            ? admissionFor(arrival, room, row)
            : { outcome: "not_found" };
        if (room && "as" in admission && admission.as === "in") room.kidsIn += 1;
        return { ...kid, row, admission };
      });

    const admitted = decided.filter((kid) => kid.admission.outcome === "admitted");
    const personIds = [...(earlier?.personIds ?? []), ...admitted.map((kid) => kid.kidId)];
    let claimCode = earlier?.claimCode ?? null;
    if (admitted.length > 0) {
      if (earlier)
        await orm
          .update(checkIns)
          .set({ personIds })
          .where(ownRow(caller, checkIns, id));
      else claimCode = await this.insertCheckIn(caller, checkIn, personIds);
      for (const kid of admitted) await this.record(caller, arrival, kid);
    }
    return {
      claimCode,
      kids: kids.map(({ personId }) => ({
        personId,
        outcome: decided.find((kid) => kid.personId === personId)?.admission.outcome ?? "admitted",
      })),
    };
  }

  private async insertCheckIn(
    caller: MinistryCaller,
    checkIn: CheckIn,
    personIds: string[],
  ): Promise<string | null> {
    const { orm } = this.db;
    const insert = async (claimCode: string | null): Promise<boolean> => {
      const { rowCount } = await orm
        .insert(checkIns)
        .values({
          id: checkIn.id,
          ministryId: caller.ministry.id,
          eventId: checkIn.eventId,
          claimCode,
          personIds,
        })
        .onConflictDoNothing({ target: [checkIns.eventId, checkIns.claimCode] });
      return rowCount === 1;
    };

    if (checkIn.claimCode && (await insert(checkIn.claimCode))) return checkIn.claimCode;
    // A code drawn now would be on no tag.
    if ((checkIn.withoutCode || checkIn.printed) && (await insert(null))) return null;

    const codes = allClaimCodes();
    for (let draw = 0; draw < codeDraws; draw++) {
      const code = codes[randomInt(codes.length)] ?? "";
      const reserved = await orm.$count(kioskCodes, ownRows(caller, kioskCodes, eq(kioskCodes.code, code)));
      if (!reserved && (await insert(code))) return code;
    }
    throw new Refusal("conflict", "This event has run out of claim codes.");
  }

  private async record(
    caller: MinistryCaller,
    { id: checkInId, eventId, at }: CheckIn & Arrival,
    {
      kidId,
      roomId,
      row,
      admission,
    }: { kidId: string; roomId: string; row?: AttendanceRow; admission: Admission },
  ): Promise<void> {
    const { orm } = this.db;
    if (admission.outcome !== "admitted") return;
    if (admission.as === "in") {
      const via = caller.kiosk ? ("kiosk" as const) : ("manual" as const);
      const stay = {
        ...{ roomId, checkInId, via, checkinAt: at, arrivedAt: caller.kiosk ? null : at },
        ...{
          status: "checked_in" as const,
          checkoutAt: null,
          overCapacity: admission.overCapacity,
          twoTags: false,
        },
      };
      await orm
        .insert(attendance)
        .values({ ...stay, ministryId: caller.ministry.id, eventId, personId: kidId })
        .onConflictDoUpdate({ target: [attendance.eventId, attendance.personId], set: stay });
    } else if (row) {
      const earliest = at < row.checkinAt ? at : row.checkinAt;
      const fact =
        admission.as === "two_tags"
          ? { twoTags: true }
          : { checkInId: row.checkInId ?? checkInId, checkinAt: earliest };
      await orm
        .update(attendance)
        .set(fact)
        .where(ownRow(caller, attendance, row.id));
    }
  }
}
