import Papa from "papaparse";

export type CsvCell = string | number | null;

type Rows = readonly (readonly CsvCell[])[];

/** More rows for a file that `writeCsv` began. */
export function csvLines(rows: Rows): string {
  // The library's own pattern misses a formula that runs over several lines.
  // Text that already looks guarded is guarded again, so that an import gives back just what was typed.
  return `${Papa.unparse([...rows], { escapeFormulae: /^'*[=+\-@\t\r]/ })}\r\n`;
}

/**
 * The one CSV writer. The byte order mark makes Excel read accents, and text that a spreadsheet
 * would run as a formula gets a leading apostrophe. Give phones through `formatPhone`.
 */
export function writeCsv(header: readonly string[], rows: Rows): string {
  return `\uFEFF${csvLines([header, ...rows])}`;
}
