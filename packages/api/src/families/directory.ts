import type { Family, Person } from "@lambkin/contract";
import {
  alphabetical,
  familyName,
  familySearchText,
  fullName,
  matchesTerms,
  searchTerms,
} from "@lambkin/domain";
import { defineRead, derived, partOf, useRead, type Read } from "../core";
import { catchUp, type Copy } from "./catch-up";
import { pendingFamilies } from "./pending-families";

const directoryRead = defineRead<"syncDirectory", Copy<Family>>("syncDirectory", {
  load: (line, _input, copy) => catchUp((since) => line.call("syncDirectory", { since }), copy),
  pending: pendingFamilies,
  // A changed allergy must reach the room even while the socket is down.
  live: true,
});

/** Every family, held on the device, so that any screen can name, search or text anyone while offline. */
export interface Directory {
  /** A to Z, archived ones included. */
  families: Family[];
  familyById: ReadonlyMap<string, Family>;
  personById: ReadonlyMap<string, Person>;
  /** A to Z, without the archived. */
  kids: Person[];
  parents: Person[];
}

const directoryOf = derived(({ items }: Copy<Family>): Directory => {
  const people = items.flatMap((family) => family.people);
  const current = alphabetical(
    people.filter((person) => !person.archived),
    fullName,
  );
  return {
    families: alphabetical(items, (family) => `${familyName(family.people)}  ${family.id}`),
    familyById: new Map(items.map((family) => [family.id, family])),
    personById: new Map(people.map((person) => [person.id, person])),
    kids: current.filter((person) => person.kind === "kid"),
    parents: current.filter((person) => person.kind === "parent"),
  };
});

export function useDirectoryQuery(): Read<Directory> {
  return partOf(useRead(directoryRead, {}), directoryOf);
}

const searchTextOf = derived((family: Family) => familySearchText(family.people));

export function familiesFoundBy(search: string, families: readonly Family[]): readonly Family[] {
  const terms = searchTerms(search);
  return terms.length > 0 ? families.filter((family) => matchesTerms(searchTextOf(family), terms)) : families;
}
