import { pushPlatforms } from "@lambkin/domain";
import { pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { sessions } from "../auth/auth.tables";
import { ministryId } from "../setup/ministries.tables";

export const pushPlatform = pgEnum("push_platform", pushPlatforms);

/** A phone's token belongs to its session, so whatever ends the session ends the pushes. */
export const pushDevices = pgTable("push_devices", {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  ministryId: ministryId(),
  platform: pushPlatform().notNull(),
  token: text().notNull().unique("push_devices_token_key"),
  bundleId: text(),
});
