import { attendanceNoteKinds, attendanceStatuses, checkInOutcomes, checkInWays } from "@lambkin/domain";
import { z } from "zod";
import { maybeText, text } from "../fields";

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
  firstTime: z.boolean(),
  /** For checking a parent's tag offline. No screen shows them. */
  claimCodes: z.array(text),
});
export type Attendee = z.infer<typeof attendee>;

export const checkInAnswer = z.object({
  claimCode: maybeText,
  kids: z.array(z.object({ personId: text, outcome: z.enum(checkInOutcomes) })),
});
export type CheckInAnswer = z.infer<typeof checkInAnswer>;

export const attendanceNote = z.object({
  id: text,
  kind: z.enum(attendanceNoteKinds),
  eventId: text,
  /** Empty for a code that matched nobody. */
  personId: maybeText,
  roomId: maybeText,
  /** As typed, for a kid with no `personId`. */
  kidName: maybeText,
  adultName: maybeText,
  /** The leader. Empty for what happened at a kiosk. */
  memberId: maybeText,
  at: text,
});
export type AttendanceNote = z.infer<typeof attendanceNote>;

/** One event that a kid attended. */
export const kidVisit = attendee
  .pick({ roomId: true, checkinAt: true, checkoutAt: true })
  .extend({ eventId: text, eventTypeId: text, startsAt: text, endsAt: text });
export type KidVisit = z.infer<typeof kidVisit>;
