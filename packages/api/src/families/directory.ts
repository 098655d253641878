import type { Family, Person } from "@lambkin/contract";
import {
  alphabetical,
  buildNameIndex,
  familyName,
  familySearchText,
  fullName,
  getSearchRank,
  matchesTerms,
  searchTerms,
} from "@lambkin/domain";
import { defineRead, derived, partOf, useRead, type Read } from "../core";
import { loadDirectory, trackChangedFamilies, type DirectoryCopy } from "./directory-sync";
import { pendingFamilies } from "./pending-families";

const directoryRead = defineRead<"syncDirectory", DirectoryCopy>("syncDirectory", {
  load: (line, _input, copy) => loadDirectory(line, copy),
  pending: trackChangedFamilies(pendingFamilies),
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

const getSortName = derived((family: Family) => `${familyName(family.people)}  ${family.id}`);

const directoryOf = derived(({ items }: DirectoryCopy): Directory => {
  const people = items.flatMap((family) => family.people);
  const current = alphabetical(
    people.filter((person) => !person.archived),
    fullName,
  );
  return {
    families: alphabetical(items, getSortName),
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
const getNameIndex = derived((family: Family) => buildNameIndex(family.people));

/** The best matches first. Families of equal rank keep their order. */
export function familiesFoundBy(search: string, families: readonly Family[]): readonly Family[] {
  const terms = searchTerms(search);
  if (terms.length === 0) return families;
  return families
    .filter((family) => matchesTerms(searchTextOf(family), terms))
    .map((family) => ({ family, rank: getSearchRank(getNameIndex(family), terms) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ family }) => family);
}
