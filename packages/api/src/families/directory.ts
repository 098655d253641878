import type { Family, Person } from "@lambkin/contract";
import {
  buildNameIndex,
  familyName,
  familySearchText,
  fold,
  fullName,
  getSearchRank,
  matchesTerms,
  searchTerms,
  sortByKey,
} from "@lambkin/domain";
import { memoize, once } from "es-toolkit";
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

const getFamilySortKey = derived((family: Family) => fold(`${familyName(family.people)}  ${family.id}`));
const getPersonSortKey = derived((person: Person) => fold(fullName(person)));

// Every edit builds a new directory, so each list is sorted only when a screen first reads it.
const buildDirectory = derived(({ items }: DirectoryCopy): Directory => {
  const people = items.flatMap((family) => family.people);
  const sortPeople = (kind: Person["kind"]): Person[] =>
    sortByKey(
      people.filter((person) => person.kind === kind && !person.archived),
      getPersonSortKey,
    );
  const getFamilies = once(() => sortByKey(items, getFamilySortKey));
  const getPeople = memoize(sortPeople);
  return {
    familyById: new Map(items.map((family) => [family.id, family])),
    personById: new Map(people.map((person) => [person.id, person])),
    get families() {
      return getFamilies();
    },
    get kids() {
      return getPeople("kid");
    },
    get parents() {
      return getPeople("parent");
    },
  };
});

export function useDirectoryQuery(): Read<Directory> {
  return partOf(useRead(directoryRead, {}), buildDirectory);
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
