import { randomUUID as uuid } from "node:crypto";
import { allClaimCodes, getCheckInIdPrefix, guestRecordOf, rosterFamilyOf } from "@lambkin/domain";
import { sampleSize } from "es-toolkit";
import type { Handlers } from "../handlers";
import attendance from "./attendance";
import { eventsIn } from "./events";
import families from "./families";

// A kiosk's id doubles as its token.
export default {
  addKiosk({ name, replacesId }, { db, now }) {
    const id = uuid();
    const codes = sampleSize(allClaimCodes(), 200);
    db.sessions.delete(replacesId);
    db.sessions.set(id, { kiosk: { id, name, codes, createdAt: now, lastSyncedAt: now } });
    return { id, token: id };
  },
  listKiosks: (_input, { db }) => ({ items: [...db.sessions.values()].flatMap(({ kiosk }) => kiosk ?? []) }),
  revokeKiosk: ({ id }, { db }) => void db.sessions.delete(id),
  unlockKiosk: (_input, { db, caller }) => void db.sessions.delete(caller.token),
  listStrayCheckIns: (_input, { db }) => ({ items: [...db.strayCheckIns.values()] }),
  dismissStrayCheckIn: ({ id }, { db }) => void db.strayCheckIns.delete(id),

  syncRoster(input, context) {
    const page = families.syncDirectory(input, context);
    return { ...page, items: page.items.map(rosterFamilyOf) };
  },
  getKioskPlan: (_input, { db, ministry, caller }) => ({
    ministry,
    events: eventsIn(db).map((event) => ({ ...event, typeName: db.eventTypes.get(event.eventTypeId).name })),
    rooms: [...db.rooms.values()],
    codes: caller.kiosk.codes,
  }),
  getKioskTurnout(_input, { db }) {
    const kidRows = [...db.attendance.values()].filter((row) => row.personId);
    return {
      present: kidRows
        .filter((row) => row.status === "checked_in")
        .map((row) => ({ ...row, checkInIdPrefix: row.checkInId && getCheckInIdPrefix(row.checkInId) })),
      spentCodes: kidRows.flatMap(({ eventId, claimCodes }) =>
        claimCodes.map((claimCode) => ({ eventId, claimCode })),
      ),
    };
  },

  kioskCheckIn({ guest, ...checkIn }, context) {
    const { db, ministry } = context;
    if (guest) families.addFamily(guestRecordOf(guest, ministry.country), context);
    const { kids } = attendance.checkIn(checkIn, context);
    const admittedRows = [...db.attendance.values()].filter((row) => row.checkInId === checkIn.id);
    for (const row of admittedRows)
      Object.assign(row, { via: "kiosk", arrivedAt: null, claimCodes: [checkIn.claimCode] });
    return { claimCode: checkIn.claimCode, kids };
  },
  kioskReprint: (reprint, { db }) => void db.reprints.set(uuid(), reprint),
} satisfies Handlers;
