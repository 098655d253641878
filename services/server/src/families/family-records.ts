import type { Family, Person, PickupAdult } from "@lambkin/contract";
import { fullName, type GroupCandidate } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import { groupBy, mapValues, omit, pick } from "es-toolkit";
import { Database } from "../database/database";
import { Links } from "../database/links";
import { anyId, ownRow, ownRows, type Scope } from "../database/scope";
import { found, Refusal } from "../http/refusal";
import { members } from "../members/members.tables";
import { photos } from "../photos/photos.tables";
import { families, mergedPeople, people, personTags, pickupAdults } from "./families.tables";

export type PersonRow = typeof people.$inferSelect;

export const tagsOfPerson = new Links(personTags, personTags.personId, personTags.tagId);

const personColumns = {
  ...omit(getTableColumns(people), ["ministryId", "position", "portalMemberId", "archivedAt", "createdAt"]),
  archived: sql<boolean>`${people.archivedAt} is not null`,
  portal: sql<Person["portal"]>`case
    when ${members.id} is null then 'off' when ${members.joinedAt} is null then 'invited' else 'joined' end`,
  photoKey: photos.id,
  tagIds: tagsOfPerson.idsOf(people.id),
  pickups: sql<PickupAdult[]>`array(
    select json_build_object('id', id, 'kind', kind, 'name', name, 'note', note, 'parentId', parent_id)
    from ${pickupAdults} where kid_id = ${people.id} order by created_at)`,
};

/** Aliased to their keys, so that the driver's rows can skip Drizzle's mapping, which is slow for each cell. */
const aliasedPersonColumns = mapValues(personColumns, (column, key) => sql`${column}`.as(key));

const candidateFields = [
  "id",
  "familyId",
  "kind",
  "archived",
  "pickups",
  "grade",
  "gender",
  "school",
  "birthdate",
  "allergies",
  "specialNeeds",
  "tagIds",
] as const;
type CandidateRow = Pick<Person, (typeof candidateFields)[number]>;

@Injectable()
export class FamilyRecords {
  constructor(private readonly db: Database) {}

  /** Whole families, as staff see them, archived ones included. Without ids, every family of the ministry. */
  async load(scope: Scope, familyIds?: readonly string[]): Promise<Family[]> {
    if (familyIds?.length === 0) return [];
    const { orm } = this.db;
    const familiesQuery = orm
      .select({ ...getTableColumns(families), photoKey: photos.id })
      .from(families)
      .leftJoin(photos, eq(photos.familyId, families.id))
      .where(ownRows(scope, families, familyIds && anyId(families.id, familyIds)));
    const peopleQuery = orm
      .select(aliasedPersonColumns)
      .from(people)
      .leftJoin(members, eq(members.id, people.portalMemberId))
      .leftJoin(photos, eq(photos.personId, people.id))
      .where(ownRows(scope, people, familyIds && anyId(people.familyId, familyIds)))
      .orderBy(desc(people.kind), people.position);
    const [rows, peopleResult] = await Promise.all([familiesQuery, orm.execute<Person>(peopleQuery)]);
    const byFamily = groupBy(peopleResult.rows, (person) => person.familyId);
    return rows.map((row) => ({ ...row, archived: row.archivedAt !== null, people: byFamily[row.id] ?? [] }));
  }

  /** Every family's people, with only the fields that decide who is in a group. */
  async loadGroupCandidates(scope: Scope): Promise<{ people: GroupCandidate[] }[]> {
    const { orm } = this.db;
    const query = orm
      .select(pick(aliasedPersonColumns, candidateFields))
      .from(people)
      .where(ownRows(scope, people));
    const { rows } = await orm.execute<CandidateRow>(query);
    return Object.values(groupBy(rows, (person) => person.familyId)).map((people) => ({ people }));
  }

  /** The person that an id stands for now, which after a merge is the one who was kept. */
  async person(scope: Scope, id: string): Promise<PersonRow> {
    const keptId = (await this.keptIds(scope, [id])).get(id) ?? id;
    return found(
      await this.db.orm
        .select()
        .from(people)
        .where(ownRow(scope, people, keptId)),
      "person",
    );
  }

  /** For archive and delete: a late request to remove a duplicate must not remove the person it was merged into. */
  async getUnmergedPerson(scope: Scope, id: string): Promise<PersonRow> {
    const person = await this.person(scope, id);
    if (person.id === id) return person;
    throw new Refusal(
      "conflict",
      `That record was merged into ${fullName(person)} in the meantime, so nothing was changed.`,
    );
  }

  /** For those of the ids that were merged away, who was kept. */
  async keptIds(scope: Scope, ids: readonly string[]): Promise<Map<string, string>> {
    const merges = await this.db.orm
      .select()
      .from(mergedPeople)
      .where(ownRows(scope, mergedPeople, anyId(mergedPeople.oldId, ids)));
    return new Map(merges.map(({ oldId, keptId }) => [oldId, keptId]));
  }
}
