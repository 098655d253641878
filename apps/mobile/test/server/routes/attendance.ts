import { randomUUID as uuid } from "node:crypto";
import { admissionFor, allClaimCodes, gravestVerdict, pickupListsOf, releaseVerdict } from "@lambkin/domain";
import { refuse, rowOf, type Handlers } from "../handlers";

const where = (table, field, id) => [...table.values()].filter((row) => row[field] === id);

function put(db, { eventId, personId = null, memberId = null, at, ...fields }) {
  const key = eventId + (personId ?? memberId);
  db.attendance.set(key, {
    ...{ eventId, personId, memberId, via: "manual", checkInId: null, checkinAt: at, arrivedAt: at },
    ...{ overCapacity: false, twoTags: false, firstTime: false, claimCodes: [] },
    ...db.attendance.get(key),
    ...fields,
  });
}

const present = { status: "checked_in", checkoutAt: null };
const leftAt = (at) => ({ at, status: "checked_out", checkoutAt: at });

function note({ db, caller, now }, fields) {
  const blank = { id: uuid(), personId: null, roomId: null, kidName: null, adultName: null };
  db.attendanceNotes.set(blank.id, { ...blank, memberId: caller.member.id, at: now, ...fields });
}

export default {
  checkIn({ id, eventId, kids, ...tap }, { db, now }) {
    const { at = now } = tap;
    const claimCodes = tap.withoutCode || tap.offline ? [] : [allClaimCodes()[db.checkIns.set(id).size]];
    const answers = kids.map(({ personId, roomId }) => {
      const kidsIn = where(db.attendance, "eventId", eventId).filter(
        (row) => row.roomId === roomId && row.personId && !row.checkoutAt,
      ).length;
      const room = { ...rowOf(db.rooms, roomId), kidsIn };
      const { outcome, as } = admissionFor({ ...tap, at }, room, db.attendance.get(eventId + personId));
      if (as === "in") put(db, { eventId, personId, roomId, at, checkInId: id, claimCodes, ...present });
      return { personId, outcome };
    });
    if (!tap.offline && answers.every(({ outcome }) => outcome !== "admitted"))
      refuse(answers[0].outcome, "Nobody was checked in.");
    return { claimCode: claimCodes[0] ?? null, kids: answers };
  },
  undoCheckIn({ eventId, personId }, context) {
    context.db.attendance.delete(eventId + personId);
    note(context, { kind: "undo", eventId, personId });
  },
  markArrived: (tap, { db, now }) => put(db, { ...tap, arrivedAt: now }),
  moveKid({ eventId, personId, roomId }, context) {
    put(context.db, { eventId, personId, roomId });
    note(context, { kind: "move", eventId, personId, roomId });
  },

  checkOut({ eventId, kids, offline, ...claim }, context) {
    const { db, now } = context;
    const everyone = [...db.families.values()].flatMap((family) => family.people);
    const verdicts = kids.map(({ personId }) => {
      const kid = everyone.find(({ id }) => id === personId);
      const lists = pickupListsOf(kid, rowOf(db.families, kid.familyId).people);
      return releaseVerdict(db.attendance.get(eventId + personId), lists, claim);
    });
    const verdict = offline ? "released" : gravestVerdict(verdicts);
    for (const { personId, roomId } of verdict === "released" ? kids : []) {
      put(db, { eventId, personId, roomId, ...leftAt(claim.at ?? now) });
      if (claim.adult) note(context, { kind: "named_adult", eventId, personId, adultName: claim.adult.name });
    }
    return { verdict };
  },
  recordRefusedPickup: ({ personIds: [personId = null], ...refusal }, context) =>
    note(context, { ...refusal, personId }),
  recordUnlistedPickup: (pickup, context) => note(context, { ...pickup, kind: "unlisted_pickup" }),

  startServing: (duty, { db, now }) => put(db, { at: now, ...duty, ...present }),
  stopServing: ({ eventId, memberId, undo }, { db, now }) =>
    undo ? void db.attendance.delete(eventId + memberId) : put(db, { eventId, memberId, ...leftAt(now) }),

  listAttendance: ({ eventId }, { db }) => ({ items: where(db.attendance, "eventId", eventId) }),
  listAttendanceNotes: ({ eventId }, { db }) => ({ items: where(db.attendanceNotes, "eventId", eventId) }),
  getKidHistory: ({ personId }, { db }) => ({
    visits: where(db.attendance, "personId", personId).map((row) => ({
      ...db.events.get(row.eventId),
      ...row,
    })),
    notes: where(db.attendanceNotes, "personId", personId),
  }),
} satisfies Handlers;
