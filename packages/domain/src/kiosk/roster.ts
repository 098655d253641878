import { partition, uniq, uniqBy } from "es-toolkit";
import { fold, mayKnowOf, type PersonKind } from "../people";
import type { KidToPlace } from "./room-choice";
import { tagFactsOf, type TagFacts } from "./tags";

export const phoneEndLength = 4;

/** All that a kiosk may hold about a kid: what search, room choice and tags need. */
export interface RosterKid extends TagFacts, KidToPlace {
  id: string;
  /** The last four digits of each parent who may know of this kid. */
  phoneEnds: string[];
  tagIds: string[];
}

export interface RosterFamily {
  id: string;
  surnames: string[];
  kids: RosterKid[];
}

type PersonOnRecord = Parameters<typeof tagFactsOf>[0] &
  Pick<RosterKid, "id" | "birthdate" | "grade" | "tagIds"> & {
    kind: PersonKind;
    phone: string | null;
    archived: boolean;
  };

export function phoneEndsOf(phones: readonly (string | null)[]): string[] {
  const ends = phones.map((phone) => phone?.replace(/\D/g, "").slice(-phoneEndLength) ?? "");
  return uniq(ends.filter((end) => end.length === phoneEndLength));
}

export function rosterFamilyOf(family: { id: string; people: readonly PersonOnRecord[] }): RosterFamily {
  const [kids, parents] = partition(
    family.people.filter((person) => !person.archived),
    (person) => person.kind === "kid",
  );
  const parentsOf = (kid: PersonOnRecord): PersonOnRecord[] => parents.filter(({ id }) => mayKnowOf(id, kid));
  return {
    id: family.id,
    surnames: uniqBy(
      [...kids.flatMap(parentsOf), ...kids].map((person) => person.last),
      fold,
    ),
    kids: kids.map((kid) => ({
      ...tagFactsOf(kid),
      ...{ id: kid.id, birthdate: kid.birthdate, grade: kid.grade, tagIds: kid.tagIds },
      phoneEnds: phoneEndsOf(parentsOf(kid).map((parent) => parent.phone)),
    })),
  };
}

/** The families with only the kids who pass a test, and without those that this leaves empty. */
export function narrowedTo(
  families: readonly RosterFamily[],
  test: (kid: RosterKid) => boolean,
): RosterFamily[] {
  return families
    .filter((family) => family.kids.some(test))
    .map((family) => ({ ...family, kids: family.kids.filter(test) }));
}

export function findByPhone(families: readonly RosterFamily[], digits: string): RosterFamily[] {
  return narrowedTo(families, (kid) => kid.phoneEnds.includes(digits));
}

/** With no filter every kid is offered, and otherwise those with at least one of its tags. */
export function isOffered(
  kid: Pick<RosterKid, "tagIds">,
  { kioskTagIds }: { kioskTagIds: string[] },
): boolean {
  return kioskTagIds.length === 0 || kioskTagIds.some((tagId) => kid.tagIds.includes(tagId));
}
