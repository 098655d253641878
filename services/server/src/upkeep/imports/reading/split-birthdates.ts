import { capitalize } from "es-toolkit";
import { monthNames } from "./dates";
import type { SheetRow, Table } from "./header-row";
import { meaningOf, squash } from "./headings";

function findPartIndex(headers: readonly string[], part: string): number {
  const pattern = new RegExp(
    `^(?:(?:child|kid)s?)?(?:(?:birth|birthdate|birthday|dob)${part}|${part}ofbirth)$`,
  );
  return headers.findIndex((header) => pattern.test(squash(header)));
}

/** Some exports write whole numbers as "3.0". */
const stripZeroFraction = (cell = ""): string => cell.replace(/^(\d+)\.0+$/, "$1");

/** A number that is no month is labelled, so that it gives a warning and is not read as the day. */
function formatMonth(cell = ""): string {
  return Number(cell) > 0 ? capitalize(monthNames[Number(cell) - 1] ?? `month ${cell}`) : cell;
}

/** Replaces "Birth Month", "Birth Day" and "Birth Year" columns with one "Birthdate" column. */
export function joinBirthdateColumns({ header, rows }: Table): Table {
  const partIndexes = ["year", "month", "day"].map((part) => findPartIndex(header.cells, part));
  const hasWholeDate = header.cells.some(
    (cell, index) => !partIndexes.includes(index) && meaningOf(cell)?.field === "birthdate",
  );
  if (partIndexes.includes(-1) || hasWholeDate) return { header, rows };
  // A "Birthday" column matches as "Birth Day", but can hold whole dates.
  const hasDateInPart = ({ cells }: SheetRow): boolean =>
    partIndexes.some((index) => /\d\D+\d|\d{5}/.test(stripZeroFraction(cells[index])));
  if (rows.some(hasDateInPart)) return { header, rows };

  function replaceParts(row: SheetRow, joined: string): SheetRow {
    const cells = [...row.cells];
    for (const index of partIndexes) cells[index] = index === partIndexes[0] ? joined : "";
    return { ...row, cells };
  }

  /** With the month's name, so that the order of the parts is never in doubt. */
  function joinParts({ cells }: SheetRow): string {
    const [year, month, day] = partIndexes.map((index) => stripZeroFraction(cells[index]));
    return [day, formatMonth(month), year].filter(Boolean).join(" ");
  }

  return {
    header: replaceParts(header, "Birthdate"),
    rows: rows.map((row) => replaceParts(row, joinParts(row))),
  };
}
