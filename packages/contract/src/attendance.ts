import { attendanceStatuses, checkInOutcomes, checkInWays, limits } from "@lambkin/domain";
import { z } from "zod";
import { id, instant, listOf, maybeText, text } from "./fields";
import { route } from "./route";

/** Names either a kid (`personId`) or a staff member (`memberId`). */
export const attendee = z.object({
  personId: maybeText,
  memberId: maybeText,
  roomId: text,
  status: z.enum(attendanceStatuses),
  via: z.enum(checkInWays),
  checkInId: maybeText,
  checkinAt: text,
  arrivedAt: maybeText,
  checkoutAt: maybeText,
  overCapacity: z.boolean(),
  twoTags: z.boolean(),
});
export type Attendee = z.infer<typeof attendee>;

export const checkInFields = z.object({
  eventId: id,
  id,
  kids: z
    .array(z.object({ personId: id, roomId: id }))
    .min(1, "Choose a kid.")
    .max(limits.peopleInFamily),
  /** The time of the tap. Without it, now. */
  at: instant.optional(),
  overrideCapacity: z.boolean().optional(),
});

export const checkInAnswer = z.object({
  claimCode: maybeText,
  kids: z.array(z.object({ personId: text, outcome: z.enum(checkInOutcomes) })),
});
export type CheckInAnswer = z.infer<typeof checkInAnswer>;

const forStaff = { callers: ["staff"], topics: ["attendance"] } as const;

export const attendanceRoutes = {
  checkIn: route("POST /events/:eventId/check-ins", {
    ...forStaff,
    /** `withoutCode` is for one made offline: nobody saw a code, so pickup names the adult. */
    input: checkInFields.extend({ withoutCode: z.boolean().optional() }),
    output: checkInAnswer,
  }),
  listAttendance: route("GET /events/:eventId/attendance", {
    ...forStaff,
    input: z.object({ eventId: id }),
    output: listOf(attendee),
  }),
};
