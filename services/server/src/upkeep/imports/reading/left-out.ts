import type { ColumnChoices, ImportColumn, ImportQuestion, ImportWarning } from "@lambkin/contract";
import type { SheetRow } from "./header-row";
import { concernOf } from "./headings";
import { readYesNo } from "./values";

const soundsSerious =
  /allerg|anaphyla|epi-?\s?pen|peanut|asthma|inhaler|seizure|diabet|autis|medicat|custody|court order|restraining|not (?:pick|release|collect)/i;

/** What must be answered about the columns before anything is imported. */
export function columnQuestions(columns: readonly ImportColumn[], choices: ColumnChoices): ImportQuestion[] {
  return columns.flatMap(({ index, header, field, samples }): ImportQuestion[] => {
    const concern = concernOf(header);
    const empty = samples.every((sample) => readYesNo(sample) === false);
    if (field || empty || index in choices || !concern || concern === "medical") return [];
    const message =
      concern === "custody"
        ? `The column “${header}” seems to be about custody or pickup. Choose where it goes, or leave it out.`
        : `The column “${header}” seems to be about another kid. Give each kid a row of their own, or leave it out.`;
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
      if (concernOf(heading)) return [{ row: header.number, message: `${name} is left out.` }];
      return rows
        .filter(({ cells }) => soundsSerious.test(cells[index] ?? ""))
        .map(({ number, cells }) => ({
          row: number,
          message: `${name} is left out, but here it says “${cells[index]?.slice(0, 200)}”.`,
        }));
    });
}
