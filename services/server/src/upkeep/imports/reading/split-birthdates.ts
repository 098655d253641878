import type { SheetRow, Table } from "./header-row";
import { meaningOf, squash } from "./headings";

function findPartIndex(headers: readonly string[], part: string): number {
  const pattern = new RegExp(
    `^(?:(?:child|kid)s?)?(?:(?:birth|birthdate|birthday|dob)${part}|${part}ofbirth)$`,
  );
  return headers.findIndex((header) => pattern.test(squash(header)));
}

/** Replaces "Birth Month", "Birth Day" and "Birth Year" columns with one "Birthdate" column. */
export function joinBirthdateColumns({ header, rows }: Table): Table {
  const partIndexes = ["year", "month", "day"].map((part) => findPartIndex(header.cells, part));
  const hasWholeDate = header.cells.some(
    (cell, index) => !partIndexes.includes(index) && meaningOf(cell)?.field === "birthdate",
  );
  if (partIndexes.includes(-1) || hasWholeDate) return { header, rows };

  function replaceParts(row: SheetRow, joined: string): SheetRow {
    const cells = [...row.cells];
    for (const index of partIndexes) cells[index] = index === partIndexes[0] ? joined : "";
    return { ...row, cells };
  }

  /** Year first, so that the order of day and month is never in doubt. The year 0000 means unknown. */
  function joinParts({ cells }: SheetRow): string {
    const [year, month, day] = partIndexes.map((index) => cells[index] ?? "");
    return year || month || day ? `${year || "0000"}-${month}-${day}` : "";
  }

  return {
    header: replaceParts(header, "Birthdate"),
    rows: rows.map((row) => replaceParts(row, joinParts(row))),
  };
}
