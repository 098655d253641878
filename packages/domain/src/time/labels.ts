import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { counted } from "../words";
import { asCalendarDay, daysBetween, type LocalDate, type LocalTime } from "./local-date";
import { dateIn, timeIn, type Instant } from "./zone";

const dateStyles = {
  day: "EEE, MMM d",
  short: "MMM d",
  long: "EEEE, MMMM d",
  withYear: "MMM d, yyyy",
  dayWithYear: "EEE, MMM d, yyyy",
  weekday: "EEEE",
  month: "MMMM yyyy",
  monthName: "MMM",
} as const;

export function formatDate(date: LocalDate, style: keyof typeof dateStyles = "day"): string {
  return format(asCalendarDay(date), dateStyles[style]);
}

/** "Sun, Jan 10", with the year once the day is far enough from today to be mistaken. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return formatDate(date, Math.abs(daysBetween(date, today)) < 180 ? "day" : "dayWithYear");
}

/** "9:00 AM". */
export function formatClock(time: LocalTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export function formatTime(instant: Instant, timezone: string): string {
  return formatClock(timeIn(timezone, instant));
}

/** "just now", "5 minutes ago", "yesterday", and after a week the date. */
export function formatAgo(instant: Instant, now: Date, timezone: string): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${counted(minutes, "minute")} ago`;
  const [date, today] = [dateIn(timezone, instant), dateIn(timezone, now)];
  const days = daysBetween(date, today);
  if (days === 0) return `${counted(Math.floor(minutes / 60), "hour")} ago`;
  if (days === 1) return "yesterday";
  return days < 7 ? `${days} days ago` : formatDay(date, today);
}
