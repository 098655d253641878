import { careFields, type Instant } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { sql } from "drizzle-orm";
import { isEmptyObject, keyBy, pick, uniq } from "es-toolkit";
import type { MemberCaller } from "../../auth/caller";
import { now } from "../../database/columns";
import { Database } from "../../database/database";
import { anyId, ownRow, ownRows } from "../../database/scope";
import { families, people, personTags, pickupAdults } from "../../families/families.tables";
import type { PersonRow } from "../../families/family-records";
import { PeopleService } from "../../families/people.service";
import { PickupsService } from "../../families/pickups.service";
import { tags } from "../../setup/setup.tables";
import { familyBlanks, personBlanks } from "./blanks";
import { familyDetails, personDetails, type ListedPerson } from "./household";
import type { MatchedFamily } from "./matching";

/** What is to be written of one person: all of a new one, and the blanks of one who is here already. */
interface Entry {
  id: string;
  family: MatchedFamily;
  isNew: boolean;
  fields: Partial<ListedPerson>;
}

function entriesOf(family: MatchedFamily): Entry[] {
  return family.people
    .map(({ id, known, listed }) => ({
      id,
      family,
      isNew: !known,
      fields: known ? personBlanks(known, listed) : listed,
    }))
    .filter(({ fields }) => !isEmptyObject(fields));
}

function hasBars({ known, listed }: MatchedFamily): boolean {
  return [...(known?.people ?? []), ...listed.people].some(({ pickups }) =>
    pickups.some(({ kind }) => kind === "barred"),
  );
}

@Injectable()
export class ImportWriter {
  constructor(
    private readonly db: Database,
    private readonly people: PeopleService,
    private readonly pickups: PickupsService,
  ) {}

  /** Gives the ids of the families that changed. Call it inside `Directory.edit`. */
  async write(caller: MemberCaller, matched: readonly MatchedFamily[]): Promise<string[]> {
    const entries = matched.flatMap(entriesOf);
    // People take their family's own time stamp, so that restoring the family restores them.
    const at = now();
    await this.addFamilies(caller, matched, at);
    await this.addPeople(caller, matched, at);
    const filledFamilies = await this.fillFamilies(caller, matched);
    const filledPeople = await this.fillPeople(
      caller,
      entries.filter(({ isNew }) => !isNew),
    );
    await this.addTags(caller, entries);
    await this.addPickups(caller, entries);
    return [
      ...filledFamilies,
      ...filledPeople.map((it) => it.familyId),
      ...entries.map((it) => it.family.id),
    ];
  }

  private addFamilies(caller: MemberCaller, matched: readonly MatchedFamily[], at: Instant): Promise<void> {
    const added = matched
      .filter(({ known }) => !known)
      .map(({ id, listed }) => ({
        ...pick(listed, familyDetails),
        id,
        ministryId: caller.ministry.id,
        archivedAt: listed.people.every(({ archived }) => archived) ? at : null,
      }));
    return this.db.insertAll(families, added);
  }

  private addPeople(caller: MemberCaller, matched: readonly MatchedFamily[], at: Instant): Promise<void> {
    const added = matched.flatMap((family) =>
      family.people
        .filter(({ known }) => !known)
        .map(({ id, listed }) => ({
          ...listed,
          id,
          familyId: family.id,
          archivedAt: listed.archived ? at : null,
        })),
    );
    return this.people.insert(caller, added);
  }

  private async fillFamilies(caller: MemberCaller, matched: readonly MatchedFamily[]): Promise<string[]> {
    const filled = [];
    for (const { id, known, listed, people: everyone } of matched) {
      if (!known) continue;
      // Everyone in an archived family is archived, so somebody new brings it back.
      const returns = known.archived && everyone.some((it) => !it.known && !it.listed.archived);
      const changes = { ...familyBlanks(known, listed), ...(returns && { archivedAt: null }) };
      if (isEmptyObject(changes)) continue;
      await this.db.orm
        .update(families)
        .set(changes)
        .where(ownRow(caller, families, id));
      filled.push(id);
    }
    return filled;
  }

  private async fillPeople(caller: MemberCaller, entries: readonly Entry[]): Promise<PersonRow[]> {
    const byId = keyBy(entries, ({ id }) => id);
    const rows = await this.rowsOf(caller, Object.keys(byId));
    for (const row of rows) {
      const fields = byId[row.id]?.fields ?? {};
      const details = pick(fields, personDetails);
      if (!isEmptyObject(details))
        await this.db.orm
          .update(people)
          .set(details)
          .where(ownRow(caller, people, row.id));
      for (const field of careFields) {
        const to = fields[field];
        if (to) await this.people.changeCareNote(caller, row, field, { from: null, to });
      }
    }
    return rows;
  }

  private async addTags(caller: MemberCaller, entries: readonly Entry[]): Promise<void> {
    const ministryId = caller.ministry.id;
    const worn = entries.flatMap(({ id, fields }) => (fields.tags ?? []).map((name) => ({ id, name })));
    if (worn.length === 0) return;
    // Matched in SQL, since the database's idea of lower case is the one that keeps tag names unique.
    await this.db.orm.execute(sql`
      insert into ${tags} (ministry_id, name)
      select ${ministryId}, unnest(${sql.param(uniq(worn.map(({ name }) => name)))}::text[])
      on conflict do nothing`);
    await this.db.orm.execute(sql`
      insert into ${personTags} (ministry_id, person_id, tag_id)
      select ${tags.ministryId}, worn.id, ${tags.id}
      from json_to_recordset(${JSON.stringify(worn)}) as worn (id uuid, name text)
      join ${tags} on ${ownRows(caller, tags, sql`lower(${tags.name}) = lower(worn.name)`)}
      on conflict do nothing`);
  }

  private async addPickups(caller: MemberCaller, entries: readonly Entry[]): Promise<void> {
    const adults = entries
      .filter(({ fields }) => fields.kind !== "parent")
      .flatMap(({ id, fields }) =>
        (fields.pickups ?? []).map((adult) => ({
          ...adult,
          ministryId: caller.ministry.id,
          kidId: id,
        })),
      );
    await this.db.insertAll(pickupAdults, adults);
    for (const { id } of uniq(entries.map(({ family }) => family)).filter(hasBars)) {
      await this.pickups.linkBarsByName(caller, id);
    }
  }

  private async rowsOf(caller: MemberCaller, ids: readonly string[]): Promise<PersonRow[]> {
    if (ids.length === 0) return [];
    return this.db.orm
      .select()
      .from(people)
      .where(ownRows(caller, people, anyId(people.id, ids)));
  }
}
