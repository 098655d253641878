import type { Input } from "@lambkin/contract";
import { findBarredParent } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq, isNull } from "drizzle-orm";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { invalidField } from "../http/refusal";
import { Directory } from "./directory";
import { people, pickupAdults } from "./families.tables";
import { FamilyRecords } from "./family-records";
import { PortalLinks } from "./portal-links";

@Injectable()
export class PickupsService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly portalLinks: PortalLinks,
  ) {}

  add(caller: MemberCaller, adult: Input<"addPickupAdult">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const kid = await this.records.person(caller, adult.kidId);
      const parent = adult.parentId ? await this.records.person(caller, adult.parentId) : undefined;
      if (kid.kind !== "kid") throw invalidField("kidId", "Pickup lists are for kids.");
      if (parent?.kind === "kid") throw invalidField("parentId", "Choose an adult.");

      await this.db.orm
        .insert(pickupAdults)
        .values({ ...adult, ministryId: caller.ministry.id, kidId: kid.id, parentId: parent?.id });
      if (parent && adult.kind === "barred") await this.portalLinks.end(caller, [parent]);
      await this.linkBarsByName(caller, kid.familyId);
      return parent ? [kid.familyId, parent.familyId] : [kid.familyId];
    });
  }

  /** Lifting a bar leaves the parent's portal off until an admin turns it on. */
  remove(caller: MemberCaller, { id, kidId }: Input<"removePickupAdult">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const kid = await this.records.person(caller, kidId);
      await this.db.orm
        .delete(pickupAdults)
        .where(ownRows(caller, pickupAdults, eq(pickupAdults.id, id), eq(pickupAdults.kidId, kid.id)));
      return [kid.familyId];
    });
  }

  /** A bar typed as a name holds for a parent of that name too, whichever came first. Call it inside `Directory.edit`. */
  async linkBarsByName(scope: Scope, familyId: string): Promise<void> {
    const { orm } = this.db;
    const { kidId, kind, parentId } = pickupAdults;
    const household = await orm
      .select()
      .from(people)
      .where(ownRows(scope, people, eq(people.familyId, familyId)));
    const ids = household.map((person) => person.id);
    const bars = await orm
      .select()
      .from(pickupAdults)
      .where(ownRows(scope, pickupAdults, anyId(kidId, ids), eq(kind, "barred"), isNull(parentId)));
    for (const bar of bars) {
      const parent = findBarredParent(bar.name, household);
      if (!parent) continue;
      await orm
        .update(pickupAdults)
        .set({ parentId: parent.id })
        .where(ownRow(scope, pickupAdults, bar.id));
      await this.portalLinks.end(scope, [parent]);
    }
  }
}
