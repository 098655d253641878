/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle reads row types from the builders */
import type { Instant } from "@lambkin/domain";
import { getTableName } from "drizzle-orm";
import { customType, foreignKey, unique, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";
import { snakeCase } from "es-toolkit";

/** Time comes from this process, never from SQL's now(), so that a test can set the clock. */
export const now = (): Instant => new Date().toISOString();

/** A timestamptz, read and written as the ISO text that the API uses. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => "timestamp with time zone",
  fromDriver: (value) => new Date(value).toISOString(),
});

export const stampedNow = () => instant().notNull().$defaultFn(now);

export const primaryId = () => uuid().primaryKey().defaultRandom();

interface Owned {
  ministryId: AnyPgColumn;
}

/** Lets other tables point at this one through `sameMinistry`. */
export function referable({ ministryId, id }: Owned & { id: AnyPgColumn }) {
  return unique(`${getTableName(id.table)}_ministry_key`).on(ministryId, id);
}

/** A foreign key that includes the ministry, so that a row can never point into another one. */
export function sameMinistry(from: Owned, column: AnyPgColumn, to: Owned & { id: AnyPgColumn }) {
  return foreignKey({
    name: `${getTableName(column.table)}_${snakeCase(column.name)}_fk`,
    columns: [from.ministryId, column],
    foreignColumns: [to.ministryId, to.id],
  });
}
