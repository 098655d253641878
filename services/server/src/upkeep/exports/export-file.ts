import { formatGrade, formatPhone, type CsvCell, type Place } from "@lambkin/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { people } from "../../families/families.tables";
import { members } from "../../members/members.tables";
import { writeList } from "../list-cell";

/** A value that needs more than the usual to be readable. `write` never gets null. */
export interface Worded {
  value: SQLWrapper;
  write: (value: never, place: Place) => CsvCell;
}

/** One CSV file of the export, with a row for each of a table's. */
export interface ExportFile {
  name: string;
  of: PgTable & { ministryId: AnyPgColumn };
  order: SQLWrapper[];
  /** By heading. Times come out in the ministry's zone, and booleans as Yes or No. */
  columns: Record<string, SQLWrapper | Worded>;
}

/** A column of the row that an id points at. */
export function lookUp(column: AnyPgColumn, id: SQLWrapper): SQL {
  return sql`(select ${column} from ${column.table} where ${column.table}.id = ${id})`;
}

export const personNamed = (id: AnyPgColumn): SQL =>
  sql`(select first || ' ' || last from ${people} where ${people.id} = ${id})`;

export const memberNamed = (id: AnyPgColumn): SQL => lookUp(members.name, id);

export const asGrade = (value: SQLWrapper): Worded => ({ value, write: formatGrade });

export const asPhone = (value: SQLWrapper): Worded => ({
  value,
  write: (phone: string, { country }) => formatPhone(phone, country),
});

/** `checked_in` as "checked in". */
export const asWords = (value: SQLWrapper): SQL => sql`replace(${value}::text, '_', ' ')`;

/** In one cell: an item for each row whose `owner` is this id. */
export function listed(item: SQL, owner: AnyPgColumn, id: AnyPgColumn, only: SQL = sql`true`): Worded {
  return {
    value: sql`array(select ${item} from ${owner.table} where ${owner} = ${id} and ${only} order by 1)`,
    write: writeList,
  };
}
