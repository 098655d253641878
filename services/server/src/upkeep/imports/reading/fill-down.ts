// In a list typed by hand, a sibling's row often refers to the row above: by ditto marks, or by merged cells.
import type { ImportColumn } from "@lambkin/contract";
import { keyOf } from "../household";
import type { SheetRow } from "./header-row";
import { RowCells } from "./row-cells";

const dittoPattern = /^(["“”〃]|''|ditto|(same as|see|as) above)\.?$/i;
const familyFieldPattern = /^(last|parent|address|city|state|postcode|emergency|household)/;

const isSame = (text: string | null): boolean => /^same\.?$/i.test(text ?? "");

const getComparisonKey = (cells: readonly string[], index: number): string => keyOf(cells[index] ?? "");

function findDittoColumns(cells: RowCells): ImportColumn[] {
  // Under a second parent's phone, "same" means the first parent's. It is a ditto only if the parents are too.
  const hasSameParents = isSame(cells.text("parent1Name") ?? cells.text("parent1First"));
  return cells.layout.matchedColumns.filter(({ index }) => {
    const text = cells.row.cells[index] ?? "";
    return dittoPattern.test(text) || (hasSameParents && isSame(text));
  });
}

/** The family's columns, if the row has a kid's first name and details, but no surname and no family data. */
function findMergedColumns(cells: RowCells): ImportColumn[] {
  const { matchedColumns, hasParentColumns } = cells.layout;
  const hasFirstNameOnly = cells.text("first") !== null || /^\S+$/.test(cells.text("fullName") ?? "");
  if (!hasParentColumns || !hasFirstNameOnly) return [];
  const filledColumns = matchedColumns.filter(({ index }) => cells.row.cells[index]);
  const familyColumns = matchedColumns.filter(({ field }) => familyFieldPattern.test(field ?? ""));
  const hasFamilyData = filledColumns.some((column) => familyColumns.includes(column));
  return filledColumns.length > 1 && !hasFamilyData ? familyColumns : [];
}

/** Copies from `previousRow` the cells that `cells` leaves implied, with a warning. */
export function fillDown(cells: RowCells, previousRow: SheetRow): RowCells {
  const { layout, row } = cells;
  // A file with person ids was written by a program, so its cells are literal.
  if (layout.columns.personId) return cells;
  const columns = [...findDittoColumns(cells), ...findMergedColumns(cells)];
  if (columns.length === 0) return cells;

  const filledCells = [...row.cells];
  for (const { index } of columns) filledCells[index] = previousRow.cells[index] ?? "";
  // In a form's responses, "same as above" means an earlier question, and the previous row is another family.
  const hasOtherParent = layout.matchedColumns.some(
    ({ field, index }) =>
      field?.startsWith("parent") &&
      filledCells[index] &&
      getComparisonKey(filledCells, index) !== getComparisonKey(previousRow.cells, index),
  );
  if (hasOtherParent) return cells;

  const headers = columns.filter(({ index }) => filledCells[index]).map(({ header }) => `“${header}”`);
  if (headers.length > 0) cells.warn(`Copied from row ${previousRow.number}: ${headers.join(", ")}.`);
  const hasCopiedParents = columns.some(({ field }) => field?.startsWith("parent"));
  return new RowCells(layout, { ...row, cells: filledCells }, hasCopiedParents);
}
