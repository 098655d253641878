import type { ColumnChoices, ImportColumn, ImportQuestion, ImportWarning } from "@lambkin/contract";
import type { SheetRow } from "./header-row";
import { parseKidNumber } from "./header-variants";
import { concernOf } from "./headings";
import { readYesNo } from "./values";

const medicalTextPattern =
  /allerg|anaphyla|epi-?\s?pen|peanut|asthma|inhaler|seizure|diabet|autis|medicat|co?eliac|gluten|dairy|lactose|\bnuts?\b|epilep|adhd/i;
const custodyTextPattern =
  /custody|court order|restraining|no contact|(?:not|never|n['’]t|only)\b.{0,30}\b(?:pick|release|collect|take (?:her|him|them))/i;
const freeTextHeaderPattern = /notes?\b|comments?\b|anything else|should know/i;

/** True if `header` has a kid number above 1, and no name column has that number. */
function isAboutUnnamedSibling(header: string, columns: readonly ImportColumn[]): boolean {
  const kidNumber = parseKidNumber(header) ?? 1;
  const nameColumns = columns.filter(({ field }) => field === "fullName" || field === "first");
  return kidNumber > 1 && !nameColumns.some((column) => parseKidNumber(column.header) === kidNumber);
}

/** What must be answered about the columns before anything is imported. */
export function columnQuestions(columns: readonly ImportColumn[], choices: ColumnChoices): ImportQuestion[] {
  return columns.flatMap(({ index, header, field, samples }): ImportQuestion[] => {
    const empty = samples.every((sample) => readYesNo(sample) === false);
    if (field || empty || index in choices) return [];
    const isAboutCustody = concernOf(header) === "custody";
    if (!isAboutCustody && !isAboutUnnamedSibling(header, columns)) return [];
    const message = isAboutCustody
      ? `The column “${header}” seems to be about custody or pickup. Choose where it goes, or leave it out.`
      : `The column “${header}” seems to be about another kid. Choose what it holds, or leave it out.`;
    return [{ about: "columns", column: index, message }];
  });
}

/** Names whatever looks medical or about custody in the columns that are left out. */
export function leftOutWarnings(
  columns: readonly ImportColumn[],
  header: SheetRow,
  rows: readonly SheetRow[],
): ImportWarning[] {
  return columns
    .filter(({ field, samples }) => !field && samples.length > 0)
    .flatMap(({ index, header: heading }) => {
      const name = heading ? `The column “${heading}”` : `Column ${index + 1}, which has no heading,`;
      const columnWarning = { row: header.number, message: `${name} is left out.` };
      if (concernOf(heading)) return [columnWarning];
      const cellWarnings = rows
        .filter(({ cells }) =>
          [medicalTextPattern, custodyTextPattern].some((pattern) => pattern.test(cells[index] ?? "")),
        )
        .map(({ number, cells }) => ({
          row: number,
          message: `${name} is left out, but here it says “${cells[index]?.slice(0, 200)}”.`,
        }));
      return freeTextHeaderPattern.test(heading) ? [columnWarning, ...cellWarnings] : cellWarnings;
    });
}

/** A custody restriction inside a care note is kept as text, but raises no pickup alert. */
export function findCustodyInCareNotes(
  columns: readonly ImportColumn[],
  rows: readonly SheetRow[],
): ImportWarning[] {
  return columns
    .filter(({ field }) => field === "allergies" || field === "specialNeeds")
    .flatMap(({ index, header }) =>
      rows
        .filter(({ cells }) => custodyTextPattern.test(cells[index] ?? ""))
        .map(({ number }) => ({
          row: number,
          message: `The note under “${header}” may be about pickup. For a pickup alert, add the adult on the kid's page.`,
        })),
    );
}
