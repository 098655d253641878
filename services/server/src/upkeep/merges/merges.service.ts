import type { Input, Output } from "@lambkin/contract";
import { careFields, fullName, limits, mergedDetails, type MergeChoice } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import type { MemberCaller } from "../../auth/caller";
import { Database } from "../../database/database";
import { anyId, ownRow, ownRows } from "../../database/scope";
import { Directory } from "../../families/directory";
import { mergedPeople, people, pickupAdults } from "../../families/families.tables";
import { FamilyRecords, type PersonRow } from "../../families/family-records";
import { PeopleService } from "../../families/people.service";
import { PortalLinks } from "../../families/portal-links";
import { Refusal } from "../../http/refusal";
import { photos } from "../../photos/photos.tables";
import { distinctPairs } from "./merges.tables";
import { MovesService } from "./moves.service";
import { carryOver } from "./person-references";

@Injectable()
export class MergesService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly people: PeopleService,
    private readonly portalLinks: PortalLinks,
    private readonly moves: MovesService,
  ) {}

  async listDistinct(caller: MemberCaller): Promise<Output<"listDistinctPairs">> {
    const { personId: id, otherId } = distinctPairs;
    return {
      items: await this.db.orm
        .select({ id, otherId })
        .from(distinctPairs)
        .where(ownRows(caller, distinctPairs)),
    };
  }

  async markDistinct(caller: MemberCaller, { id, otherId }: Input<"markDistinct">): Promise<void> {
    const [one, other] = [await this.records.person(caller, id), await this.records.person(caller, otherId)];
    await this.db.orm
      .insert(distinctPairs)
      .values({ ministryId: caller.ministry.id, personId: one.id, otherId: other.id })
      .onConflictDoNothing();
  }

  merge(caller: MemberCaller, { id, otherId, take, joinFamilies }: Input<"mergePeople">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const { orm } = this.db;
      const [kept, other] = [
        await this.records.person(caller, id),
        await this.records.person(caller, otherId),
      ];
      // Merged already, by another admin or by a try whose answer was lost.
      if (kept.id === other.id) return [];
      if (kept.kind !== other.kind) throw new Refusal("invalid", "A kid and a parent can't be merged.");

      // A check-in under way finishes first, and is then carried over with the rest.
      const both = [kept.id, other.id];
      await orm
        .select({ id: people.id })
        .from(people)
        .where(ownRows(caller, people, anyId(people.id, both)))
        .orderBy(people.id)
        .for("update");
      const pickups = await orm
        .select({ kind: pickupAdults.kind, parentId: pickupAdults.parentId, familyId: people.familyId })
        .from(pickupAdults)
        .innerJoin(people, eq(people.id, pickupAdults.kidId))
        .where(ownRows(caller, pickupAdults, anyId(pickupAdults.parentId, both)));
      const barredIds = pickups.filter(({ kind }) => kind === "barred").map(({ parentId }) => parentId);

      if (take.includes("photo")) await this.preferOthersPhoto(caller, kept, other);
      await carryOver(orm, caller, other.id, kept.id);
      await this.becomeOne(caller, [kept, other], take, barredIds);
      if (joinFamilies) await this.moves.moveEveryone(caller, other.familyId, kept.familyId);
      await this.moves.settle(caller, other.familyId, kept.familyId);
      return [kept.familyId, other.familyId, ...pickups.map(({ familyId }) => familyId)];
    });
  }

  private async preferOthersPhoto(caller: MemberCaller, kept: PersonRow, other: PersonRow): Promise<void> {
    const { orm } = this.db;
    const hasOne = await orm.$count(photos, ownRows(caller, photos, eq(photos.personId, other.id)));
    if (hasOne) await orm.delete(photos).where(ownRows(caller, photos, eq(photos.personId, kept.id)));
  }

  private async becomeOne(
    caller: MemberCaller,
    [kept, other]: [PersonRow, PersonRow],
    take: readonly MergeChoice[],
    barredIds: readonly (string | null)[],
  ): Promise<void> {
    const { orm } = this.db;
    const details = mergedDetails(kept, other, take);
    for (const field of careFields) {
      if ((details[field]?.length ?? 0) > limits.note) {
        throw new Refusal("invalid", "Their care notes are too long to keep both. Shorten one, then merge.");
      }
      await this.people.changeCareNote(caller, kept, field, { from: kept[field], to: details[field] });
    }

    // The portal follows the email that is kept, unless the other record brings a bar along.
    const onPortal = [kept, other].find(
      (it) => it.portalMemberId && it.email === details.email && barredIds.every((id) => id === it.id),
    );
    await this.portalLinks.end(
      caller,
      [kept, other].filter((it) => it !== onPortal),
    );

    await orm.delete(people).where(ownRow(caller, people, other.id));
    await orm
      .insert(mergedPeople)
      .values({ ministryId: caller.ministry.id, oldId: other.id, oldName: fullName(other), keptId: kept.id });
    await orm
      .update(people)
      .set({
        ...details,
        portalMemberId: onPortal?.portalMemberId ?? null,
        archivedAt: other.archivedAt && kept.archivedAt,
      })
      .where(ownRow(caller, people, kept.id));
  }
}
