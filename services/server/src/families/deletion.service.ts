import type { Input, Output } from "@lambkin/contract";
import { fullName, stillCheckedIn } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { arrayOverlaps, eq, gt, not, sql } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { attendance, checkIns } from "../attendance/attendance.tables";
import { now } from "../database/columns";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { events } from "../events/events.tables";
import { checklistTicks } from "../groups/groups.tables";
import { found, Refusal } from "../http/refusal";
import { moments } from "../moments/moments.tables";
import { subtractRecipients } from "../portal/announcement-counts";
import { portalMessages } from "../portal/portal.tables";
import { buildPersonFilter } from "../texting/person-filter";
import { texts } from "../texting/texting.tables";
import { Directory } from "./directory";
import { families, people, pickupAdults } from "./families.tables";
import { FamilyRecords, type PersonRow } from "./family-records";
import { PortalLinks } from "./portal-links";

/** All that is about a person or a family, photos included, follows them by cascade. This does the rest. */
@Injectable()
export class DeletionService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly portalLinks: PortalLinks,
  ) {}

  async preview(
    scope: Scope,
    { familyId, personId }: Input<"previewDeletion">,
  ): Promise<Output<"previewDeletion">> {
    const ids = personId ? [personId] : (await this.peopleOf(scope, familyId)).map((person) => person.id);
    const count = (table: PgTable & { ministryId: AnyPgColumn }, about: AnyPgColumn): PromiseLike<number> =>
      this.db.orm.$count(table, ownRows(scope, table, anyId(about, ids)));
    const textCount = await this.db.orm.$count(texts, buildPersonFilter(this.db.orm, scope, ids));
    return {
      checkedInIds: await this.checkedIn(scope, ids),
      attendance: await count(attendance, attendance.personId),
      moments: await count(moments, moments.kidId),
      ticks: await count(checklistTicks, checklistTicks.personId),
      messages: textCount + (await count(portalMessages, portalMessages.parentId)),
    };
  }

  family(scope: Scope, { id, peopleCount }: Input<"deleteFamily">): Promise<void> {
    return this.directory.edit(scope, async () => {
      const familyPeople = await this.peopleOf(scope, id);
      if (peopleCount !== undefined && familyPeople.length > peopleCount)
        throw new Refusal("conflict", "Someone joined this family in the meantime, so it wasn't deleted.");
      const touched = await this.remove(scope, familyPeople);
      found(
        await this.db.orm
          .delete(families)
          .where(ownRow(scope, families, id))
          .returning(),
        "family",
      );
      return [id, ...touched];
    });
  }

  /** A family goes with its last person. */
  person(scope: Scope, id: string): Promise<void> {
    return this.directory.edit(scope, async () => {
      const person = await this.records.getUnmergedPerson(scope, id);
      const touched = await this.remove(scope, [person]);
      if ((await this.peopleOf(scope, person.familyId)).length === 0)
        await this.family(scope, { id: person.familyId });
      return [person.familyId, ...touched];
    });
  }

  /** Gives the families whose pickup lists named these people. */
  private async remove(scope: Scope, leaving: PersonRow[]): Promise<string[]> {
    if (leaving.length === 0) return [];
    const { orm } = this.db;
    const ids = leaving.map((person) => person.id);
    const theirRows = ownRows(scope, people, anyId(people.id, ids));
    // A check-in under way finishes first, and is then seen below.
    await orm.select({ id: people.id }).from(people).where(theirRows).for("update");
    const present = await this.checkedIn(scope, ids);
    if (present.length > 0)
      throw new Refusal("in_use", stillCheckedIn(leaving.filter(({ id }) => present.includes(id))));

    await this.portalLinks.end(scope, leaving);
    const touched = await this.unlinkPickups(scope, leaving);
    await orm
      .update(checkIns)
      .set({
        personIds: sql`array(select unnest(${checkIns.personIds}) except select unnest(${sql.param(ids)}::uuid[]))`,
      })
      .where(ownRows(scope, checkIns, arrayOverlaps(checkIns.personIds, ids)));
    // The body of a text about a kid holds their name, and no foreign key reaches it.
    await orm.delete(texts).where(buildPersonFilter(orm, scope, ids));
    await subtractRecipients(orm, scope, ids, { keptCount: 0 });
    await orm.delete(people).where(theirRows);
    await this.portalLinks.forget(scope, leaving);
    return touched;
  }

  /** A bar outlives the parent's record, by name. Permission to collect does not. */
  private async unlinkPickups(scope: Scope, leaving: PersonRow[]): Promise<string[]> {
    const { orm } = this.db;
    const { id, kind, kidId, parentId } = pickupAdults;
    const naming = ownRows(
      scope,
      pickupAdults,
      anyId(
        parentId,
        leaving.map((person) => person.id),
      ),
    );
    const rows = await orm
      .select({ id, kind, parentId, familyId: people.familyId })
      .from(pickupAdults)
      .innerJoin(people, eq(people.id, kidId))
      .where(naming);
    for (const bar of rows.filter((row) => row.kind === "barred")) {
      const name = leaving.filter((person) => person.id === bar.parentId).map(fullName)[0];
      await orm
        .update(pickupAdults)
        .set({ parentId: null, name })
        .where(ownRow(scope, pickupAdults, bar.id));
    }
    await orm.delete(pickupAdults).where(naming);
    return rows.map((row) => row.familyId);
  }

  private async checkedIn(scope: Scope, ids: string[]): Promise<string[]> {
    const running = [gt(events.endsAt, now()), not(events.cancelled)];
    const rows = await this.db.orm
      .selectDistinct({ id: attendance.personId })
      .from(attendance)
      .innerJoin(events, eq(events.id, attendance.eventId))
      .where(
        ownRows(
          scope,
          attendance,
          anyId(attendance.personId, ids),
          eq(attendance.status, "checked_in"),
          ...running,
        ),
      );
    return rows.flatMap((row) => row.id ?? []);
  }

  private peopleOf(scope: Scope, familyId: string): Promise<PersonRow[]> {
    return this.db.orm
      .select()
      .from(people)
      .where(ownRows(scope, people, eq(people.familyId, familyId)));
  }
}
