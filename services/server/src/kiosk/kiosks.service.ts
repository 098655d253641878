import { randomInt } from "node:crypto";
import type { Input, Output, PairedKiosk } from "@lambkin/contract";
import { allClaimCodes, limits } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { difference, range } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { newToken } from "../auth/secrets";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { found, Refusal } from "../http/refusal";
import { kioskCodes, kiosks } from "./kiosk.tables";

const codesPerKiosk = 200;

@Injectable()
export class KiosksService {
  constructor(private readonly db: Database) {}

  add(caller: MemberCaller, { name, replacesId }: Input<"addKiosk">): Promise<Output<"addKiosk">> {
    const ministryId = caller.ministry.id;
    return this.db.transaction(async () => {
      const { orm } = this.db;
      await this.db.lock(`kiosks ${ministryId}`);
      if (replacesId) await this.remove(caller, replacesId);
      if ((await orm.$count(kiosks, ownRows(caller, kiosks))) >= limits.kiosks) {
        throw new Refusal(
          "conflict",
          `A ministry can have ${limits.kiosks} kiosks. Revoke one in Settings first.`,
        );
      }
      const { token, tokenHash } = newToken("kiosk");
      const { id } = found(
        await orm.insert(kiosks).values({ ministryId, name, tokenHash }).returning(),
        "kiosk",
      );
      await this.reserveCodes(caller, id);
      return { id, token };
    });
  }

  list(caller: MemberCaller): Promise<PairedKiosk[]> {
    return this.db.orm.select().from(kiosks).where(ownRows(caller, kiosks)).orderBy(kiosks.createdAt);
  }

  /** Ends its token and frees its codes. */
  async remove(caller: Scope, id: string): Promise<void> {
    await this.db.orm.delete(kiosks).where(ownRow(caller, kiosks, id));
  }

  private async reserveCodes(caller: Scope, kioskId: string): Promise<void> {
    const { orm } = this.db;
    const reservedRows = await orm
      .select({ code: kioskCodes.code })
      .from(kioskCodes)
      .where(ownRows(caller, kioskCodes));
    const freeCodes = difference(
      allClaimCodes(),
      reservedRows.map(({ code }) => code),
    );
    const codes = range(codesPerKiosk).flatMap(() => freeCodes.splice(randomInt(freeCodes.length), 1));
    await this.db.insertAll(
      kioskCodes,
      codes.map((code) => ({ ministryId: caller.ministry.id, kioskId, code })),
    );
  }
}
