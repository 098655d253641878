import type { Input } from "@lambkin/contract";
import { fold, mayActFor } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRow } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { found, Refusal } from "../http/refusal";
import { keptKidId } from "./kept-kid";
import { moments } from "./moments.tables";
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
    found(await this.changeable(caller, id), "moment");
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
    if (moment) await this.db.orm.delete(moments).where(ownRow(caller, moments, id));
  }

  /** Someone else's sensitive moment looks exactly like a missing one. */
  private async changeable(caller: MemberCaller, id: string): Promise<{ authorId: string }[]> {
    const rows = await this.db.orm
      .select({ authorId: moments.authorId })
      .from(moments)
      .where(readableBy(caller, eq(moments.id, id)));
    if (rows.some(({ authorId }) => !mayActFor(caller.member, authorId)))
      throw new Refusal("forbidden", "Only its author or an admin can change a moment.");
    return rows;
  }
}
