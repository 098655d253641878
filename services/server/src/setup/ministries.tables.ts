/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle reads row types from the builders */
import { pgTable, text, uuid } from "drizzle-orm/pg-core";
import { primaryId, stampedNow } from "../database/columns";

export const ministries = pgTable("ministries", {
  id: primaryId(),
  name: text().notNull(),
  timezone: text().notNull(),
  country: text().notNull(),
  createdAt: stampedNow(),
});

/** The column that every row of a ministry carries, and by which it goes when the ministry does. */
export const ministryId = () =>
  uuid()
    .notNull()
    .references(() => ministries.id, { onDelete: "cascade" });
