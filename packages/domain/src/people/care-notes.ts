export const careFields = ["allergies", "specialNeeds"] as const;
export type CareField = (typeof careFields)[number];
export const careFieldNames: Record<CareField, string> = {
  allergies: "Allergies",
  specialNeeds: "Special needs",
};

const meansNone =
  /^(none( known)?|n\/?a|no|nope|nil|nothing|nk[df]?a|no (known )?(allergies|special needs)|[-–—])[.!]?$|^\.?$/i;

/** "None" typed as a note must not raise an alarm, or leaders learn to ignore alarms. */
export function careNoteOf(typed: string): string | null {
  const note = typed.trim();
  return meansNone.test(note) ? null : note;
}

export interface CareEdit {
  from: string | null;
  to: string | null;
}

/** The edit would replace text that its author never saw. */
export function clashesWith(saved: string | null, { from, to }: CareEdit): boolean {
  return saved !== from && saved !== to;
}

const linesOf = (note: string): string[] => note.split("\n").map((line) => line.trim().toLowerCase());

/** Two versions of a note as one that loses nothing. Only whole lines count as repeats: "Peanuts" doesn't cover "nuts". */
export function bothNotes(first: string | null, second: string | null): string | null {
  if (!first || !second) return first || second || null;
  return linesOf(second).every((line) => linesOf(first).includes(line)) ? first : `${first}\n${second}`;
}

export const commonAllergens = [
  "Peanuts",
  "Tree nuts",
  "Dairy",
  "Eggs",
  "Gluten",
  "Soy",
  "Sesame",
  "Fish",
  "Shellfish",
  "Bee stings",
] as const;

/** Only as an item of a list, so that a tap never cuts a word out of somebody's sentence. */
const asItem = (allergen: string): RegExp =>
  new RegExp(`(^|[,.;\\n]\\s*)${allergen}\\s*(?:[,.;\\n]\\s*|$)`, "i");

export function listsAllergen(note: string, allergen: string): boolean {
  return asItem(allergen).test(note.trim());
}

export function toggleAllergen(typed: string, allergen: string): string {
  const note = typed.trim();
  if (listsAllergen(note, allergen)) return note.replace(asItem(allergen), "$1").replace(/[,;\s]+$/, "");
  if (!careNoteOf(note)) return allergen;
  return `${note}${/[,.;]$/.test(note) ? "" : ","} ${allergen}`;
}
