import { familiesFoundBy } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";

/** What one and the same kid must have. */
export interface KidFilter {
  allergies: boolean;
  specialNeeds: boolean;
  grade: number | null;
  tagId: string | null;
}

export const anyKid: KidFilter = { allergies: false, specialNeeds: false, grade: null, tagId: null };

export interface FamilyFilter extends KidFilter {
  show?: "review" | "archived";
}

const narrowsKids = ({ allergies, specialNeeds, grade, tagId }: KidFilter): boolean =>
  allergies || specialNeeds || grade !== null || tagId !== null;

export const isNarrowed = (filter: FamilyFilter): boolean => filter.show !== undefined || narrowsKids(filter);

/** False for an archived family, and for one whose people were each archived separately. */
export const hasActivePeople = (family: Family): boolean => family.people.some((person) => !person.archived);

export const awaitsReview = (family: Family): boolean => family.needsReview && hasActivePeople(family);

export function familiesMatching(
  families: readonly Family[],
  search: string,
  filter: FamilyFilter,
): Family[] {
  const { allergies, specialNeeds, grade, tagId, show } = filter;
  const archived = show === "archived";
  const fits = (person: Person): boolean =>
    person.archived === archived &&
    (!allergies || person.allergies !== null) &&
    (!specialNeeds || person.specialNeeds !== null) &&
    (grade === null || person.grade === grade) &&
    (tagId === null || person.tagIds.includes(tagId));

  return familiesFoundBy(search, families).filter(
    (family) => family.people.some(fits) && (show !== "review" || family.needsReview),
  );
}
