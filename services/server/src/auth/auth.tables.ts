import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { primaryId, stampedNow } from "../database/columns";
import { members } from "../members/members.tables";

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    email: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    used: boolean().notNull().default(false),
    createdAt: stampedNow(),
  },
  (t) => [index("sign_in_codes_by_email").on(t.email, t.id)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: primaryId(),
    tokenHash: text().notNull().unique("sessions_token_key"),
    email: text().notNull(),
    /** Empty until a ministry is chosen or created. */
    memberId: uuid().references(() => members.id, { onDelete: "cascade" }),
    lastUsedAt: stampedNow(),
  },
  (t) => [index("sessions_by_member").on(t.memberId), index("sessions_by_email").on(t.email)],
);
