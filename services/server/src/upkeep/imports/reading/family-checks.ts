import { fullName } from "@lambkin/domain";
import { keyOf, nameKeyOf, type Household, type ListedPerson, type Warn } from "../household";

const isParent = ({ kind }: ListedPerson): boolean => kind === "parent";

const listParentNames = ({ people }: Household): string[] =>
  people.filter((person) => isParent(person) && !person.unnamed).map(({ first }) => keyOf(first));

/** Warns if kids' rows in `group` name no parent in common, as when two families give one driver's phone. */
export function warnOfUnrelatedRows(group: readonly Household[], warn: Warn): void {
  const kidRows = group.filter(
    (row) => !row.sourceId && !row.people.every(isParent) && listParentNames(row).length > 0,
  );
  const seenNames = new Set<string>();
  for (const row of kidRows) {
    const names = listParentNames(row);
    const kid = row.people.find((person) => !isParent(person));
    if (kid && seenNames.size > 0 && !names.some((name) => seenNames.has(name))) {
      warn(
        kid.row,
        `${kid.first} joins the family in row ${kidRows[0]?.people[0]?.row} by a shared phone or email, although the parents' names differ.`,
      );
    }
    for (const name of names) seenNames.add(name);
  }
}

/** A person belongs to one family, so one whose id is listed in several households stays in the first. */
export function removeRepeatedPeople(households: readonly Household[], warn: Warn): Household[] {
  const firstRowByPerson = new Map<string, number>();

  function isFirstListing(person: ListedPerson): boolean {
    if (person.sourceId === null) return true;
    const key = `${person.sourceId} ${nameKeyOf(person)}`;
    const firstRow = firstRowByPerson.get(key);
    if (firstRow === undefined) firstRowByPerson.set(key, person.row);
    else
      warn(person.row, `${fullName(person)} is in two households, and stays in the one in row ${firstRow}.`);
    return firstRow === undefined;
  }

  return households
    .map((household) => ({ ...household, people: household.people.filter(isFirstListing) }))
    .filter(({ people }) => people.length > 0);
}

/** Warns of each kid whom nothing links to a parent, in a file that does list parents. */
export function warnOfKidsWithoutParents(households: readonly Household[], warn: Warn): void {
  if (!households.some(({ people }) => people.some(isParent))) return;
  for (const { sourceId, people } of households) {
    if (sourceId || people.some(isParent)) continue;
    for (const kid of people) warn(kid.row, `Nothing in this file links ${fullName(kid)} to a parent.`);
  }
}
