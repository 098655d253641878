import type { ChecklistTick, Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import { eq, getTableColumns, lte } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { ownRow, ownRows, type Scope } from "../database/scope";
import { FamilyRecords } from "../families/family-records";
import { found } from "../http/refusal";
import { checklistItems, checklistTicks } from "./groups.tables";

@Injectable()
export class ChecklistsService {
  constructor(
    private readonly db: Database,
    private readonly records: FamilyRecords,
  ) {}

  async addItem(caller: Scope, item: Input<"addChecklistItem">): Promise<void> {
    await this.db.orm.insert(checklistItems).values({ ...item, ministryId: caller.ministry.id });
  }

  async renameItem(caller: Scope, { id, title }: Input<"renameChecklistItem">): Promise<void> {
    const thisItem = ownRow(caller, checklistItems, id);
    found(await this.db.orm.update(checklistItems).set({ title }).where(thisItem).returning(), "item");
  }

  async deleteItem(caller: Scope, id: string): Promise<void> {
    await this.db.orm.delete(checklistItems).where(ownRow(caller, checklistItems, id));
  }

  ticks(caller: Scope, groupId: string): Promise<ChecklistTick[]> {
    return this.db.orm
      .select(getTableColumns(checklistTicks))
      .from(checklistTicks)
      .innerJoin(checklistItems, eq(checklistItems.id, checklistTicks.itemId))
      .where(ownRows(caller, checklistItems, eq(checklistItems.groupId, groupId), checklistTicks.done));
  }

  async setTick(caller: MemberCaller, { itemId, personId, done, at }: Input<"setTick">): Promise<void> {
    const person = await this.records.person(caller, personId);
    // A device whose clock runs fast must not lock out later taps.
    const tick = { done, updatedBy: caller.member.id, updatedAt: at && at < now() ? at : now() };
    await this.db.orm
      .insert(checklistTicks)
      .values({ ...tick, ministryId: caller.ministry.id, itemId, personId: person.id })
      .onConflictDoUpdate({
        target: [checklistTicks.itemId, checklistTicks.personId],
        set: tick,
        setWhere: lte(checklistTicks.updatedAt, tick.updatedAt),
      });
  }
}
