import { range } from "es-toolkit";
import { asCalendarDay, daysBetween, shiftDate, type DateRange, type LocalDate } from "../time";

/** Sunday is 0. */
export function weekdayOf(date: LocalDate): number {
  return asCalendarDay(date).getDay();
}

/** A ministry's week starts on Sunday, and goes by that day's date. */
export function weekOf(date: LocalDate): LocalDate {
  return shiftDate(date, { days: -weekdayOf(date) });
}

/** The range's first day, and every seventh day after it. */
export function weeklyDates({ from, to }: DateRange): LocalDate[] {
  return range(0, daysBetween(from, to) + 1, 7).map((days) => shiftDate(from, { days }));
}

/** Every week that the range touches. */
export function weeksIn({ from, to }: DateRange): LocalDate[] {
  return weeklyDates({ from: weekOf(from), to });
}

export function daysOfWeek(week: LocalDate): LocalDate[] {
  return range(7).map((days) => shiftDate(week, { days }));
}

export function monthOf(date: LocalDate): DateRange {
  const from = `${date.slice(0, 8)}01`;
  return { from, to: shiftDate(from, { months: 1, days: -1 }) };
}

export function fallsIn({ from, to }: DateRange, date: LocalDate): boolean {
  return from <= date && date <= to;
}
