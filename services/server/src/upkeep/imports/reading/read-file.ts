import type { ColumnChoices, DateOrder, ImportQuestion, ImportReport } from "@lambkin/contract";
import { joinWithAnd, limits, type LocalDate } from "@lambkin/domain";
import { isEqual, maxBy } from "es-toolkit";
import { invalidField, Refusal } from "../../../http/refusal";
import type { Household, Warn } from "../household";
import { matchColumns } from "./columns";
import { combineRows } from "./combine-rows";
import { settleDateOrder } from "./dates";
import { groupRows } from "./grouping";
import { findHeader, type SheetRow } from "./header-row";
import { columnQuestions, leftOutWarnings } from "./left-out";
import { layoutOf, RowCells, type Layout } from "./row-cells";
import { readRow } from "./row-household";
import { readSheets, tooManyRows, type Sheet } from "./sheets";

export interface ReadRequest {
  bytes: Uint8Array;
  country: string;
  today: LocalDate;
  columns?: ColumnChoices;
  dateOrder?: DateOrder;
  sheet?: number;
}

export interface Reading extends Pick<
  ImportReport,
  "sheets" | "columns" | "doubtfulDate" | "questions" | "warnings" | "rowsLeftOut"
> {
  households: Household[];
}

const noNames =
  "No column of first and last names was found. Choose where they are, or head that column “Name” in the file.";

/** Those with headings that we know. Failing that, the longest. */
function sheetsOfPeople(sheets: Sheet[]): Sheet[] {
  const known = sheets.filter(({ rows }) => rows.length > 1 && (findHeader(rows)?.known ?? 0) > 1);
  const longest = maxBy(sheets, ({ rows }) => rows.length);
  return known.length === 0 && longest ? [longest] : known;
}

function tableOf({ rows: all }: Sheet): { header: SheetRow; rows: SheetRow[] } {
  const header = findHeader(all)?.row;
  // Lists that were pasted together repeat their headings.
  const rows = all.filter((row) => header && row.number > header.number && !isEqual(row.cells, header.cells));
  if (!header || rows.length === 0) {
    throw new Refusal("invalid", "This file lists nobody. It needs a row of headings, with people under it.");
  }
  if (rows.length > limits.importRows) throw tooManyRows();

  // Some programs end every row but the headings with a separator, which is harmless.
  const longer = rows.filter(({ cells }) => cells.length > header.cells.length);
  const spilled = longer.find(
    ({ cells }) => longer.length < rows.length || cells.slice(header.cells.length).some(Boolean),
  );
  if (!spilled) return { header, rows };
  throw new Refusal(
    "invalid",
    `Row ${spilled.number} has more cells than there are headings, so they may be in the wrong columns. Put quotes around text that holds a comma, or add the missing heading.`,
  );
}

function readHouseholds(rows: SheetRow[], layout: Layout): Pick<Reading, "households" | "rowsLeftOut"> {
  const listed = rows.flatMap((row) => {
    const household = readRow(new RowCells(layout, row));
    if (!household) layout.warn(row.number, "This row has no first name, and is left out.");
    return household ?? [];
  });

  const households: Household[] = [];
  let rowsLeftOut = rows.length - listed.length;
  for (const group of groupRows(listed)) {
    const household = combineRows(group, layout.warn);
    if (household.people.length > 0) households.push(household);
    else rowsLeftOut += group.length;
  }
  return { households, rowsLeftOut };
}

/** From a file's bytes to its families. It knows nothing of who is already in the ministry. */
export async function readFile(request: ReadRequest): Promise<Reading> {
  const { bytes, country, today, columns: choices = {} } = request;
  const sheets = sheetsOfPeople(await readSheets(bytes));
  const sheet = sheets[request.sheet ?? 0];
  if (!sheet) throw invalidField("sheet", "This file has no such sheet.");
  const { header, rows } = tableOf(sheet);
  const columns = matchColumns(header.cells, rows, choices);

  const born = columns.find(({ field }) => field === "birthdate");
  const birthdates = born ? rows.map(({ cells }) => cells[born.index] ?? "") : [];
  const { order, doubtful } = settleDateOrder(born?.header ?? "", birthdates);

  const questions: ImportQuestion[] = columnQuestions(columns, choices);
  if (sheets.length > 1 && request.sheet === undefined) {
    const names = joinWithAnd(sheets.map(({ name }) => `“${name}”`));
    questions.unshift({
      about: "sheet",
      message: `The sheets ${names} each list people. Choose one at a time.`,
    });
  }
  if (doubtful && !request.dateOrder) {
    const row = rows[birthdates.indexOf(doubtful)]?.number;
    const message = `This file doesn't settle whether the day or the month comes first in a date such as ${doubtful} (row ${row}). Choose the date order.`;
    questions.push({ about: "dateOrder", message });
  }

  const warnings = leftOutWarnings(columns, header, rows);
  const warn: Warn = (row, message) => warnings.push({ row, message });
  const layout = layoutOf(columns, { country, today, dateOrder: request.dateOrder ?? order, warn });
  const hasNames = layout.columns.fullName ?? layout.columns.first;
  const listed = readHouseholds(hasNames ? rows : [], layout);
  if (listed.households.length === 0) questions.unshift({ about: "columns", message: noNames });
  return {
    ...listed,
    sheets: sheets.map(({ name }) => name).filter(Boolean),
    columns,
    doubtfulDate: doubtful ?? null,
    questions,
    warnings,
  };
}
