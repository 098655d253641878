import { mayKnowOf, type PersonKind, type PickupKind } from "../people";
import type { LocalDate } from "../time";
import { createProfilePredicate, isAttendanceRule, type GroupRule, type KidProfile } from "./rules";

export const groupKinds = ["smart", "managed"] as const;
export type GroupKind = (typeof groupKinds)[number];

export const groupAudiences = ["kids", "parents"] as const;
export type GroupAudience = (typeof groupAudiences)[number];

export const audienceKinds: Record<GroupAudience, PersonKind> = { kids: "kid", parents: "parent" };

export interface GroupDefinition {
  kind: GroupKind;
  audience: GroupAudience;
  rules: readonly GroupRule[];
  /** Those added to a managed group by hand. */
  pickedIds: readonly string[];
  /** The kids who meet all of a smart group's attendance rules. Null until the server has said. */
  attendanceMatches: readonly string[] | null;
}

export interface GroupCandidate extends KidProfile {
  id: string;
  kind: PersonKind;
  archived: boolean;
  pickups: readonly { kind: PickupKind; parentId: string | null }[];
}

/** The members are on the side that the audience names. The other side is their parents, or their kids. */
export interface GroupPeople {
  kidIds: string[];
  parentIds: string[];
}

/** A kid's parents or a parent's kids, without the archived and without a pair that is barred. */
export function counterpartsOf<Person extends GroupCandidate>(
  person: Person,
  household: readonly Person[],
): Person[] {
  return household.filter(
    (other) =>
      !other.archived &&
      other.kind !== person.kind &&
      (person.kind === "kid" ? mayKnowOf(other.id, person) : mayKnowOf(person.id, other)),
  );
}

function chooserOf(group: GroupDefinition, today: LocalDate): (person: GroupCandidate) => boolean {
  if (group.kind === "managed") {
    const picked = new Set(group.pickedIds);
    return (person) => picked.has(person.id);
  }
  const matches = new Set(group.attendanceMatches);
  const isAttendanceMatch = ({ id }: GroupCandidate): boolean => matches.has(id);
  const predicates = group.rules.map((rule) =>
    isAttendanceRule(rule) ? isAttendanceMatch : createProfilePredicate(rule, today),
  );
  return (person) => person.kind === "kid" && predicates.every((predicate) => predicate(person));
}

/** Who is in a group today. Devices and the server both work it out with this, and neither stores it. */
export function peopleInGroup(
  group: GroupDefinition,
  families: readonly { people: readonly GroupCandidate[] }[],
  today: LocalDate,
): GroupPeople {
  const isChosen = chooserOf(group, today);
  const ids = { kid: new Set<string>(), parent: new Set<string>() };
  for (const { people } of families) {
    for (const person of people) {
      if (person.archived || !isChosen(person)) continue;
      for (const { id, kind } of [person, ...counterpartsOf(person, people)]) ids[kind].add(id);
    }
  }
  return { kidIds: [...ids.kid], parentIds: [...ids.parent] };
}
