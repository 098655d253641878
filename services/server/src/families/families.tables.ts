import { careFields, genders, personKinds, pickupKinds } from "@lambkin/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { explained } from "../http/refusal";
import { members } from "../members/members.tables";
import { ministryId } from "../setup/ministries.tables";
import { tags } from "../setup/setup.tables";

export const personKind = pgEnum("person_kind", personKinds);
export const gender = pgEnum("gender", genders);
export const pickupKind = pgEnum("pickup_kind", pickupKinds);
export const careField = pgEnum("care_field", careFields);

export const families = pgTable(
  "families",
  {
    id: primaryId(),
    ministryId: ministryId(),
    address: text(),
    emergencyName: text(),
    emergencyPhone: text(),
    needsReview: boolean().notNull().default(false),
    reviewNote: text(),
    archivedAt: instant(),
    createdAt: stampedNow(),
  },
  (t) => [referable(t)],
);

export const people = pgTable(
  "people",
  {
    id: primaryId(),
    ministryId: ministryId(),
    familyId: uuid().notNull(),
    position: integer().notNull().generatedByDefaultAsIdentity(),
    kind: personKind().notNull(),
    first: text().notNull(),
    last: text().notNull(),
    birthdate: date(),
    gender: gender(),
    school: text(),
    grade: integer(),
    allergies: text(),
    specialNeeds: text(),
    phone: text(),
    email: text(),
    noTexts: boolean().notNull().default(false),
    portalMemberId: uuid(),
    archivedAt: instant(),
    createdAt: stampedNow(),
  },
  (t) => [
    referable(t),
    sameMinistry(t, t.familyId, families).onDelete("cascade"),
    sameMinistry(t, t.portalMemberId, members),
    index("people_by_family").on(t.familyId),
    unique(
      explained("people_portal_key", "email", "Another parent is already on the portal with this email."),
    ).on(t.portalMemberId),
    check("people_named", sql`${t.first} <> '' and ${t.last} <> ''`),
    check("people_grade_range", sql`${t.grade} between -1 and 12`),
    check("people_phone_e164", sql`${t.phone} ~ '^[+][1-9][0-9]+$'`),
    check(
      explained("people_portal_needs_email", "email", "The portal is for parents with an email."),
      sql`${t.portalMemberId} is null or (${t.kind} = 'parent' and ${t.email} is not null and ${t.archivedAt} is null)`,
    ),
  ],
);

export const personTags = pgTable(
  "person_tags",
  { ministryId: ministryId(), personId: uuid().notNull(), tagId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.personId, t.tagId] }),
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.tagId, tags).onDelete("cascade"),
    index("person_tags_by_tag").on(t.tagId),
  ],
);

export const pickupAdults = pgTable(
  "pickup_adults",
  {
    id: primaryId(),
    ministryId: ministryId(),
    kidId: uuid().notNull(),
    kind: pickupKind().notNull(),
    name: text().notNull(),
    note: text(),
    parentId: uuid(),
    createdAt: stampedNow(),
  },
  (t) => [
    sameMinistry(t, t.kidId, people).onDelete("cascade"),
    // No cascade: deleting a barred parent must unlink this row and keep the bar, by name.
    sameMinistry(t, t.parentId, people),
    index("pickup_adults_by_kid").on(t.kidId),
    index("pickup_adults_by_parent").on(t.parentId),
  ],
);

export const careChanges = pgTable(
  "care_changes",
  {
    id: primaryId(),
    ministryId: ministryId(),
    personId: uuid().notNull(),
    field: careField().notNull(),
    before: text(),
    after: text(),
    /** Empty where a guest family typed it at a kiosk. */
    memberId: uuid(),
    changedAt: stampedNow(),
  },
  (t) => [
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    sameMinistry(t, t.memberId, members),
    index("care_changes_by_person").on(t.personId),
  ],
);

/** Left by a merge, so that a write or an import that names the old person reaches the kept one. */
export const mergedPeople = pgTable(
  "merged_people",
  { oldId: uuid().primaryKey(), oldName: text(), ministryId: ministryId(), keptId: uuid().notNull() },
  (t) => [sameMinistry(t, t.keptId, people).onDelete("cascade"), index("merged_people_by_kept").on(t.keptId)],
);
