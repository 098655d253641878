import { z } from "zod";
import { checkRange, id, ids, instant, listOf, localDate, maybeText, text } from "./fields";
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

const read = { callers: ["staff"], topics: ["events"] } as const;
const write = { callers: ["admin"], topics: ["events"] } as const;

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
};
