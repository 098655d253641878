import { randomInt } from "node:crypto";
import { allClaimCodes, type Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { sql, type Placeholder } from "drizzle-orm";
import { mapValues, range, snakeCase } from "es-toolkit";
import { Database } from "../database/database";
import { givenMinistry, ownRow, ownRows, type Scope } from "../database/scope";
import { Refusal } from "../http/refusal";
import { kioskCodes } from "../kiosk/kiosk.tables";
import { attendance, checkIns } from "./attendance.tables";
import type { Stay } from "./door";

interface NewCheckIn {
  id: string;
  eventId: string;
  personIds: string[];
  tappedAt: Instant;
}

const stayFields = ["roomId", "checkInId", "via", "checkinAt", "arrivedAt", "overCapacity"] as const;
type NewStay = Pick<Stay, "eventId" | "personId" | (typeof stayFields)[number]>;

const placeholders = <Name extends string>(names: readonly Name[]): Record<Name, Placeholder> =>
  Object.fromEntries(names.map((name) => [name, sql.placeholder(name)])) as Record<string, Placeholder>;

const [mostDraws, codesPerDraw] = [500, 8];

function drawCodes(): string[] {
  const codes = allClaimCodes();
  return range(codesPerDraw).flatMap(() => codes[randomInt(codes.length)] ?? []);
}

/** The writes behind a kid's attendance. Those that every check-in makes are prepared. */
@Injectable()
export class CheckInStore {
  private readonly insertCheckIn;
  private readonly upsertStay;

  constructor(private readonly db: Database) {
    const given = placeholders(["id", "ministryId", "eventId", "personIds", "tappedAt", "codes", "drawn"]);
    const taken = sql`select from ${checkIns} where event_id = ${given.eventId} and claim_code = offered`;
    const reserved = sql`select from ${kioskCodes} where ${ownRows(givenMinistry, kioskCodes, sql`code = offered`)}`;
    this.insertCheckIn = db.prepared((orm) =>
      orm
        .insert(checkIns)
        .select(
          sql`select ${given.id}::uuid, ${given.ministryId}::uuid, ${given.eventId}::uuid, offered,
            ${given.personIds}::uuid[], ${given.tappedAt}::timestamptz
          from unnest(${given.codes}::char(4)[]) offered
          where not (exists (${taken} offset 0) or (${given.drawn} and exists (${reserved} offset 0))) limit 1`,
        )
        .onConflictDoNothing({ target: [checkIns.eventId, checkIns.claimCode] })
        .returning({ claimCode: checkIns.claimCode })
        .prepare("insert_check_in"),
    );

    const stay = placeholders(stayFields);
    const afresh = mapValues(stay, (_, field) => sql`excluded.${sql.identifier(snakeCase(field))}`);
    this.upsertStay = db.prepared((orm) =>
      orm
        .insert(attendance)
        .values({ ...stay, ...placeholders(["ministryId", "eventId", "personId"]) })
        .onConflictDoUpdate({
          target: [attendance.eventId, attendance.personId],
          set: { ...afresh, status: "checked_in", checkoutAt: null, twoTags: false },
        })
        .prepare("upsert_stay"),
    );
  }

  /** With the code that is already on a kiosk's tags, or with none. False where that code is taken. */
  async addWithCode({ ministry }: Scope, checkIn: NewCheckIn, code: string | null): Promise<boolean> {
    const offer = { ministryId: ministry.id, codes: [code], drawn: false };
    return (await this.insertCheckIn().execute({ ...checkIn, ...offer })).length > 0;
  }

  /** Gives a code that neither another check-in of the event nor any kiosk holds. */
  async addWithNewCode({ ministry }: Scope, checkIn: NewCheckIn): Promise<string> {
    for (let draw = 0; draw < mostDraws; draw++) {
      const offer = { ministryId: ministry.id, codes: drawCodes(), drawn: true };
      const [added] = await this.insertCheckIn().execute({ ...checkIn, ...offer });
      if (added?.claimCode) return added.claimCode;
    }
    throw new Refusal("conflict", "This event has run out of claim codes.");
  }

  async setKids(scope: Scope, id: string, personIds: string[]): Promise<void> {
    await this.db.orm
      .update(checkIns)
      .set({ personIds })
      .where(ownRow(scope, checkIns, id));
  }

  /** A kid who comes back keeps their one row. */
  async beginStay({ ministry }: Scope, stay: NewStay): Promise<void> {
    await this.upsertStay().execute({ ...stay, ministryId: ministry.id });
  }

  async changeStay(scope: Scope, { id }: Stay, changes: Partial<Stay>): Promise<void> {
    await this.db.orm
      .update(attendance)
      .set(changes)
      .where(ownRow(scope, attendance, id));
  }
}
