import type { Family, Person } from "@lambkin/contract";
import { bothNotes, careFields, fullName } from "@lambkin/domain";
import {
  differ,
  familyDetails,
  keyOf,
  personDetails,
  type FamilyDetails,
  type ListedPerson,
  type Warn,
} from "./household";
import type { MatchedFamily } from "./matching";

function blanksIn<Field extends string, Listed extends Record<Field, unknown>>(
  known: Record<Field, unknown>,
  listed: Listed,
  fields: readonly Field[],
): Partial<Listed> {
  const blanks: Partial<Listed> = {};
  for (const field of fields)
    if (known[field] === null && listed[field] !== null) blanks[field] = listed[field];
  return blanks;
}

/** What the file knows and the record lacks. Nothing that a record holds is ever changed. */
export function personBlanks(known: Person, listed: ListedPerson): Partial<ListedPerson> {
  const blanks = blanksIn(known, listed, [...personDetails, ...careFields]);
  if (known.tagIds.length === 0 && listed.tags.length > 0) blanks.tags = listed.tags;
  // An old file must not let back in an adult who has been barred since.
  const pickups = listed.pickups.filter(({ kind }) =>
    known.pickups.every((adult) => kind === "barred" && adult.kind === "allowed"),
  );
  if (known.kind === "kid" && pickups.length > 0) blanks.pickups = pickups;
  return blanks;
}

export function familyBlanks(known: Family, listed: FamilyDetails): Partial<FamilyDetails> {
  // One contact's name must not get another's phone.
  const otherContact =
    differ(known.emergencyName, listed.emergencyName) || differ(known.emergencyPhone, listed.emergencyPhone);
  return blanksIn(known, listed, otherContact ? ["address"] : familyDetails);
}

/** Says where the file holds something that matters to a kid's safety, and the record wins. */
export function warnOfDifferences(family: MatchedFamily, warn: Warn): void {
  for (const { known, listed } of family.people) {
    if (!known) continue;
    const name = fullName(listed);
    for (const field of careFields) {
      if (known[field] === null || bothNotes(known[field], listed[field]) === known[field]) continue;
      warn(
        listed.row,
        `${name}'s record says “${known[field]}” and stays so. The file says “${listed[field]}”.`,
      );
    }
    const barred = known.pickups.filter(({ kind }) => kind === "barred").map((adult) => keyOf(adult.name));
    for (const adult of listed.pickups) {
      if (adult.kind !== "barred" || barred.length === 0 || barred.includes(keyOf(adult.name))) continue;
      warn(
        listed.row,
        `The file says that ${adult.name} must not collect ${name}. Add that to the record by hand.`,
      );
    }
  }
}
