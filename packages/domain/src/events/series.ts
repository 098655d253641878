import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { instantIn, shiftDate, timeIn, type Instant, type LocalDate, type LocalTime } from "../time";
import { weekdayOf, weeklyDates } from "./calendar";

export interface EventTimes {
  date: LocalDate;
  startsAt: Instant;
  endsAt: Instant;
}

/** The same, as a leader would say it. */
export interface WallTimes {
  date: LocalDate;
  time: LocalTime;
  minutes: number;
}

export function eventTimesOf({ date, time, minutes }: WallTimes, timezone: string): EventTimes {
  const startsAt = instantIn(timezone, date, time);
  return { date, startsAt, endsAt: addMinutes(startsAt, minutes).toISOString() };
}

export function wallTimesOf({ date, startsAt, endsAt }: EventTimes, timezone: string): WallTimes {
  const minutes = differenceInMinutes(endsAt, startsAt, { roundingMethod: "ceil" });
  return { date, time: timeIn(timezone, startsAt), minutes };
}

interface EventPlan {
  id: string;
  date: LocalDate;
  times: readonly LocalTime[];
  minutes: number;
  repeatUntil?: LocalDate | null;
}

/**
 * Each service time is a series of its own, which keeps its place on the wall clock. Ids are counted
 * off the plan's, so that a device can take attendance at an event that the server has yet to hear of.
 */
export function plannedEvents(
  { id, date: from, times, minutes, repeatUntil }: EventPlan,
  timezone: string,
): (EventTimes & { id: string; seriesId: string | null })[] {
  const dates = weeklyDates({ from, to: repeatUntil ?? from });
  const idAt = (position: number): string => id.slice(0, -3) + position.toString(16).padStart(3, "0");
  return dates.flatMap((date, week) =>
    times.map((time, service) => ({
      id: idAt(week * times.length + service),
      seriesId: dates.length > 1 ? idAt(service) : null,
      ...eventTimesOf({ date, time, minutes }, timezone),
    })),
  );
}

/** The nearest one, so that moving an event to a weekday twice is the same as moving it once. */
export function nearestWeekday(date: LocalDate, weekday: number): LocalDate {
  return shiftDate(date, { days: ((weekday - weekdayOf(date) + 10) % 7) - 3 });
}

/** One event of a series, after a change to the whole. What the change leaves out stays as it was. */
export function rescheduled(
  event: EventTimes,
  change: { weekday?: number; time?: LocalTime; minutes?: number },
  timezone: string,
): EventTimes {
  const was = wallTimesOf(event, timezone);
  const { weekday = weekdayOf(was.date), time = was.time, minutes = was.minutes } = change;
  return eventTimesOf({ date: nearestWeekday(was.date, weekday), time, minutes }, timezone);
}

/** "This and following": whether `event` belongs to the series and falls on `part.from` or later. */
export function isInSeriesPart(
  part: { seriesId: string; from: LocalDate },
  event: { seriesId: string | null; date: LocalDate },
): boolean {
  return event.seriesId === part.seriesId && event.date >= part.from;
}
