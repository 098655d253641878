import { tooManyPeople, type CareChange, type Input } from "@lambkin/contract";
import {
  careFieldNames,
  careFields,
  clashesWith,
  limits,
  type CareEdit,
  type CareField,
} from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { desc, eq } from "drizzle-orm";
import { uniq } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { Database } from "../database/database";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { Refusal } from "../http/refusal";
import { tags } from "../setup/setup.tables";
import { Directory } from "./directory";
import { careChanges, families, people, personTags } from "./families.tables";
import { FamilyRecords, tagsOfPerson, type PersonRow } from "./family-records";
import { PickupsService } from "./pickups.service";
import { PortalLinks } from "./portal-links";

/** Who is changing a record: a member, or without one a guest at a kiosk. */
export interface Editor extends Scope {
  member?: { id: string };
}

@Injectable()
export class PeopleService {
  constructor(
    private readonly db: Database,
    private readonly directory: Directory,
    private readonly records: FamilyRecords,
    private readonly pickups: PickupsService,
    private readonly portalLinks: PortalLinks,
  ) {}

  add(caller: MemberCaller, person: Input<"addPerson">): Promise<void> {
    return this.directory.edit(caller, async () => {
      const size = await this.db.orm.$count(
        people,
        ownRows(caller, people, eq(people.familyId, person.familyId)),
      );
      if (size >= limits.peopleInFamily) throw new Refusal("invalid", tooManyPeople);
      await this.insert(caller, [person]);
      // Everyone in an archived family is archived, so somebody new brings it back.
      await this.db.orm
        .update(families)
        .set({ archivedAt: null })
        .where(ownRow(caller, families, person.familyId));
      await this.pickups.linkBarsByName(caller, person.familyId);
      return [person.familyId];
    });
  }

  /** New people with their tags and the start of their care history. Call it inside `Directory.edit`. */
  async insert(editor: Editor, added: readonly Input<"addPerson">[]): Promise<void> {
    const ministryId = editor.ministry.id;
    await this.db.insertAll(
      people,
      added.map((person) => ({ ...person, ministryId })),
    );
    const tagLinks = added.flatMap(({ id, tagIds = [] }) =>
      tagIds.map((tagId) => ({ ministryId, personId: id, tagId })),
    );
    const tagIds = await this.filterExistingTagIds(editor, uniq(tagLinks.map((link) => link.tagId)));
    await this.db.insertAll(
      personTags,
      tagLinks.filter((link) => tagIds.includes(link.tagId)),
    );
    const notes = added.flatMap((it) =>
      careFields.map((field) => ({ personId: it.id, field, after: it[field] })),
    );
    await this.db.insertAll(
      careChanges,
      notes
        .filter((note) => note.after)
        .map((note) => ({ ...note, ministryId, memberId: editor.member?.id })),
    );
  }

  update(caller: MemberCaller, input: Input<"updatePerson">): Promise<void> {
    const { id, tagIds, allergies, specialNeeds, ...fields } = input;
    return this.directory.edit(caller, async () => {
      const person = await this.records.person(caller, id);
      if (fields.email !== undefined && fields.email !== person.email)
        await this.portalLinks.end(caller, [person]);
      if (allergies) await this.changeCareNote(caller, person, "allergies", allergies);
      if (specialNeeds) await this.changeCareNote(caller, person, "specialNeeds", specialNeeds);
      if (tagIds)
        await tagsOfPerson.set(
          this.db.orm,
          caller,
          person.id,
          await this.filterExistingTagIds(caller, tagIds),
        );
      await this.db.orm
        .update(people)
        .set({ ...fields, id: person.id })
        .where(ownRow(caller, people, person.id));
      if (fields.first ?? fields.last) await this.pickups.linkBarsByName(caller, person.familyId);
      return [person.familyId];
    });
  }

  /** Newest first. */
  careHistory(caller: MemberCaller, id: string): Promise<CareChange[]> {
    return this.db.orm
      .select()
      .from(careChanges)
      .where(ownRows(caller, careChanges, eq(careChanges.personId, id)))
      .orderBy(desc(careChanges.changedAt), careChanges.field);
  }

  /** The only way a care note changes. Call it inside `Directory.edit`. */
  async changeCareNote(
    editor: Editor,
    person: PersonRow,
    field: CareField,
    { from, to }: CareEdit,
  ): Promise<void> {
    const { id: personId, ministryId, first, [field]: before } = person;
    if (before === to) return;
    if (clashesWith(before, { from, to })) {
      const note = `${first}'s ${careFieldNames[field].toLowerCase()}`;
      throw new Refusal(
        "care_conflict",
        `Someone else changed ${note} in the meantime. Choose what to keep.`,
      );
    }
    const { orm } = this.db;
    await orm
      .update(people)
      .set({ [field]: to })
      .where(ownRow(editor, people, personId));
    await orm
      .insert(careChanges)
      .values({ ministryId, personId, field, before, after: to, memberId: editor.member?.id });
  }

  /** A tag deleted while a write was queued must not block the care notes in that write. */
  private async filterExistingTagIds(scope: Scope, tagIds: readonly string[]): Promise<string[]> {
    if (tagIds.length === 0) return [];
    const rows = await this.db.orm
      .select({ id: tags.id })
      .from(tags)
      .where(ownRows(scope, tags, anyId(tags.id, tagIds)));
    return rows.map((row) => row.id);
  }
}
