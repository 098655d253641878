import { claimCodeLength, limits, releaseVerdicts } from "@lambkin/domain";
import { z } from "zod";
import { id, instant, listOf, requiredText } from "../fields";
import { route } from "../route";
import { attendanceNote, attendee, checkInAnswer, kidVisit } from "./records";

/** The header in which a device says what its clock reads, so that its taps can be put in their true order. */
export const deviceTimeHeader = "device-time";

/** `at` is the time of the tap. Without it, now. */
const tap = z.object({ eventId: id, at: instant.optional() });

/** The leader went ahead without the server's answer. It is too late to refuse, so any doubt is recorded. */
const offline = z.boolean().optional();
const overrideCapacity = z.boolean().optional();

const seat = z.object({ personId: id, roomId: id });
const oneFamily = <Kid extends z.ZodType>(kid: Kid): z.ZodArray<Kid> =>
  z.array(kid).min(1, "Choose a kid.").max(limits.peopleInFamily);

export const checkInFields = tap.extend({ id, kids: oneFamily(seat), overrideCapacity });

const fullNameLength = 2 * limits.name + 1;
export const collectorName = requiredText(fullNameLength, "Enter the adult's name.");

const forStaff = { callers: ["staff"], topics: ["attendance"] } as const;

export const attendanceRoutes = {
  checkIn: route("POST /events/:eventId/check-ins", {
    ...forStaff,
    /** `withoutCode` is for when no parent is there to be given one. Pickup then names the adult. */
    input: checkInFields.extend({ withoutCode: z.boolean().optional(), offline }),
    output: checkInAnswer,
  }),
  undoCheckIn: route("POST /events/:eventId/undos", {
    ...forStaff,
    /** With `checkInId`, only that check-in is undone. Without it, all of the kid's attendance at the event is. */
    input: tap.extend({ personId: id, checkInId: id.nullish() }),
  }),
  markArrived: route("POST /events/:eventId/arrivals", { ...forStaff, input: tap.extend({ personId: id }) }),
  moveKid: route("POST /events/:eventId/moves", {
    ...forStaff,
    input: tap.extend({ ...seat.shape, overrideCapacity, offline }),
  }),

  /** Anything but `released` frees nobody. It is an answer and not a refusal, so that its record is kept. */
  checkOut: route("POST /events/:eventId/check-outs", {
    ...forStaff,
    input: tap.extend({
      id,
      /** `checkInId` is the check-in that the room knew of. */
      kids: oneFamily(seat.extend({ checkInId: id.nullish() })),
      claimCode: z.string().length(claimCodeLength).regex(/^\d+$/, "Enter the 4 digits.").optional(),
      adult: z.object({ id: id.optional(), name: collectorName }).optional(),
      offline,
    }),
    output: z.object({ verdict: z.enum(releaseVerdicts) }),
  }),
  /** A pickup that the room's own device turned away. */
  recordRefusedPickup: route("POST /events/:eventId/refused-pickups", {
    ...forStaff,
    input: tap.extend({
      kind: z.enum(["mismatch", "barred_adult"]),
      personIds: z.array(id).max(limits.peopleInFamily),
      roomId: id.optional(),
      adultName: collectorName.optional(),
    }),
  }),
  recordUnlistedPickup: route("POST /events/:eventId/unlisted-pickups", {
    ...forStaff,
    input: tap.extend({
      roomId: id.optional(),
      kidName: requiredText(fullNameLength, "Enter the kid's name."),
      adultName: collectorName,
    }),
  }),

  startServing: route("PUT /events/:eventId/staff/:memberId", {
    ...forStaff,
    input: tap.extend({ memberId: id, roomId: id }),
  }),
  stopServing: route("POST /events/:eventId/staff/:memberId/leave", {
    ...forStaff,
    /** With `undo` they never served. Without it they did, and have left. */
    input: tap.extend({ memberId: id, undo: z.boolean().optional() }),
  }),

  listAttendance: route("GET /events/:eventId/attendance", {
    ...forStaff,
    input: z.object({ eventId: id }),
    output: listOf(attendee),
  }),
  listAttendanceNotes: route("GET /events/:eventId/record", {
    ...forStaff,
    input: z.object({ eventId: id }),
    output: listOf(attendanceNote),
  }),
  getKidHistory: route("GET /people/:personId/attendance", {
    callers: ["staff"],
    topics: ["attendance", "events"],
    input: z.object({ personId: id }),
    output: z.object({ visits: z.array(kidVisit), notes: z.array(attendanceNote) }),
  }),
};
