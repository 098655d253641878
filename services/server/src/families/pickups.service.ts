import type { Input } from "@lambkin/contract";
import { Injectable } from "@nestjs/common";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { invalidField } from "../http/refusal";
import { Directory } from "./directory";
import { pickupAdults } from "./families.tables";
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
      return parent ? [kid.familyId, parent.familyId] : [kid.familyId];
    });
  }
}
