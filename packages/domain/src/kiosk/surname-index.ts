import { sortBy, uniq } from "es-toolkit";
import { fold } from "../people";
import type { RosterFamily } from "./roster";

const minQueryLength = 2;

/** Sorted by `key`, so an exact match precedes the longer names that start with it. */
export type SurnameIndex = readonly { key: string; family: RosterFamily }[];

function splitWords(name: string): string[] {
  return fold(name).split(/[\s.-]+/);
}

/** One key per word suffix: De la Cruz has "delacruz", "lacruz" and "cruz". */
function getSearchKeys(surname: string): string[] {
  const words = splitWords(surname);
  return words.map((_word, index) => words.slice(index).join(""));
}

export function buildSurnameIndex(families: readonly RosterFamily[]): SurnameIndex {
  const entries = families.flatMap((family) =>
    family.surnames.flatMap(getSearchKeys).map((key) => ({ key, family })),
  );
  return sortBy(entries, ["key"]);
}

/** Prefix search. Returns undefined while `query` has fewer than two letters. */
export function findBySurname(index: SurnameIndex, query: string): RosterFamily[] | undefined {
  const prefix = splitWords(query).join("");
  if (prefix.length < minQueryLength) return undefined;
  return uniq(index.filter(({ key }) => key.startsWith(prefix)).map(({ family }) => family));
}
