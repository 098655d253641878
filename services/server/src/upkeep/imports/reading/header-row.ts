import { maxBy } from "es-toolkit";
import { meaningOf } from "./headings";

export interface SheetRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Table {
  header: SheetRow;
  rows: SheetRow[];
}

export const headerSearchRows = 30;

/** The row of headings, under any title, and how many of them are known. With none known, the first full row. */
export function findHeader(rows: readonly SheetRow[]): { row: SheetRow; known: number } | undefined {
  const opening = rows.slice(0, headerSearchRows).map((row) => {
    const filled = row.cells.filter(Boolean);
    return { row, filled: filled.length, known: filled.filter(meaningOf).length };
  });
  const best = maxBy(opening, (it) => it.known);
  // One known word may be just a value, such as "Child".
  return best && best.known > 1 ? best : maxBy(opening, (it) => it.filled);
}
