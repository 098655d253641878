import { Injectable } from "@nestjs/common";
import { eq, inArray, type SQL, type SQLWrapper } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { ownRows, type Scope } from "../database/scope";
import { mergedPeople, people, pickupAdults } from "../families/families.tables";
import { found } from "../http/refusal";

export function barsOn(scope: Scope, parentId: string | SQLWrapper): SQL {
  return ownRows(scope, pickupAdults, eq(pickupAdults.kind, "barred"), eq(pickupAdults.parentId, parentId));
}

/** From an account to the parent's record that its portal follows. */
@Injectable()
export class PortalParents {
  constructor(private readonly db: Database) {}

  async idOf(caller: MemberCaller): Promise<string> {
    const linked = ownRows(caller, people, eq(people.portalMemberId, caller.member.id));
    return found(await this.db.orm.select({ id: people.id }).from(people).where(linked), "parent").id;
  }

  /** The kids that a parent may not know of, also by the ids that they had before a merge. */
  async hiddenKidIds(scope: Scope, parentId: string): Promise<string[]> {
    const { orm } = this.db;
    const barredFrom = orm
      .select({ id: pickupAdults.kidId })
      .from(pickupAdults)
      .where(barsOn(scope, parentId));
    const kids = await orm
      .select({ id: mergedPeople.oldId })
      .from(mergedPeople)
      .where(ownRows(scope, mergedPeople, inArray(mergedPeople.keptId, barredFrom)))
      .unionAll(barredFrom);
    return kids.map((kid) => kid.id);
  }
}
