import { limits } from "@lambkin/domain";
import { maxBy } from "es-toolkit";
import { unzipSync } from "fflate";
import Papa from "papaparse";
import readWorkbook from "read-excel-file/universal";
import { Refusal } from "../../../http/refusal";
import { findHeader, headerSearchRows, type SheetRow } from "./header-row";

export interface Sheet {
  name: string;
  /** Without the empty ones. */
  rows: SheetRow[];
}

const mostColumns = 500;
const saveAgain = "In your spreadsheet app, save it as “CSV UTF-8” or as .xlsx, then try again.";

export const tooManyRows = (): Refusal =>
  new Refusal(
    "too_large",
    `This file has more than ${limits.importRows.toLocaleString("en-US")} rows. Split it, keeping each family together, and import the parts.`,
  );

/** Undoes the two ways that a CSV keeps a spreadsheet from treating text as a formula or a number. */
function unguarded(cell: string): string {
  return /^="(.*)"$/.exec(cell)?.[1] ?? cell.replace(/^'(?='*[=+\-@])/, "");
}

function addRow(rows: SheetRow[], number: number, all: string[]): void {
  const width = all.findLastIndex(Boolean) + 1;
  if (width > mostColumns) {
    throw new Refusal("too_large", `Row ${number} has more than ${mostColumns} columns. Remove some.`);
  }
  if (width > 0) rows.push({ number, cells: all.slice(0, mostColumns) });
  if (rows.length > limits.importRows + headerSearchRows) throw tooManyRows();
}

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal("invalid", `This file isn't UTF-8 text or an .xlsx workbook. ${saveAgain}`);
  }
}

/** The one under which the headings make most sense. Counting separators is fooled by a title or by addresses. */
function delimiterOf(text: string): string {
  const opening = text.slice(0, 100_000);
  const sense = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, newline: "\n", skipEmptyLines: "greedy" });
    const header = findHeader(data.map((cells, number) => ({ number, cells: cells.slice(0, mostColumns) })));
    return header ? header.known * mostColumns + header.row.cells.length : 0;
  };
  return maxBy([",", ";", "\t", "|"], sense) ?? ",";
}

function readCsv(bytes: Uint8Array): Sheet {
  const text = textOf(bytes).replace(/\r*\n|\r/g, "\n");
  if (text.includes("\0")) throw new Refusal("invalid", `This file isn't plain UTF-8 text. ${saveAgain}`);
  const delimiter = delimiterOf(text);
  const spaceBeforeQuote = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, "g");

  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(`${text.replace(spaceBeforeQuote, "$1$2")}\n`, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole file first, however many lines it has.
    fastMode: false,
    step: ({ data, errors }) => {
      number += 1;
      if (errors.length > 0) {
        throw new Refusal("invalid", `Row ${number} has a stray quotation mark. Remove it and try again.`);
      }
      addRow(
        rows,
        number,
        data.map((cell) => unguarded(cell.trim())),
      );
    },
  });
  return { name: "", rows };
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? "#DATE";
  return String((cell as string | number | boolean | null) ?? "");
}

function checkUnpackedSize(bytes: Uint8Array): void {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  if (size <= limits.importUnpackedBytes) return;
  throw new Refusal(
    "too_large",
    `This workbook unpacks to over ${limits.importUnpackedBytes / 2 ** 20} MB. Save just the sheet of people as “CSV UTF-8”, then try again.`,
  );
}

async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => {
      const rows: SheetRow[] = [];
      data.forEach((cells, index) => addRow(rows, index + 1, cells.map(cellText)));
      return { name: sheet, rows };
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal("invalid", `This file is damaged, or isn't an .xlsx workbook. ${saveAgain}`);
  }
}

/** Every cell of a file as trimmed text, with a workbook's dates as YYYY-MM-DD. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const isZip = [0x50, 0x4b, 0x03, 0x04].every((byte, at) => bytes[at] === byte);
  return isZip ? readXlsx(bytes) : [readCsv(bytes)];
}
