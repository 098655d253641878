import { limits, shiftDate } from "@lambkin/domain";
import { z } from "zod";
import { checkRange, id, ids, instant, listOf, localDate, localTime, maybeText, text } from "./fields";
import { route } from "./route";

export const ministryEvent = z.object({
  id: text,
  eventTypeId: text,
  /** Shared by the events of one weekly series. */
  seriesId: maybeText,
  /** The ministry's day on which it starts. */
  date: text,
  startsAt: text,
  endsAt: text,
  cancelled: z.boolean(),
  roomIds: z.array(text),
  kioskTagIds: z.array(text),
});
export type MinistryEvent = z.infer<typeof ministryEvent>;

const eventFields = z.object({
  eventTypeId: id,
  startsAt: instant,
  endsAt: instant,
  roomIds: ids().min(1, "Choose at least one room."),
  kioskTagIds: ids().optional(),
});

export const endsTooSoon = "The end must come after the start.";

const minutes = z
  .int("Enter the length in whole minutes.")
  .min(1, endsTooSoon)
  .max(14 * 24 * 60, "An event can last two weeks at most.");

export const mostServicesInPlan = 8;

/** One event, as a leader would say it. */
export const wallEvent = eventFields
  .pick({ eventTypeId: true, roomIds: true })
  .extend({ date: localDate, time: localTime, minutes });

export const eventPlan = wallEvent
  .omit({ time: true })
  .extend({ id, times: z.array(localTime).min(1).max(mostServicesInPlan), repeatUntil: localDate.optional() })
  .superRefine(({ date, times, repeatUntil = date }, context) => {
    const refuse = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: "custom", path, message });
    const twice = times.findIndex((time, position) => times.indexOf(time) < position);
    if (twice > 0) refuse(["times", twice], "Two services can't start at the same time.");
    if (repeatUntil < date) refuse(["repeatUntil"], "The end can't be before the start.");
    if (repeatUntil > shiftDate(date, { years: limits.seriesYears }))
      refuse(["repeatUntil"], `Repeat for at most ${limits.seriesYears} years.`);
  });

/** The events of a series from one day on: "this and the following". */
const seriesPart = z.object({ seriesId: id, from: localDate });

const eventLoss = z.object({
  events: z.number(),
  /** Check-ins of kids, and of staff. */
  kids: z.number(),
  staff: z.number(),
  kidsInRooms: z.number(),
});
export type EventLoss = z.infer<typeof eventLoss>;

const read = { callers: ["staff"], topics: ["events"] } as const;
const write = { callers: ["admin"], topics: ["events"] } as const;

const withAttendance = { callers: ["admin"], topics: ["events", "attendance"] } as const;

export const eventRoutes = {
  listEvents: route("GET /events", {
    ...read,
    input: z.object({ from: localDate, to: localDate }).superRefine(checkRange),
    output: listOf(ministryEvent),
  }),
  getEvent: route("GET /events/:eventId", {
    ...read,
    input: z.object({ eventId: id }),
    output: ministryEvent,
  }),
  addEvent: route("POST /events", {
    ...write,
    input: eventFields
      .extend({ id })
      .refine((it) => it.endsAt > it.startsAt, { path: ["endsAt"], error: endsTooSoon }),
  }),
  updateEvent: route("PATCH /events/:eventId", {
    ...write,
    input: eventFields.extend({ cancelled: z.boolean() }).partial().extend({ eventId: id }),
  }),
  deleteEvent: route("DELETE /events/:eventId", { ...withAttendance, input: z.object({ eventId: id }) }),
  /** It says `id`, not `eventId`, so that a change to any event of the series makes it stale. */
  getEventLoss: route("GET /events/:id/loss", {
    ...withAttendance,
    input: z.object({ id }),
    output: z.object({ one: eventLoss, following: eventLoss }),
  }),
  /** For each type, the events that start within a day of its last. */
  listLatestEvents: route("GET /events/latest", { ...read, output: listOf(ministryEvent) }),
  planEvents: route("POST /event-plans", { ...write, input: eventPlan }),
  updateSeries: route("PATCH /series/:seriesId", {
    ...write,
    input: wallEvent
      .omit({ date: true })
      .extend({ weekday: z.int().min(0).max(6), cancelled: z.boolean() })
      .partial()
      .extend(seriesPart.shape),
  }),
  deleteSeries: route("DELETE /series/:seriesId", { ...withAttendance, input: seriesPart }),
};
