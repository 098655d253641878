import { uniqBy } from "es-toolkit";
import { joinWithAnd } from "../words";
import { fold } from "./search";

export const personKinds = ["kid", "parent"] as const;
export type PersonKind = (typeof personKinds)[number];

export const genders = ["m", "f"] as const;
export type Gender = (typeof genders)[number];
export const genderNames: Record<Gender, string> = { m: "Boy", f: "Girl" };

export interface Named {
  first: string;
  last: string;
}

export function fullName({ first, last }: Named): string {
  return `${first} ${last}`;
}

/** "Alvarez", or "Chen and Walker": each surname once, in order. Archived people count only if all are archived. */
export function familyName(people: readonly { last: string; archived?: boolean }[]): string {
  const activePeople = people.filter((person) => !person.archived);
  const surnames = (activePeople.length > 0 ? activePeople : people).map((person) => person.last);
  return joinWithAnd(uniqBy(surnames, fold)) || "Unnamed";
}

/** A to Z, without regard to case or accents. */
export function alphabetical<T>(items: readonly T[], nameOf: (item: T) => string): T[] {
  return sortByKey(items, (item) => fold(nameOf(item)));
}

/** Calls `getKey` once for each item, not once for each comparison, since lists run to thousands. */
export function sortByKey<T>(items: readonly T[], getKey: (item: T) => string): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
