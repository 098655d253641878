import { missingParts } from "@lambkin/contract";
import { char, index, pgEnum, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { people } from "../families/families.tables";
import { ministryId } from "../setup/ministries.tables";

/** A row lasts from locking a device until it is unlocked or revoked. */
export const kiosks = pgTable(
  "kiosks",
  {
    id: primaryId(),
    ministryId: ministryId(),
    name: text().notNull(),
    tokenHash: text().notNull().unique("kiosks_token_key"),
    createdAt: stampedNow(),
    lastSyncedAt: instant(),
  },
  (t) => [referable(t)],
);

/** The claim codes that each kiosk owns, so that kiosks without a network never print the same one. */
export const kioskCodes = pgTable(
  "kiosk_codes",
  { ministryId: ministryId(), code: char({ length: 4 }).notNull(), kioskId: uuid().notNull() },
  (t) => [
    primaryKey({ columns: [t.ministryId, t.code] }),
    sameMinistry(t, t.kioskId, kiosks).onDelete("cascade"),
  ],
);

export const missingPart = pgEnum("missing_part", missingParts);

/** A printed tag whose kid, room or event was gone when it synced. It stays until an admin has seen to it. */
export const strayCheckIns = pgTable(
  "stray_check_ins",
  {
    id: primaryId(),
    ministryId: ministryId(),
    checkInId: uuid().notNull(),
    /** No foreign key, since the event may be the very thing that is missing. */
    eventId: uuid().notNull(),
    personId: uuid(),
    missing: missingPart().notNull(),
    kidName: text().notNull(),
    roomName: text().notNull(),
    at: instant().notNull(),
  },
  (t) => [
    sameMinistry(t, t.personId, people).onDelete("cascade"),
    unique("stray_check_ins_kid_key").on(t.ministryId, t.checkInId, t.kidName),
    index("stray_check_ins_by_person").on(t.personId),
  ],
);
