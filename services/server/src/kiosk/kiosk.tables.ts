import { char, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, primaryId, referable, sameMinistry, stampedNow } from "../database/columns";
import { ministryId } from "../setup/ministries.tables";

export const kiosks = pgTable(
  "kiosks",
  {
    id: primaryId(),
    ministryId: ministryId(),
    name: text().notNull(),
    /** Emptied when the kiosk is unlocked or revoked. */
    tokenHash: text().unique("kiosks_token_key"),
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
