import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A day on the calendar, `YYYY-MM-DD`. It has no zone, and sorts as text. */
export type LocalDate = string;
/** A time on the wall clock, `HH:mm`. */
export type LocalTime = string;

/** Both ends are included whole. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** For date-fns. Noon on the device's clock, so that no clock change moves the day. */
export function asCalendarDay(date: LocalDate): Date {
  return parseISO(`${date}T12:00`);
}

function fromCalendarDay(day: Date): LocalDate {
  return lightFormat(day, "yyyy-MM-dd");
}

export function shiftDate(date: LocalDate, by: Duration): LocalDate {
  return fromCalendarDay(add(asCalendarDay(date), by));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(asCalendarDay(to), asCalendarDay(from));
}
