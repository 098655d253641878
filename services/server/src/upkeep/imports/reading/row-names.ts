import { importFieldNames, type ImportField } from "@lambkin/contract";
import { joinWithAnd, type Named } from "@lambkin/domain";
import { splitCouple, splitName } from "./names";
import type { RowCells } from "./row-cells";

const conjunctionPattern = / and |&/i;
const remarkPattern = / ?\([^)]*\)|^(grand|step)?(ma|pa|mom|mum|dad|mother|father|aunt|uncle) ?[-–:] /gi;

/** The name under `field` without remarks such as "(mom)" or "Grandma - ", with a warning if it had any. */
export function readNameCell(cells: RowCells, field: ImportField): string {
  const singleLineName = cells.given(field, "name") ?? "";
  // In a cell of parents, a line break separates two people.
  const lines = /^parent\dName$/.test(field) ? (cells.text(field) ?? "").split(/\s*\n\s*/) : [];
  const typedName =
    lines.length > 1 ? cells.checked(lines.join(" & "), "name", importFieldNames[field]) : singleLineName;
  const name = typedName.replace(remarkPattern, "").trim();
  if (name !== typedName) cells.warn(`The name “${typedName}” is read as “${name}”.`);
  return name;
}

/** "Name" beside "Last name" may hold the first name alone, or the whole name in either order. */
function removeSurname(name: string, surname: string): string {
  if (name.startsWith(`${surname},`)) return name.slice(surname.length + 1).trim();
  return name.endsWith(` ${surname}`) ? name.slice(0, -surname.length - 1) : name;
}

function parseFullNames(cells: RowCells, text: string, surname: string | null): Named[] {
  const header = cells.layout.columns.fullName?.[0]?.header ?? "";
  const familyName = surname ?? cells.given("householdName", "name");
  // "Juniper, Felix" is a list, and not "Last, First", only under a plural header and beside a surname.
  const isCommaList =
    familyName !== null && !text.startsWith(`${familyName},`) && /children|kids$|names|\(s\)/i.test(header);
  const list = isCommaList ? text.replace(/,( and )?/gi, "&") : text;

  if (surname) {
    const firstNames = list.split(conjunctionPattern).map((name) => removeSurname(name.trim(), surname));
    return firstNames.map((first) => ({ first, last: surname }));
  }
  return conjunctionPattern.test(list) ? splitCouple(list) : [splitName(list)];
}

/** The names of the people whom a row is about: usually one. `last` may be empty. */
export function readNames(cells: RowCells): Named[] {
  const [first, last] = [cells.text("first", "name"), cells.text("last", "name")];
  if (first) return [{ first, last: last ?? splitName(readNameCell(cells, "fullName")).last }];

  const names = parseFullNames(cells, readNameCell(cells, "fullName"), last).filter((name) => name.first);
  if (names.length > 1) {
    const firstNames = joinWithAnd(names.map((name) => name.first));
    cells.warn(`${firstNames} share a row, so each gets all of its details. Check their records.`);
  }
  return names;
}
