import { periods, streakCountings, type RangeChoice } from "@lambkin/domain";
import { z } from "zod";
import { checkRange, id, listOf, localDate, maybeText, text } from "./fields";
import { route } from "./route";

const countedEvent = z.object({
  id: text,
  seriesId: maybeText,
  date: text,
  startsAt: text,
  endsAt: text,
  /** No kid was checked in to it. */
  empty: z.boolean(),
});
export type CountedEvent = z.infer<typeof countedEvent>;

const kidStreak = z.object({
  personId: text,
  current: z.number(),
  longest: z.number(),
  attended: z.number(),
  outOf: z.number(),
  /** `current`, counted back past the range's start. */
  overall: z.number(),
  driftingFor: z.number(),
  /** Up to the range's end, however long before its start. */
  lastSeen: maybeText,
  /** A "1" or "0" for each of the report's events. */
  presence: text,
  /** The kid's figures before the report's first event, where `overall` or `lastSeen` can depend on them. */
  prior: z.object({ current: z.number(), lastSeen: maybeText }).optional(),
});
export type KidStreak = z.infer<typeof kidStreak>;

/** It holds all that its figures came from, so a device can show why, and count a correction made offline. */
const streakReport = z.object({
  eventTypeId: text,
  from: text,
  to: text,
  by: z.enum(streakCountings),
  asOf: text,
  events: z.array(countedEvent),
  items: z.array(kidStreak),
});
export type StreakReport = z.infer<typeof streakReport>;

const trendPeriod = z.object({
  from: text,
  to: text,
  weeks: z.array(z.object({ week: text, unfinished: z.array(text), kids: z.record(text, z.number()) })),
});
const trendReport = trendPeriod.extend({ before: trendPeriod });
export type TrendReport = z.infer<typeof trendReport>;

/** A period's name stays the same from day to day, so what a device saved under it still opens offline. */
const rangeChoice = z.object({ period: z.enum(periods), from: localDate, to: localDate }).partial();

function checkChoice({ period, from, to }: RangeChoice, context: z.RefinementCtx): void {
  if (from && to) checkRange({ from, to }, context);
  else if (!period || (from ?? to))
    context.addIssue({ code: "custom", path: [from ? "to" : "from"], message: "Enter a whole date." });
}

const ofKids = { callers: ["staff"], topics: ["attendance", "events", "families", "setup"] } as const;

export const statsRoutes = {
  listStreaks: route("GET /streaks", {
    ...ofKids,
    /** Without `by`, the event type's own way of counting. */
    input: rangeChoice
      .extend({ eventTypeId: id, by: z.enum(streakCountings).optional() })
      .superRefine(checkChoice),
    output: streakReport,
  }),
  /** A report for each event type that has drifting kids, holding only them. */
  listDrifting: route("GET /streaks/drifting", { ...ofKids, output: listOf(streakReport) }),
  /** A report of the last 12 months for each event type that the kid has ever been to. */
  listPersonStreaks: route("GET /people/:personId/streaks", {
    ...ofKids,
    input: z.object({ personId: id }),
    output: listOf(streakReport),
  }),
  getTrends: route("GET /trends", {
    ...ofKids,
    input: rangeChoice.extend({ eventTypeId: id.optional() }).superRefine(checkChoice),
    output: trendReport,
  }),
};
