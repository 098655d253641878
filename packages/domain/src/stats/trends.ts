import { groupBy, mean, partition, uniq } from "es-toolkit";
import { weekOf, weeksIn, type EventTimes } from "../events";
import { shiftDate, type DateRange, type Instant, type LocalDate } from "../time";

/** A trend's line is the id of an event type or a room, or this one for all of them together. */
export const allKidsLine = "all";

export interface TrendWeek {
  week: LocalDate;
  /** The lines with an event that has yet to end, whose figures may still grow. */
  unfinished: string[];
  /** Different kids, by line. A line with no event that week is left out: a gap, not a zero. */
  kids: Record<string, number>;
}

interface TrendEvent extends EventTimes {
  eventTypeId: string;
  roomIds: readonly string[];
}

/** A number of kids who in one week were at just these event types and rooms. No kid is in two of a week. */
export interface Crowd {
  week: LocalDate;
  lines: readonly string[];
  kids: number;
}

const linesOf = (events: readonly TrendEvent[]): string[] =>
  uniq(events.flatMap(({ eventTypeId, roomIds }) => [allKidsLine, eventTypeId, ...roomIds]));

export function tallyWeeks(
  range: DateRange,
  { events, crowds, asOf }: { events: readonly TrendEvent[]; crowds: readonly Crowd[]; asOf: Instant },
): TrendWeek[] {
  const eventsByWeek = groupBy(events, ({ date }) => weekOf(date));
  const crowdsByWeek = groupBy(crowds, ({ week }) => week);

  return weeksIn(range).map((week) => {
    const [held, toCome] = partition(eventsByWeek[week] ?? [], ({ endsAt }) => endsAt <= asOf);
    const kids = Object.fromEntries(linesOf(held).map((line) => [line, 0]));
    for (const crowd of crowdsByWeek[week] ?? [])
      for (const line of [allKidsLine, ...crowd.lines]) kids[line] = (kids[line] ?? 0) + crowd.kids;
    return { week, unfinished: linesOf(toCome), kids };
  });
}

/** The same number of whole weeks, ending the day before `range.from`. */
export function periodBefore(range: DateRange): DateRange {
  const back = { weeks: -weeksIn(range).length };
  return { from: shiftDate(range.from, back), to: shiftDate(range.to, back) };
}

/** Gaps don't count, and nor does a week in progress, which would drag the figure down every Sunday morning. */
export function weeklyAverage(weeks: readonly TrendWeek[], line: string): number | undefined {
  const counts = weeks.flatMap(({ unfinished, kids }) =>
    unfinished.includes(line) ? [] : (kids[line] ?? []),
  );
  return counts.length > 0 ? mean(counts) : undefined;
}

/** In whole percent. There is none to give where either period has no figure, or the earlier one had nobody. */
export function percentChange(before: number | undefined, after: number | undefined): number | undefined {
  return before && after !== undefined ? Math.round(((after - before) / before) * 100) : undefined;
}
