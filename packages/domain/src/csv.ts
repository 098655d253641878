import Papa from "papaparse";

export type CsvCell = string | number | null;

/**
 * The one CSV writer. The byte order mark makes Excel read accents, and text that a spreadsheet
 * would run as a formula gets a leading apostrophe. Give phones through `formatPhone`.
 */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]): string {
  // The library's own pattern misses a formula that runs over several lines.
  return `\uFEFF${Papa.unparse([header, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
