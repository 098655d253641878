import { eq, getTableColumns, not, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { findKey } from "es-toolkit";
import type { Orm } from "./database";
import { anyId, ownRows, type Scope } from "./scope";

/** A table that only joins an owner to a set of ids, such as a room to its tags. */
export class Links {
  constructor(
    private readonly table: PgTable & { ministryId: AnyPgColumn },
    private readonly owner: AnyPgColumn,
    private readonly target: AnyPgColumn,
  ) {}

  /** A column for a select: the ids that each row is linked to. */
  idsOf(ownerId: AnyPgColumn): SQL<string[]> {
    // Nested, because Drizzle drops table names from the top level of a one-table select.
    const linked = sql`select ${this.target}::text from ${this.table} where ${this.owner} = ${ownerId} order by 1`;
    return sql`array(${linked})`;
  }

  /** Makes the set exactly these ids. Links that stay are left untouched. */
  async set(orm: Orm, scope: Scope, ownerId: string, ids: readonly string[]): Promise<void> {
    const { table, owner, target } = this;
    await orm.delete(table).where(ownRows(scope, table, eq(owner, ownerId), not(anyId(target, ids))));
    if (ids.length === 0) return;
    const keyOf = (column: AnyPgColumn): string =>
      findKey(getTableColumns(table), (it) => it === column) ?? "";
    const rows = ids.map((id) => ({
      ministryId: scope.ministry.id,
      [keyOf(owner)]: ownerId,
      [keyOf(target)]: id,
    }));
    await orm.insert(table).values(rows).onConflictDoNothing();
  }
}
