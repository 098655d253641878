import { tooManyPeople, type Family, type Input } from "@lambkin/contract";
import { bothNotes, limits } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";
import { Database } from "../../database/database";
import { ownRow, ownRows, type Scope } from "../../database/scope";
import { Directory } from "../../families/directory";
import { families, people } from "../../families/families.tables";
import { FamilyRecords } from "../../families/family-records";
import { PickupsService } from "../../families/pickups.service";
import { found, Refusal } from "../../http/refusal";
import { photos } from "../../photos/photos.tables";
import { familyBlanks } from "../imports/blanks";

@Injectable()
export class MovesService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly pickups: PickupsService,
  ) {}

  move(scope: Scope, { id, familyId, isNew }: Input<"movePerson">): Promise<void> {
    return this.directory.edit(scope, async () => {
      const { orm } = this.db;
      const person = await this.records.person(scope, id);
      if (person.familyId === familyId) return [];
      if (isNew) await orm.insert(families).values({ id: familyId, ministryId: scope.ministry.id });
      await orm
        .update(people)
        .set({ familyId })
        .where(ownRow(scope, people, person.id));
      await this.settle(scope, person.familyId, familyId);
      return [person.familyId, familyId];
    });
  }

  async moveEveryone(scope: Scope, fromId: string, toId: string): Promise<void> {
    await this.db.orm
      .update(people)
      .set({ familyId: toId })
      .where(ownRows(scope, people, eq(people.familyId, fromId)));
  }

  /**
   * Puts two families right after people went from one to the other. One that is left empty goes,
   * and fills the other's blanks. Call it inside `Directory.edit`.
   */
  async settle(scope: Scope, fromId: string, toId: string): Promise<void> {
    const { orm } = this.db;
    const loadFamily = async (id: string): Promise<Family> =>
      found(await this.records.load(scope, [id]), "family");
    const [from, to] = await Promise.all([loadFamily(fromId), loadFamily(toId)]);
    const joined = ownRow(scope, families, toId);
    if (to.people.length > limits.peopleInFamily) throw new Refusal("invalid", tooManyPeople);
    if (to.people.some(({ archived }) => !archived))
      await orm.update(families).set({ archivedAt: null }).where(joined);
    await this.pickups.linkBarsByName(scope, toId);
    if (from.people.length > 0) return;

    await orm
      .update(families)
      .set({
        ...familyBlanks(to, from),
        // What a guest typed may be about a kid's care, so it stays until an admin has read it.
        needsReview: to.needsReview || (from.needsReview && from.reviewNote !== null),
        reviewNote: bothNotes(to.reviewNote, from.reviewNote),
      })
      .where(joined);
    if (from.photoKey && !to.photoKey) {
      await orm
        .update(photos)
        .set({ familyId: toId })
        .where(ownRow(scope, photos, from.photoKey));
    }
    await orm.delete(families).where(ownRow(scope, families, fromId));
  }
}
