import { importFieldNames as heading } from "@lambkin/contract";
import type { Gender, PickupKind } from "@lambkin/domain";
import { desc, eq, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import { careChanges, families, people, personTags, pickupAdults } from "../../families/families.tables";
import { checklistItems, checklistTicks, groupMembers, groups } from "../../groups/groups.tables";
import { connections, moments } from "../../moments/moments.tables";
import { photos } from "../../photos/photos.tables";
import { tags } from "../../setup/setup.tables";
import {
  asGrade,
  asPhone,
  listed,
  lookUp,
  memberNamed,
  personNamed,
  type ExportFile,
  type Worded,
} from "./export-file";

export const photoPath = sql`'photos/' || ${photos.id} || '.jpg'`;

const photoOf = (owner: AnyPgColumn, id: AnyPgColumn): SQL =>
  sql`(select ${photoPath} from ${photos} where ${owner} = ${id})`;

function pickupList(kind: PickupKind): Worded {
  const adult = sql`${pickupAdults.name} || coalesce(' (' || ${pickupAdults.note} || ')', '')`;
  return listed(adult, pickupAdults.kidId, people.id, eq(pickupAdults.kind, kind));
}

/** Under the import's own headings, so that it can be read back. */
const peopleFile: ExportFile = {
  name: "people",
  of: people,
  order: [
    sql`min(${people.last}) over (partition by ${people.familyId})`,
    people.familyId,
    desc(people.kind),
    people.position,
  ],
  columns: {
    [heading.first]: people.first,
    [heading.last]: people.last,
    [heading.role]: people.kind,
    [heading.birthdate]: sql`${people.birthdate}::text`,
    [heading.gender]: { value: people.gender, write: (gender: Gender) => gender.toUpperCase() },
    [heading.grade]: asGrade(people.grade),
    [heading.school]: people.school,
    [heading.allergies]: people.allergies,
    [heading.specialNeeds]: people.specialNeeds,
    Phone: asPhone(people.phone),
    Email: people.email,
    [heading.noTexts]: people.noTexts,
    [heading.tags]: listed(lookUp(tags.name, personTags.tagId), personTags.personId, people.id),
    [heading.mayCollect]: pickupList("allowed"),
    [heading.mustNotCollect]: pickupList("barred"),
    [heading.address]: lookUp(families.address, people.familyId),
    [heading.emergencyName]: lookUp(families.emergencyName, people.familyId),
    [heading.emergencyPhone]: asPhone(lookUp(families.emergencyPhone, people.familyId)),
    Archived: sql`${people.archivedAt} is not null`,
    "Guest sign-up note": lookUp(families.reviewNote, people.familyId),
    "On the portal": sql`${people.portalMemberId} is not null`,
    Photo: photoOf(photos.personId, people.id),
    "Family photo": photoOf(photos.familyId, people.familyId),
    [heading.householdId]: people.familyId,
    [heading.personId]: people.id,
  },
};

/** The people, and what is noted about them. */
export const peopleFiles: ExportFile[] = [
  peopleFile,
  {
    name: "care-note-history",
    of: careChanges,
    order: [careChanges.changedAt],
    columns: {
      Changed: careChanges.changedAt,
      Name: personNamed(careChanges.personId),
      Note: { value: careChanges.field, write: (field: keyof typeof heading) => heading[field] },
      Before: careChanges.before,
      After: careChanges.after,
      By: memberNamed(careChanges.memberId),
      "Person ID": careChanges.personId,
    },
  },
  {
    name: "moments",
    of: moments,
    order: [moments.happenedOn, moments.createdAt],
    columns: {
      Date: sql`${moments.happenedOn}::text`,
      Kid: personNamed(moments.kidId),
      Type: moments.type,
      Text: moments.body,
      By: memberNamed(moments.authorId),
      Sensitive: moments.sensitive,
      "Person ID": moments.kidId,
    },
  },
  {
    name: "connections",
    of: connections,
    order: [connections.createdAt],
    columns: {
      Kid: personNamed(connections.kidId),
      Staff: memberNamed(connections.memberId),
      Note: connections.note,
      Since: connections.createdAt,
      "Person ID": connections.kidId,
    },
  },
  {
    name: "groups",
    of: groups,
    order: [groups.name],
    columns: {
      Group: groups.name,
      Kind: groups.kind,
      Of: groups.audience,
      Rules: sql`nullif(${groups.rules}::text, '[]')`,
      Checklist: listed(sql`${checklistItems.title}`, checklistItems.groupId, groups.id),
    },
  },
  {
    name: "group-members",
    of: groupMembers,
    order: [groupMembers.groupId],
    columns: {
      Group: lookUp(groups.name, groupMembers.groupId),
      Name: personNamed(groupMembers.personId),
      "Person ID": groupMembers.personId,
    },
  },
  {
    name: "checklists",
    of: checklistTicks,
    order: [checklistTicks.itemId, checklistTicks.updatedAt],
    columns: {
      Group: lookUp(groups.name, lookUp(checklistItems.groupId, checklistTicks.itemId)),
      Item: lookUp(checklistItems.title, checklistTicks.itemId),
      Name: personNamed(checklistTicks.personId),
      Done: checklistTicks.done,
      By: memberNamed(checklistTicks.updatedBy),
      Changed: checklistTicks.updatedAt,
      "Person ID": checklistTicks.personId,
    },
  },
];
