import { shiftDate, type DateRange, type LocalDate, type LocalTime } from "./local-date";
import { getUtcOffset, parseLocalDateTime } from "./zone-rules";

/** A moment, in ISO 8601 and UTC. It sorts as text. */
export type Instant = string;

/** Where a ministry is: its days follow the zone, and its phone numbers the country. */
export interface Place {
  timezone: string;
  country: string;
}

function wallClock(instant: Instant | Date, timezone: string): string {
  const moment = new Date(instant);
  return new Date(moment.getTime() + getUtcOffset(timezone, moment) * 60_000).toISOString();
}

export function dateIn(timezone: string, instant: Instant | Date): LocalDate {
  return wallClock(instant, timezone).slice(0, 10);
}

export function timeIn(timezone: string, instant: Instant | Date): LocalTime {
  return wallClock(instant, timezone).slice(11, 16);
}

export function instantIn(timezone: string, date: LocalDate, time: LocalTime): Instant {
  return new Date(parseLocalDateTime(timezone, `${date}T${time}`)).toISOString();
}

/** The instants that hold a range of local days: from `start`, up to but not including `end`. */
export function boundsIn(timezone: string, { from, to }: DateRange): { start: Instant; end: Instant } {
  return {
    start: instantIn(timezone, from, "00:00"),
    end: instantIn(timezone, shiftDate(to, { days: 1 }), "00:00"),
  };
}

export function isTimezone(name: string): boolean {
  return /^[A-Za-z]+(\/[\w+-]+)*$/.test(name) && Number.isFinite(getUtcOffset(name, new Date(0)));
}
