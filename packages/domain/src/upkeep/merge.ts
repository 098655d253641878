import { bothNotes, type CareField, type Gender, type Named } from "../people";

/** What a person picks between where two records differ. Care notes are never among them. */
export const mergeChoices = [
  "name",
  "photo",
  "birthdate",
  "gender",
  "grade",
  "school",
  "phone",
  "email",
] as const;
export type MergeChoice = (typeof mergeChoices)[number];

interface Details
  extends Named, Record<CareField | "birthdate" | "school" | "phone" | "email", string | null> {
  gender: Gender | null;
  grade: number | null;
  noTexts: boolean;
}

/** The kept record's details, with its blanks and whatever is in `take` from the other. */
export function mergedDetails(kept: Details, other: Details, take: readonly MergeChoice[]): Details {
  const { first, last } = take.includes("name") ? other : kept;
  const chosen = <Field extends MergeChoice & keyof Details>(field: Field): Details[Field] =>
    take.includes(field) ? (other[field] ?? kept[field]) : (kept[field] ?? other[field]);
  return {
    first,
    last,
    birthdate: chosen("birthdate"),
    gender: chosen("gender"),
    grade: chosen("grade"),
    school: chosen("school"),
    phone: chosen("phone"),
    email: chosen("email"),
    allergies: bothNotes(kept.allergies, other.allergies),
    specialNeeds: bothNotes(kept.specialNeeds, other.specialNeeds),
    noTexts: kept.noTexts || other.noTexts,
  };
}

type FamilyFields = Record<"address" | "emergencyName" | "emergencyPhone" | "photoKey", string | null>;

/** The details that are lost when `source` is emptied into `target`, because `target` has different ones. */
export function listDiscardedDetails(source: FamilyFields, target: FamilyFields): string[] {
  const hasConflict = (field: keyof FamilyFields): boolean =>
    source[field] !== null && target[field] !== null && source[field] !== target[field];
  const details = [];
  if (hasConflict("address")) details.push("address");
  if (hasConflict("emergencyName") || hasConflict("emergencyPhone")) details.push("emergency contact");
  if (hasConflict("photoKey")) details.push("family photo");
  return details;
}
