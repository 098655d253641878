import { index, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { stampedNow } from "../database/columns";
import { ministryId } from "../setup/ministries.tables";

export const replays = pgTable(
  "replays",
  { keyHash: text().primaryKey(), ministryId: ministryId(), answer: jsonb(), createdAt: stampedNow() },
  (t) => [index("replays_by_age").on(t.createdAt)],
);
