import { careFields } from "@lambkin/domain";
import type { Household, ListedPerson } from "../household";
import { fillDown } from "./fill-down";
import type { SheetRow } from "./header-row";
import { readCareNote } from "./row-care";
import { RowCells, type Layout } from "./row-cells";
import { readAddress, readEmergencyContact } from "./row-contacts";
import { readParents, readPeople } from "./row-people";

export interface RowHousehold extends Household {
  /** A town alone says nothing about who lives together. */
  hasStreet: boolean;
  /** The row's parents were copied from the previous row. */
  continuesPreviousRow: boolean;
}

/** A total, a footnote, or a heading such as "3rd grade" between the rows. */
function isRemark({ row, layout }: RowCells): boolean {
  const [text = "", ...others] = row.cells.filter(Boolean);
  if (/^(grand |sub)?totals?\b/i.test(text)) return others.every((cell) => /^\d/.test(cell));
  const alone = others.length === 0 && Object.keys(layout.columns).length > 1;
  return alone && /[:#*]|\b\d|\b(grade|class|room)\b|(\s\S+){5}/i.test(text.slice(0, 200));
}

/** Reads the "Child N" columns in `cells`, which forms fill with "N/A" for a family with fewer kids. */
function readSiblings(cells: RowCells, firstKid: ListedPerson): ListedPerson[] {
  if (cells.given("first") ?? cells.given("fullName")) return readPeople(cells);
  for (const field of careFields) {
    const note = readCareNote(cells, field);
    if (note && !firstKid[field]?.includes(note)) {
      cells.warn(`“${note}” is about a kid with no name, and is left out.`);
    }
  }
  return [];
}

/** Undefined if the row names nobody. */
function readRow(cells: RowCells, siblingLayouts: readonly Layout[]): RowHousehold | undefined {
  const people = readPeople(cells);
  const [firstPerson] = people;
  if (!firstPerson) return undefined;
  const siblings = siblingLayouts.flatMap((layout) =>
    readSiblings(new RowCells(layout, cells.row), firstPerson),
  );
  const parents = cells.layout.hasParentColumns ? readParents(cells, firstPerson) : [];
  const sourceId = cells.given("householdId")?.toLowerCase().replace(/\.0+$/, "") ?? null;
  return {
    // Some systems give everyone without a family the family 0.
    sourceId: sourceId === "0" ? null : sourceId,
    name: cells.given("householdName", "name"),
    address: readAddress(cells),
    hasStreet: cells.given("address") !== null,
    continuesPreviousRow: cells.continuesPreviousRow,
    ...readEmergencyContact(cells),
    people: [...parents, ...people, ...siblings],
  };
}

/** One household for each row that names someone. `layouts` has one entry for each kid that a row can hold. */
export function readRows(rows: readonly SheetRow[], layouts: readonly Layout[]): RowHousehold[] {
  const [layout, ...siblingLayouts] = layouts;
  if (!layout?.columns.fullName && !layout?.columns.first) return [];

  const households: RowHousehold[] = [];
  let previousRow: SheetRow | undefined;
  for (const row of rows) {
    const typedCells = new RowCells(layout, row);
    const isPersonRow = !isRemark(typedCells);
    const cells: RowCells = isPersonRow && previousRow ? fillDown(typedCells, previousRow) : typedCells;
    const household = isPersonRow ? readRow(cells, siblingLayouts) : undefined;
    if (household) households.push(household);
    else cells.warn("This row has no first name, and is left out.");
    previousRow = household && cells.row;
  }
  return households;
}
