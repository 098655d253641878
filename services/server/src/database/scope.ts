import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

export interface Scope {
  ministry: { id: string };
}

/** The scope of a prepared query, which is given its `ministryId` when it runs. */
export const givenMinistry = { ministry: { id: sql.placeholder("ministryId") } };

/** The caller's own rows of a table. Every query starts from this or from `ownRow`. */
export function ownRows(
  { ministry }: Scope | typeof givenMinistry,
  table: { ministryId: AnyPgColumn },
  ...conditions: (SQLWrapper | undefined)[]
): SQL {
  const all = [sql`${table.ministryId} = ${ministry.id}`, ...conditions.filter((it) => it !== undefined)];
  return sql`(${sql.join(
    all.map((condition) => sql`(${condition})`),
    sql` and `,
  )})`;
}

export function ownRow(caller: Scope, table: { ministryId: AnyPgColumn; id: AnyPgColumn }, id: string): SQL {
  return ownRows(caller, table, sql`${table.id} = ${id}`);
}

/** Like `inArray`, but one parameter however many ids there are. */
export function anyId(column: AnyPgColumn, ids: readonly string[] | SQLWrapper): SQL {
  return sql`${column} = any(${Array.isArray(ids) ? sql.param(ids) : ids}::uuid[])`;
}

/** The column holds this text somewhere. A `%` or `_` in it is only a character. */
export function holdsText(column: AnyPgColumn, text: string): SQL {
  return sql`${column} like ${`%${text.replace(/[\\%_]/g, "\\$&")}%`}`;
}
