import type { FamilyDetails, Household } from "../household";
import type { RowCells } from "./row-cells";
import { readParents, readPerson, readPhones } from "./row-people";

export interface RowHousehold extends Household {
  /** A town alone says nothing about who lives together. */
  hasStreet: boolean;
}

function readAddress(cells: RowCells): string | null {
  const typed = cells.given("postcode");
  // A spreadsheet drops the zero from a ZIP such as 02134.
  const postcode = cells.layout.country === "US" ? typed?.replace(/^\d{4}$/, "0$&") : typed;
  const region = [cells.given("state"), postcode].filter(Boolean).join(" ");
  const lines = [cells.text("address"), cells.given("address2"), cells.given("city"), region].filter(Boolean);
  return lines.length > 0 ? cells.checked(lines.join(", "), "note", "Address") : null;
}

function readEmergencyContact(cells: RowCells): Omit<FamilyDetails, "address"> {
  const emergencyName = cells.text("emergencyName", "line");
  if (cells.layout.columns.emergencyPhone || !emergencyName) {
    return { emergencyName, emergencyPhone: readPhones(cells, "emergencyPhone")[0] ?? null };
  }
  // With one column for both: "Elena Ruiz, 615-555-0109".
  const [, name, number = ""] = /^(.*?)[\s,:–-]*([+(]*\d[\d\s().-]+)$/.exec(emergencyName) ?? [];
  const emergencyPhone = cells.layout.readPhone(number) ?? null;
  return { emergencyName: emergencyPhone ? name || null : emergencyName, emergencyPhone };
}

/** A total, a footnote, or a heading such as "3rd grade" between the rows. */
function isRemark({ row, layout }: RowCells): boolean {
  const [text = "", ...others] = row.cells.filter(Boolean);
  if (/^(grand |sub)?totals?\b/i.test(text)) return others.every((cell) => /^\d/.test(cell));
  const alone = others.length === 0 && Object.keys(layout.columns).length > 1;
  return alone && /[:#*]|\b\d|\b(grade|class|room)\b|(\s\S+){5}/i.test(text.slice(0, 200));
}

/** Nothing where the row names nobody. */
export function readRow(cells: RowCells): RowHousehold | undefined {
  const person = isRemark(cells) ? undefined : readPerson(cells);
  if (!person) return undefined;
  const sourceId = cells.given("householdId")?.toLowerCase().replace(/\.0+$/, "") ?? null;
  return {
    // Some systems give everyone without a family the family 0.
    sourceId: sourceId === "0" ? null : sourceId,
    name: cells.given("householdName", "name"),
    address: readAddress(cells),
    hasStreet: cells.given("address") !== null,
    ...readEmergencyContact(cells),
    people: cells.layout.hasParentColumns ? [...readParents(cells, person), person] : [person],
  };
}
