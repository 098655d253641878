import type { ColumnChoices, ImportColumn, ImportField } from "@lambkin/contract";
import { groupBy, maxBy, partition } from "es-toolkit";
import type { SheetRow } from "./header-row";
import { mentionsKid, parseKidNumber } from "./header-variants";
import { isFollowUpHeader, meaningOf, squash, type Meaning, type ParentPart } from "./headings";
import { splitColumnsByKid } from "./kid-columns";
import { isBlank, readRole, readYesNo } from "./values";

export const parentSlots = [1, 2, 3];

export const parentField = (slot: number, part: ParentPart): ImportField =>
  `parent${slot}${part}` as ImportField;

/** Several columns can feed these. Any other field takes one. */
const takesMany = /^(allergies|specialNeeds|tags|status|custodyNote|\w+Collect|(parent\d)?(phone|email))$/i;

function samplesOf(rows: readonly SheetRow[], index: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[index] ?? "";
    if (!isBlank(cell)) samples.add(cell.slice(0, 80));
    if (samples.size === 3) break;
  }
  return [...samples];
}

/** Each adult who has a name column gets a place of their own, so that Mother and Guardian stay two people. */
function slotsOf(meanings: readonly (Meaning | undefined)[]): Map<string, number> {
  const slots = new Map<string, number>();
  for (const it of meanings) {
    if (it?.adult === undefined || slots.has(it.adult) || !["Name", "First"].includes(it.part)) continue;
    const taken = [...slots.values()];
    slots.set(it.adult, [it.slot, 3, 2, 1].find((slot) => !taken.includes(slot)) ?? it.slot);
  }
  return slots;
}

/** Some headings mean one thing in one system and another in the next. Their values tell which. */
function byValues({ header, samples, field }: ImportColumn): ImportField | null {
  const key = squash(header);
  const all = (test: (sample: string) => boolean): boolean => samples.length > 0 && samples.every(test);
  const hasDigit = (sample: string): boolean => /\d/.test(sample);
  if (/^(child|kid)$/.test(key) && all((it) => readYesNo(it) !== undefined)) return "role";
  // "Student: Yes" and "Children: 2" are not names.
  if (field === "fullName" && all((sample) => /^\d+$/.test(sample) || readYesNo(sample) !== undefined))
    return null;
  if (/^(family|household)$/.test(key) && all(hasDigit)) return "householdId";
  if (/^(home|work)$/.test(key) && !all(hasDigit)) return null;
  // With "Mother" in every row, "Relationship" describes the row's parent and not the row's person.
  if (key === "relationship") {
    const roles = samples.map((sample) => readRole(sample, header));
    return roles.includes("kid") && roles.includes("parent") ? "role" : null;
  }
  if (/^(role|kind|\w*type|adult)$/.test(key) && field === "role") {
    return samples.some((it) => readRole(it, header)) ? field : null;
  }
  return field;
}

const parentPartByNameField = new Map<ImportField | null, ParentPart>([
  ["fullName", "Name"],
  ["first", "First"],
  ["last", "Last"],
]);

/** Beside "Child's name", a plain "Name" or "First name" belongs to the parent who filled in the form. */
function matchRespondentNameColumns(columns: readonly ImportColumn[]): void {
  if (columns.some(({ field }) => /^(role|parent1Name|parent1First)$/.test(field ?? ""))) return;
  const [kidColumns, plainColumns] = partition(
    columns.filter(({ field }) => parentPartByNameField.has(field)),
    ({ header }) => mentionsKid(header),
  );
  const hasFirstNames = ({ field, samples }: ImportColumn): boolean => field !== "last" && samples.length > 0;
  const firstKidColumns = kidColumns.filter(({ header }) => (parseKidNumber(header) ?? 1) === 1);
  if (!firstKidColumns.some(hasFirstNames) || !plainColumns.some(hasFirstNames)) return;
  for (const column of plainColumns) {
    column.field = parentField(1, parentPartByNameField.get(column.field) ?? "Name");
  }
}

/** Matches the columns whose meaning depends on the column before them. */
function matchFollowUpColumns(columns: readonly ImportColumn[]): void {
  for (const column of columns) {
    const previous = columns[column.index - 1];
    if (!previous) continue;
    const followsCareColumn = previous.field === "allergies" || previous.field === "specialNeeds";
    if (followsCareColumn && !column.field && isFollowUpHeader(column.header)) column.field = previous.field;

    const owner = /relation/i.test(previous.header) ? columns[column.index - 2] : previous;
    if (column.field !== "phone" || owner?.field !== "emergencyName") continue;
    // A file with a role column has a row per person, so its plain "Phone" is that person's own.
    const isOwnPhone = columns.some(({ field }) => field === "emergencyPhone" || field === "role");
    if (!isOwnPhone) column.field = "emergencyPhone";
  }
}

/** In a list of kids, a plain "Phone" or "Email" belongs to the parent named before it. */
function giveContactsToParents(columns: readonly ImportColumn[]): void {
  const has = (pattern: RegExp): boolean => columns.some(({ field }) => pattern.test(field ?? ""));
  if (has(/^role$/) || (has(/^householdId$/) && !has(/^parent/))) return;

  let slot = 1;
  for (const column of columns) {
    const key = squash(column.header);
    slot = Number(/^parent(\d)/.exec(column.field ?? "")?.[1] ?? slot);
    if ((column.field !== "phone" && column.field !== "email") || /^(child|kid|student)/.test(key)) continue;
    const part = column.field === "phone" ? "Phone" : "Email";
    const theirs = parentField(Number(/[12]$/.exec(key)?.[0] ?? slot), part);
    const spare = /^(home|family)/.test(key) || columns.some(({ field }) => field === theirs);
    column.field = spare ? parentField(1, part) : theirs;
  }
}

function guessColumns(headers: readonly string[], rows: readonly SheetRow[]): ImportColumn[] {
  const meanings = headers.map(meaningOf);
  const slots = slotsOf(meanings);
  const columns = headers.map((header, index): ImportColumn => {
    const it = meanings[index];
    const field = it?.adult === undefined ? it?.field : parentField(slots.get(it.adult) ?? it.slot, it.part);
    const column = {
      index,
      header: header.slice(0, 200),
      samples: samplesOf(rows, index),
      field: field ?? null,
    };
    return { ...column, field: byValues(column) };
  });
  matchRespondentNameColumns(columns);
  matchFollowUpColumns(columns);
  giveContactsToParents(columns);

  const surname = columns.find(({ header }) => squash(header) === "familyname");
  if (surname && !columns.some(({ field }) => field === "last" || field === "fullName"))
    surname.field = "last";

  // Where one column holds all that is medical, allergies are in it, and only allergies print on a name tag.
  const medical = columns.find(
    ({ header, field }) => field === "specialNeeds" && /^(medical|health)/.test(squash(header)),
  );
  if (medical && !columns.some(({ field }) => field === "allergies")) medical.field = "allergies";
  return columns;
}

/** Between two columns for one field: the one chosen, then one with values, then "First name" over "Given name". */
function claimOf({ index, header, samples }: ImportColumn, choices: ColumnChoices): number {
  return (
    4 * Number(index in choices) + 2 * Number(samples.length > 0) + Number(!/given|display/i.test(header))
  );
}

/** Columns with the same key conflict. A mailing address and a contact's last name have keys of their own. */
function getConflictKey({ header, field }: ImportColumn): string {
  const isAddressPart = /^(address2?|city|state|postcode)$/.test(field ?? "");
  if (isAddressPart && /mailing/i.test(header)) return `mailing ${field}`;
  return field === "emergencyName" && /last|surname/i.test(header) ? "emergencyLast" : String(field);
}

/** Leaves one column for each field that takes only one. */
function unmatchSurplusColumns(columns: readonly ImportColumn[], choices: ColumnChoices): void {
  const singleValued = columns.filter(({ field }) => field !== null && !takesMany.test(field));
  for (const candidates of Object.values(groupBy(singleValued, getConflictKey))) {
    const best = maxBy(candidates, (column) => claimOf(column, choices));
    for (const column of candidates) if (column !== best) column.field = null;
  }
}

/** What each column holds: as the person chose, or else as its heading and values suggest. */
export function matchColumns(
  headers: readonly string[],
  rows: readonly SheetRow[],
  choices: ColumnChoices,
): ImportColumn[] {
  const columns = guessColumns(headers, rows).map((column) => {
    const chosen = choices[column.index];
    return chosen === undefined ? column : { ...column, field: chosen };
  });

  for (const kidColumns of splitColumnsByKid(columns)) unmatchSurplusColumns(kidColumns, choices);
  return columns.filter(({ header, samples }) => header || samples.length > 0);
}
