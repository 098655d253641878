import type { ColumnChoices, DateOrder, ImportQuestion, ImportReport } from "@lambkin/contract";
import { joinWithAnd, type LocalDate } from "@lambkin/domain";
import { maxBy } from "es-toolkit";
import { invalidField } from "../../../http/refusal";
import type { Household, Warn } from "../household";
import { matchColumns } from "./columns";
import { combineRows } from "./combine-rows";
import { settleDateOrder } from "./dates";
import { removeRepeatedPeople, warnOfKidsWithoutParents, warnOfUnrelatedRows } from "./family-checks";
import { groupRows } from "./grouping";
import { findHeader, type SheetRow } from "./header-row";
import { splitColumnsByKid } from "./kid-columns";
import { columnQuestions, findCustodyInCareNotes, leftOutWarnings } from "./left-out";
import { layoutOf, type Layout } from "./row-cells";
import { readRows } from "./row-household";
import { readSheets, type Sheet } from "./sheets";
import { extractTable } from "./table";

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

function readHouseholds(
  rows: SheetRow[],
  layouts: Layout[],
  warn: Warn,
): Pick<Reading, "households" | "rowsLeftOut"> {
  const rowHouseholds = readRows(rows, layouts);
  const combinedHouseholds: Household[] = [];
  let rowsLeftOut = rows.length - rowHouseholds.length;
  for (const group of groupRows(rowHouseholds)) {
    warnOfUnrelatedRows(group, warn);
    const household = combineRows(group, warn);
    if (household.people.length > 0) combinedHouseholds.push(household);
    else rowsLeftOut += group.length;
  }
  const households = removeRepeatedPeople(combinedHouseholds, warn);
  warnOfKidsWithoutParents(households, warn);
  return { households, rowsLeftOut };
}

/** From a file's bytes to its families. It knows nothing of who is already in the ministry. */
export async function readFile(request: ReadRequest): Promise<Reading> {
  const { bytes, country, today, columns: choices = {} } = request;
  const sheets = sheetsOfPeople(await readSheets(bytes));
  const sheet = sheets[request.sheet ?? 0];
  if (!sheet) throw invalidField("sheet", "This file has no such sheet.");
  const { header, rows } = extractTable(sheet);
  const columns = matchColumns(header.cells, rows, choices);

  const birthdateColumns = columns.filter(({ field }) => field === "birthdate");
  const getBirthdates = ({ cells }: SheetRow): string[] =>
    birthdateColumns.map(({ index }) => cells[index] ?? "");
  const { order, doubtful } = settleDateOrder(birthdateColumns[0]?.header ?? "", rows.flatMap(getBirthdates));

  const questions: ImportQuestion[] = columnQuestions(columns, choices);
  if (sheets.length > 1 && request.sheet === undefined) {
    const names = joinWithAnd(sheets.map(({ name }) => `“${name}”`));
    questions.unshift({
      about: "sheet",
      message: `The sheets ${names} each list people. Choose one at a time.`,
    });
  }
  if (doubtful && !request.dateOrder) {
    const row = rows.find((candidate) => getBirthdates(candidate).includes(doubtful))?.number;
    const message = `This file doesn't settle whether the day or the month comes first in a date such as ${doubtful} (row ${row}). Choose the date order.`;
    questions.push({ about: "dateOrder", message });
  }

  const warnings = [...leftOutWarnings(columns, header, rows), ...findCustodyInCareNotes(columns, rows)];
  const warn: Warn = (row, message) => warnings.push({ row, message });
  const facts = { country, today, dateOrder: request.dateOrder ?? order, warn };
  const layouts = splitColumnsByKid(columns).map((kidColumns) => layoutOf(kidColumns, facts));
  const listed = readHouseholds(rows, layouts, warn);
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
