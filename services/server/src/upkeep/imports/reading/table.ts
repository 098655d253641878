import { limits } from "@lambkin/domain";
import { isEqual, uniq } from "es-toolkit";
import { Refusal } from "../../../http/refusal";
import { findHeader, type SheetRow, type Table } from "./header-row";
import { meaningOf } from "./headings";
import { tooManyRows, type Sheet } from "./sheets";
import { joinBirthdateColumns } from "./split-birthdates";

const dateOrContactPattern = /^\d{1,4}[-/.]\d\d?[-/.]\d{1,4}$|\d{3}\D{0,2}\d{3}\D?\d{4}|\w@\w/;

/** With "Mother" merged above "Name, Phone, Email", the headers become "Mother Name" and so on. */
function addGroupLabels(header: SheetRow, rowAbove: SheetRow | undefined): SheetRow {
  const titles = header.cells.filter(Boolean);
  const hasRepeatedTitles = uniq(titles).length < titles.length;
  if (!rowAbove || rowAbove.cells.filter(meaningOf).length < 2 || !hasRepeatedTitles) return header;

  let groupLabel = "";
  const cells = header.cells.map((title, index) => {
    groupLabel = rowAbove.cells[index] || groupLabel;
    const labelledTitle = `${groupLabel} ${title}`.trim();
    const isRepeated = header.cells.indexOf(title) !== header.cells.lastIndexOf(title);
    if (!title) return rowAbove.cells[index] ?? "";
    return isRepeated || meaningOf(labelledTitle) ? labelledTitle : title;
  });
  return { ...header, cells };
}

function splitHeaderFromRows(allRows: SheetRow[]): Table | undefined {
  const candidate = findHeader(allRows);
  if (!candidate) return undefined;
  const header = candidate.row;
  const hasNameHeader = header.cells.some((cell) => /^(fullName|first)$/.test(meaningOf(cell)?.field ?? ""));
  // A file with no header row starts with a person, who must not be lost.
  if (candidate.known < 2 && !hasNameHeader && header.cells.some((cell) => dateOrContactPattern.test(cell))) {
    return { header: { number: 0, cells: header.cells.map(() => "") }, rows: allRows };
  }
  return {
    header: addGroupLabels(header, allRows[allRows.indexOf(header) - 1]),
    // Lists that were pasted together repeat their header row.
    rows: allRows.filter((row) => row.number > header.number && !isEqual(row.cells, header.cells)),
  };
}

/** Throws if an unquoted delimiter has shifted a row's cells. A trailing delimiter on every row is harmless. */
function assertRowsAligned({ header, rows }: Table): void {
  const longRows = rows.filter(({ cells }) => cells.length > header.cells.length);
  const shiftedRow = longRows.find(
    ({ cells }) => longRows.length < rows.length || cells.slice(header.cells.length).some(Boolean),
  );
  if (!shiftedRow) return;
  throw new Refusal(
    "invalid",
    `Row ${shiftedRow.number} has more cells than there are headings, so they may be in the wrong columns. Put quotes around text that holds a comma, or add the missing heading.`,
  );
}

export function extractTable(sheet: Sheet): Table {
  const table = splitHeaderFromRows(sheet.rows);
  if (!table || table.rows.length === 0) {
    throw new Refusal("invalid", "This file lists nobody. It needs a row of headings, with people under it.");
  }
  if (table.rows.length > limits.importRows) throw tooManyRows();
  assertRowsAligned(table);
  return joinBirthdateColumns(table);
}
