import { memberStatuses, roles } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import { boolean, check, pgEnum, pgTable, text, unique } from "drizzle-orm/pg-core";
import { instant, primaryId, referable } from "../database/columns";
import { explained } from "../http/refusal";
import { ministryId } from "../setup/ministries.tables";

export const memberRole = pgEnum("member_role", roles);
export const memberStatus = pgEnum("member_status", memberStatuses);

/** History names its members, so a row outlives its account: it is disabled and emptied, never deleted. */
export const members = pgTable(
  "members",
  {
    id: primaryId(),
    ministryId: ministryId(),
    /** The account. A helper has none. */
    email: text(),
    name: text().notNull(),
    phone: text(),
    role: memberRole().notNull(),
    status: memberStatus().notNull().default("invited"),
    canText: boolean().notNull().default(false),
    joinedAt: instant(),
  },
  (t) => [
    referable(t),
    unique(explained("members_email_key", "email", "Someone here already has this email.")).on(
      t.email,
      t.ministryId,
    ),
    check("members_email_lower_case", sql`${t.email} = lower(${t.email})`),
    check(
      explained("members_admin_has_email", "email", "An admin needs an email to sign in with."),
      sql`${t.role} <> 'admin' or ${t.email} is not null or ${t.status} = 'disabled'`,
    ),
  ],
);
