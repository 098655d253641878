import { groupAudiences, groupKinds, type GroupRule } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { people } from "../families/families.tables";
import { explained } from "../http/refusal";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";

export const groupKind = pgEnum("group_kind", groupKinds);
export const groupAudience = pgEnum("group_audience", groupAudiences);

export const groups = pgTable(
  "groups",
  {
    id: primaryId(),
    ministryId: ministryId(),
    name: text().notNull(),
    kind: groupKind().notNull(),
    audience: groupAudience().notNull(),
    rules: jsonb().$type<GroupRule[]>().notNull().default([]),
  },
  (t) => [
    referable(t),
    check(
      explained("groups_rules_are_smart", "rules", "Only a smart group has rules."),
      sql`${t.kind} = 'smart' or ${t.rules} = '[]'`,
    ),
  ],
);

/** Managed groups only. A smart group's members are never stored. */
export const groupMembers = pgTable(
  "group_members",
  { ministryId: ministryId(), groupId: uuid().notNull(), personId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.groupId, t.personId] }),
    sameMinistry(t, t.groupId, groups).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    index("group_members_by_person").on(t.personId),
  ],
);

export const checklistItems = pgTable(
  "checklist_items",
  {
    id: primaryId(),
    ministryId: ministryId(),
    groupId: uuid().notNull(),
    title: text().notNull(),
    position: integer().notNull().generatedByDefaultAsIdentity(),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.groupId, groups).onDelete("cascade"),
    index("checklist_items_by_group").on(t.groupId),
  ],
);

/** Tied to the person and not to their membership, so a kid who leaves a group and returns keeps their ticks. */
export const checklistTicks = pgTable(
  "checklist_ticks",
  {
    ministryId: ministryId(),
    itemId: uuid().notNull(),
    personId: uuid().notNull(),
    done: boolean().notNull(),
    updatedBy: uuid().notNull(),
    updatedAt: stampedNow(),
  },
  (t) => [
    primaryKey({ columns: [t.itemId, t.personId] }),
    sameMinistry(t, t.itemId, checklistItems).onDelete("cascade"),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.updatedBy, members),
    index("checklist_ticks_by_person").on(t.personId),
  ],
);
