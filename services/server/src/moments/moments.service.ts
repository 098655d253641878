import type { Input } from "@lambkin/contract";
import { fold, mayActFor } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow, ownRows } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { found, Refusal } from "../http/refusal";
import { keptKidId } from "./kept-kid";
import { moments, momentWithdrawals as withdrawals } from "./moments.tables";
import { readableBy } from "./readable-by";

@Injectable()
export class MomentsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  async add(caller: MemberCaller, moment: Input<"addMoment">): Promise<void> {
    await this.db.orm.insert(moments).values({
      ...moment,
      ministryId: caller.ministry.id,
      kidId: await keptKidId(this.records, caller, moment.kidId),
      authorId: caller.member.id,
      searchText: fold(moment.body),
    });
  }

  async update(caller: MemberCaller, changes: Input<"updateMoment">): Promise<void> {
    const { id, kidId, body } = changes;
    const moment = found(await this.changeable(caller, id), "moment");
    if (changes.sensitive && !moment.sensitive) await this.recordWithdrawal(caller);
    await this.db.orm
      .update(moments)
      .set({
        ...changes,
        kidId: kidId && (await keptKidId(this.records, caller, kidId)),
        searchText: body && fold(body),
      })
      .where(ownRow(caller, moments, id));
  }

  async delete(caller: MemberCaller, id: string): Promise<void> {
    const [moment] = await this.changeable(caller, id);
    if (!moment) return;
    await this.recordWithdrawal(caller);
    await this.db.orm.delete(moments).where(ownRow(caller, moments, id));
  }

  async countWithdrawn(caller: MemberCaller): Promise<number> {
    const [row] = await this.db.orm.select().from(withdrawals).where(ownRows(caller, withdrawals));
    return row?.count ?? 0;
  }

  private async recordWithdrawal({ ministry }: MemberCaller): Promise<void> {
    await this.db.orm
      .insert(withdrawals)
      .values({ ministryId: ministry.id, count: 1 })
      .onConflictDoUpdate({ target: withdrawals.ministryId, set: { count: sql`${withdrawals.count} + 1` } });
  }

  /** Someone else's sensitive moment looks exactly like a missing one. */
  private async changeable(caller: MemberCaller, id: string): Promise<{ sensitive: boolean }[]> {
    const rows = await this.db.orm
      .select({ authorId: moments.authorId, sensitive: moments.sensitive })
      .from(moments)
      .where(readableBy(caller, eq(moments.id, id)));
    if (rows.some(({ authorId }) => !mayActFor(caller.member, authorId)))
      throw new Refusal("forbidden", "Only its author or an admin can change a moment.");
    return rows;
  }
}
