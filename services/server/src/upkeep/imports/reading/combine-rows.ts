import { importFieldNames, tooManyPeople } from "@lambkin/contract";
import { bothNotes, careFields, fullName, limits } from "@lambkin/domain";
import { union, unionBy } from "es-toolkit";
import { Refusal } from "../../../http/refusal";
import {
  differ,
  isSameParent,
  keyOf,
  personDetails,
  type Household,
  type ListedPerson,
  type Warn,
} from "../household";

function isSamePerson(one: ListedPerson, other: ListedPerson): boolean {
  if (one.kind !== other.kind) return false;
  if (differ(one.sourceId, other.sourceId) || differ(one.birthdate, other.birthdate)) return false;
  if (isSameParent(one, other)) return true;
  if (one.unnamed || other.unnamed || keyOf(one.first) !== keyOf(other.first)) return false;
  return !one.last || !other.last || keyOf(one.last) === keyOf(other.last);
}

function absorb(known: ListedPerson, again: ListedPerson, warn: Warn): void {
  if (known.unnamed) Object.assign(known, { first: again.first, unnamed: again.unnamed });
  known.last ||= again.last;
  if (known.kind === "kid")
    warn(again.row, `${fullName(known)} is also in row ${known.row}, and counts once.`);

  for (const field of personDetails) {
    if (known[field] === null) Object.assign(known, { [field]: again[field] });
    else if (differ(known[field], again[field])) {
      warn(again.row, `${known.first} has another ${field} in row ${known.row}, which is the one kept.`);
    }
  }
  for (const field of careFields) {
    known[field] = bothNotes(known[field], again[field]);
    if ((known[field]?.length ?? 0) <= limits.note) continue;
    const where = `Rows ${known.row} and ${again.row}, “${importFieldNames[field]}”`;
    throw new Refusal("invalid", `${where}: together these are too long for one person. Shorten them.`);
  }
  known.tags = union(known.tags, again.tags);
  known.pickups = unionBy(known.pickups, again.pickups, (it) => `${it.kind} ${keyOf(it.name)} ${it.note}`);
  known.noTexts ||= again.noTexts;
  known.archived &&= again.archived;
}

function distinctPeople(rows: readonly Household[], warn: Warn): ListedPerson[] {
  const people: ListedPerson[] = [];
  for (const person of rows.flatMap((row) => row.people)) {
    const known = people.find((it) => isSamePerson(it, person));
    if (known) absorb(known, person, warn);
    else people.push(person);
    if (people.length <= limits.peopleInFamily) continue;
    throw new Refusal(
      "invalid",
      `Row ${person.row} shares a household, phone or email with row ${people[0]?.row} and too many others. ${tooManyPeople}`,
    );
  }
  return people;
}

/** One family from its rows, with each person once. Whoever has no last name takes the family's. */
export function combineRows(rows: readonly Household[], warn: Warn): Household {
  const first = <Field extends keyof Household>(field: Field): Household[Field] | null =>
    rows.find((row) => row[field] !== null)?.[field] ?? null;
  const people = distinctPeople(rows, warn);
  const named = people.filter(({ last }) => last);
  const surname =
    (named.find(({ kind }) => kind === "kid") ?? named[0])?.last ??
    first("name")?.replace(/^the | (family|household)$/gi, "") ??
    "";

  for (const person of people) {
    if (!surname) warn(person.row, `“${person.first}” has no last name, and is left out.`);
    else if (!person.last && person.kind === "kid") {
      warn(person.row, `${person.first} has no last name, and takes the family's: ${surname}.`);
    }
    person.last ||= surname;
    if (person.unnamed && surname) {
      warn(person.row, `A phone or email has no parent's name, so it goes under “${fullName(person)}”.`);
    }
  }

  // A name from one row must not get the phone from another.
  const emergency = rows.find((row) => row.emergencyPhone) ?? rows.find((row) => row.emergencyName);
  return {
    sourceId: first("sourceId"),
    name: first("name"),
    address: first("address"),
    emergencyName: emergency?.emergencyName ?? null,
    emergencyPhone: emergency?.emergencyPhone ?? null,
    people: surname ? people : [],
  };
}
