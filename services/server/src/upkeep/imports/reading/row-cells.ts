import {
  requiredName,
  typedText,
  type DateOrder,
  type ImportColumn,
  type ImportField,
} from "@lambkin/contract";
import { limits, type LocalDate } from "@lambkin/domain";
import { groupBy, memoize, sortBy } from "es-toolkit";
import { Refusal } from "../../../http/refusal";
import type { Warn } from "../household";
import type { SheetRow } from "./header-row";
import { isBlank, readPhone } from "./values";

interface FileFacts {
  country: string;
  today: LocalDate;
  dateOrder: DateOrder;
  warn: Warn;
}

/** What is settled once for the whole file. */
export interface Layout extends FileFacts {
  columns: Partial<Record<ImportField, ImportColumn[]>>;
  matchedColumns: ImportColumn[];
  hasParentColumns: boolean;
  /** Remembers, since siblings' rows repeat their parents' numbers. */
  readPhone: (cell: string) => string | undefined;
}

/** Texts need a mobile, so a number for home or work comes last. */
function preference({ header, field }: ImportColumn): number {
  if (!/phone|email/i.test(field ?? "") || /mobile|cell/i.test(header)) return 0;
  return 1 + Number(/home/i.test(header)) + 2 * Number(/work|other|alt|secondary/i.test(header));
}

export function layoutOf(columns: readonly ImportColumn[], facts: FileFacts): Layout {
  return {
    ...facts,
    columns: groupBy(sortBy(columns, [preference]), ({ field }) => field ?? "none"),
    matchedColumns: columns.filter(({ field }) => field !== null),
    hasParentColumns: columns.some(({ field }) => field?.startsWith("parent")),
    readPhone: memoize((cell: string) => readPhone(cell, facts.country)),
  };
}

const schemas = { name: requiredName(), line: typedText(limits.name), note: typedText(limits.note) };

/** One row, read by field. */
export class RowCells {
  constructor(
    readonly layout: Layout,
    readonly row: SheetRow,
    readonly continuesPreviousRow = false,
  ) {}

  warn(message: string): void {
    this.layout.warn(this.row.number, message);
  }

  /** Text that is too long or can't be stored refuses the file, since cutting it could lose half an allergy. */
  checked(text: string, as: keyof typeof schemas, heading: string): string {
    const { data, error } = schemas[as].safeParse(text);
    if (!error) return data;
    throw new Refusal("invalid", `Row ${this.row.number}, “${heading}”: ${error.issues[0]?.message}`);
  }

  /** The field's cells that hold anything. */
  all(field: ImportField, as: keyof typeof schemas = "note"): { text: string; heading: string }[] {
    const filled = [];
    for (const { index, header } of this.layout.columns[field] ?? []) {
      const text = this.row.cells[index];
      if (text) filled.push({ text: this.checked(text, as, header), heading: header });
    }
    return filled;
  }

  /** Just as it was typed. */
  text(field: ImportField, as?: keyof typeof schemas): string | null {
    return this.all(field, as)[0]?.text ?? null;
  }

  /** The same, but "N/A" and the like count as nothing. */
  given(field: ImportField, as?: keyof typeof schemas): string | null {
    const text = this.text(field, as);
    return text === null || isBlank(text) ? null : text;
  }

  /** The first of the field's cells that makes sense. One that doesn't gets a warning, and the person is kept. */
  value<Value>(
    field: ImportField,
    expected: string,
    read: (text: string, heading: string) => Value | undefined,
  ): Value | null {
    for (const { text, heading } of this.all(field)) {
      if (isBlank(text)) continue;
      const value = read(text, heading);
      if (value !== undefined) return value;
      this.warn(`“${text.slice(0, 80)}” under “${heading}” isn't ${expected}, so it is left out.`);
    }
    return null;
  }
}
