import { fullName, type Named } from "./names";
import { formatPhone } from "./phones";
import { fold, searchTerms, type Searchable } from "./search";

/** A family's folded names. Every word is preceded by a space or a hyphen. */
export interface NameIndex {
  surnames: string;
  fullNames: string;
}

export function buildNameIndex(people: readonly Named[]): NameIndex {
  return {
    surnames: fold(people.map((person) => ` ${person.last}`).join("")),
    fullNames: fold(people.map((person) => ` ${fullName(person)}`).join("")),
  };
}

/** Lower is better: for "lee", the Lee family is 0, a kid named Lee is 1, and Ashlee or Lee School is 2. */
export function getSearchRank({ surnames, fullNames }: NameIndex, terms: readonly string[]): number {
  const hasAllPrefixes = (names: string): boolean =>
    terms.every((term) => names.includes(` ${term}`) || names.includes(`-${term}`));
  if (hasAllPrefixes(surnames)) return 0;
  return hasAllPrefixes(fullNames) ? 1 : 2;
}

/**
 * The field that matched `search`, such as "Sofia: Oak Hill", or undefined if the row's own names match.
 * A row names only the people whose `archived` flag equals `archived`.
 */
export function describeMatch(
  people: readonly (Searchable & { archived: boolean })[],
  { search, archived, country }: { search: string; archived: boolean; country: string },
): string | undefined {
  const { fullNames } = buildNameIndex(people.filter((person) => person.archived === archived));
  const term = searchTerms(search).find((candidate) => !fullNames.includes(candidate));
  if (!term) return undefined;
  for (const person of people) {
    const { first, phone, email, school } = person;
    if (fold(fullName(person)).includes(term)) return `Also on record: ${fullName(person)}`;
    if (phone?.includes(term)) return `${first}: ${formatPhone(phone, country)}`;
    const text = [school, email].find((value) => value && fold(value).includes(term));
    if (text) return `${first}: ${text}`;
  }
  return undefined;
}
