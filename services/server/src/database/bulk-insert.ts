import { getTableColumns, is, SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";

type Row = Record<string, unknown>;

function valueOf(column: PgColumn, given: unknown): unknown {
  if (Buffer.isBuffer(given)) return `\\x${given.toString("hex")}`;
  if (given !== undefined) return given;
  return is(column.default, SQL) ? undefined : (column.defaultFn?.() ?? column.default);
}

/** Sends the rows as one JSON parameter. Drizzle's own insert builds one for each value, which is most of its time. */
export function bulkInsert(table: PgTable, rows: readonly Row[]): SQL {
  const columns = Object.entries(getTableColumns(table))
    .filter(([key, column]) => column.defaultFn ?? rows.some((row) => row[key] !== undefined))
    .map(([key, column]) => ({ key, column, name: toSnakeCase(column.name) }));

  const records = rows.map((row) => {
    const record: Row = {};
    for (const { key, column, name } of columns) record[name] = valueOf(column, row[key]);
    return record;
  });
  const names = columns.map(({ name }) => sql.identifier(name));
  const values = columns.map(({ column, name }) =>
    is(column.default, SQL)
      ? sql`coalesce(${sql.identifier(name)}, ${column.default})`
      : sql.identifier(name),
  );
  return sql`insert into ${table} (${sql.join(names, sql`, `)})
    select ${sql.join(values, sql`, `)} from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}
