import { randomInt } from "node:crypto";
import { allClaimCodes, type Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { arrayContains, desc, eq, gt, inArray, isNull, ne, not, sql } from "drizzle-orm";
import { range } from "es-toolkit";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { Refusal } from "../http/refusal";
import { kioskCodes } from "../kiosk/kiosk.tables";
import type { Stay } from "./attendance-state";
import { attendance, checkIns } from "./attendance.tables";

type AttendanceRow = typeof attendance.$inferSelect;

export type NewStay = Pick<
  AttendanceRow,
  "personId" | "roomId" | "via" | "checkinAt" | "arrivedAt" | "overCapacity"
>;

export interface NewCheckIn {
  id: string;
  eventId: string;
  personIds: string[];
  tappedAt: Instant;
  /** For those of `personIds` that have no attendance row at the event yet. */
  newStays: NewStay[];
}

const [maxDrawCount, codesPerDraw] = [500, 8];

function drawCodes(): string[] {
  const codes = allClaimCodes();
  return range(codesPerDraw).flatMap(() => codes[randomInt(codes.length)] ?? []);
}

const { placeholder } = sql;

/** Takes the first free one of `codes`, and inserts nothing if there is none. `offset 0` forces index lookups. */
const insertCheckIn = sql`
  insert into ${checkIns} (id, ministry_id, event_id, claim_code, person_ids, tapped_at)
  select ${placeholder("id")}, ${placeholder("ministryId")}, ${placeholder("eventId")}, candidate,
    ${placeholder("personIds")}, ${placeholder("tappedAt")}
  from unnest((select ${placeholder("codes")}::char(4)[])) candidate
  where not exists (
      select from ${checkIns} where event_id = ${placeholder("eventId")} and claim_code = candidate offset 0)
    and not (${placeholder("skipReservedCodes")} and exists (
      select from ${kioskCodes} where ministry_id = ${placeholder("ministryId")} and code = candidate offset 0))
  limit 1
  on conflict (event_id, claim_code) do nothing
  returning id, ministry_id, event_id, claim_code`;

const insertStays = sql`
  insert into ${attendance}
    (ministry_id, event_id, check_in_id, person_id, room_id, via, checkin_at, arrived_at, over_capacity)
  select ministry_id, event_id, id, stay.*
  from new_check_in, json_to_recordset(${placeholder("newStays")}) stay(
    "personId" uuid, "roomId" uuid, via check_in_way,
    "checkinAt" timestamptz, "arrivedAt" timestamptz, "overCapacity" boolean)`;

/** Stores check-ins and the attendance rows of their kids. */
@Injectable()
export class CheckInStore {
  private readonly insertQuery;

  constructor(private readonly db: Database) {
    this.insertQuery = db.prepared((orm) =>
      orm
        .with(orm.$with("new_check_in", {}).as(insertCheckIn), orm.$with("new_stays", {}).as(insertStays))
        .select({ claimCode: sql<string | null>`claim_code` })
        .from(sql`new_check_in`)
        .prepare("insert_check_in"),
    );
  }

  /** Returns false, and stores nothing, if another check-in of the event has `code`. */
  async addWithCode(scope: Scope, checkIn: NewCheckIn, code: string | null): Promise<boolean> {
    return (await this.insertRows(scope, checkIn, { codes: [code], skipReservedCodes: false })).length > 0;
  }

  /** Returns a code that neither another check-in of the event nor any kiosk holds. */
  async addWithNewCode(scope: Scope, checkIn: NewCheckIn): Promise<string> {
    for (let draw = 0; draw < maxDrawCount; draw++) {
      const [added] = await this.insertRows(scope, checkIn, { codes: drawCodes(), skipReservedCodes: true });
      if (added?.claimCode) return added.claimCode;
    }
    throw new Refusal("conflict", "This event has run out of claim codes.");
  }

  /** Adds kids to a stored check-in. */
  async addKids(scope: Scope, { id, eventId, personIds, newStays }: NewCheckIn): Promise<void> {
    await this.db.orm
      .update(checkIns)
      .set({ personIds: sql`${checkIns.personIds} || ${sql.param(personIds)}::uuid[]` })
      .where(ownRow(scope, checkIns, id));
    const rows = newStays.map((stay) => ({ ...stay, ministryId: scope.ministry.id, eventId, checkInId: id }));
    await this.db.insertAll(attendance, rows);
  }

  async changeStay(scope: Scope, { id }: Pick<Stay, "id">, changes: Partial<AttendanceRow>): Promise<void> {
    await this.db.orm
      .update(attendance)
      .set(changes)
      .where(ownRow(scope, attendance, id));
  }

  /** Sets `twoTags` on the kids who are checked in under `claimCode`, and returns those that it changed. */
  flagDuplicateCode(
    scope: Scope,
    eventId: string,
    claimCode: string,
  ): Promise<{ personId: string | null }[]> {
    const { orm } = this.db;
    const hasCode = ownRows(
      scope,
      checkIns,
      eq(checkIns.eventId, eventId),
      eq(checkIns.claimCode, claimCode),
    );
    const checkInIds = orm.select({ id: checkIns.id }).from(checkIns).where(hasCode);
    return orm
      .update(attendance)
      .set({ twoTags: true })
      .where(
        ownRows(
          scope,
          attendance,
          inArray(attendance.checkInId, checkInIds),
          isNull(attendance.checkoutAt),
          not(attendance.twoTags),
        ),
      )
      .returning({ personId: attendance.personId });
  }

  /** The id of the kid's latest check-in that was tapped after `after`, other than `exceptId`. */
  async findLaterCheckInId(
    scope: Scope,
    filter: { eventId: string; personId: string; after: Instant; exceptId?: string | null },
  ): Promise<string | undefined> {
    const isLater = ownRows(
      scope,
      checkIns,
      eq(checkIns.eventId, filter.eventId),
      arrayContains(checkIns.personIds, [filter.personId]),
      gt(checkIns.tappedAt, filter.after),
      filter.exceptId ? ne(checkIns.id, filter.exceptId) : undefined,
    );
    const [latest] = await this.db.orm
      .select({ id: checkIns.id })
      .from(checkIns)
      .where(isLater)
      .orderBy(desc(checkIns.tappedAt));
    return latest?.id;
  }

  private insertRows(
    { ministry }: Scope,
    checkIn: NewCheckIn,
    candidates: { codes: (string | null)[]; skipReservedCodes: boolean },
  ): Promise<{ claimCode: string | null }[]> {
    const newStays = JSON.stringify(checkIn.newStays);
    return this.insertQuery().execute({ ...checkIn, ...candidates, ministryId: ministry.id, newStays });
  }
}
