// Registration forms put siblings in one row: "Child 1 Name, Grade, Child 2 Name, Grade".
import type { ImportColumn, ImportField } from "@lambkin/contract";
import { uniq } from "es-toolkit";
import { parseKidNumber } from "./header-variants";

/** A column of one of these fields always describes a single kid. */
const singleKidFields: readonly (ImportField | null)[] = [
  "fullName",
  "first",
  "birthdate",
  "gender",
  "grade",
  "personId",
];

/** A column of one of these fields describes all of a row's kids, unless it is repeated for each. */
const shareableFields: readonly (ImportField | null)[] = [
  "last",
  "school",
  "allergies",
  "specialNeeds",
  "mayCollect",
  "mustNotCollect",
  "custodyNote",
  "tags",
];

/** For each column, the latest kid number in the headers up to and including its own. */
function getSectionNumbers(columns: readonly ImportColumn[]): number[] {
  let sectionNumber = 1;
  return columns.map(({ header }) => {
    sectionNumber = parseKidNumber(header) ?? sectionNumber;
    return sectionNumber;
  });
}

/** One list of columns for each kid in a row. Shared columns, such as the parents', are in every list. */
export function splitColumnsByKid(columns: readonly ImportColumn[]): ImportColumn[][] {
  const sectionNumbers = getSectionNumbers(columns);
  const kidNumbers = columns.map(({ header, field }, index) => {
    const isSingleKidField = singleKidFields.includes(field);
    if (parseKidNumber(header) !== undefined) return sectionNumbers[index];
    if (!isSingleKidField && !shareableFields.includes(field)) return "shared";
    const isRepeated = columns.some(
      (other, otherIndex) => other.field === field && sectionNumbers[otherIndex] !== sectionNumbers[index],
    );
    if (isRepeated) return sectionNumbers[index];
    return isSingleKidField ? 1 : "shared";
  });
  return uniq([1, ...sectionNumbers]).map((kidNumber) =>
    columns.filter((_column, index) => kidNumbers[index] === "shared" || kidNumbers[index] === kidNumber),
  );
}
