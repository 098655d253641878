import { weekOf } from "../events";
import {
  dateIn,
  formatDate,
  shiftDate,
  type DateRange,
  type Instant,
  type LocalDate,
  type Place,
} from "../time";

/** Ranges that end today. */
export const periods = ["4-weeks", "12-weeks", "school-year", "this-year", "12-months"] as const;
export type Period = (typeof periods)[number];

export const periodNames: Record<Period, string> = {
  "4-weeks": "4 weeks",
  "12-weeks": "12 weeks",
  "school-year": "This school year",
  "this-year": "This year",
  "12-months": "12 months",
};

/** A period, or else two dates. */
export interface RangeChoice extends Partial<DateRange> {
  period?: Period;
}

/** Where school starts after a January summer. Elsewhere its year is taken to start on 1 August. */
const southernCountries = ["AR", "AU", "BR", "CL", "NZ", "PE", "UY", "ZA"];

function schoolYearStart(today: LocalDate, country: string): LocalDate {
  const start = today.slice(0, 5) + (southernCountries.includes(country) ? "01-01" : "08-01");
  return start <= today ? start : shiftDate(start, { years: -1 });
}

const starts: Record<Period, (today: LocalDate, country: string) => LocalDate> = {
  "4-weeks": (today) => shiftDate(today, { weeks: -4, days: 1 }),
  "12-weeks": (today) => shiftDate(today, { weeks: -12, days: 1 }),
  "school-year": schoolYearStart,
  "this-year": (today) => `${today.slice(0, 4)}-01-01`,
  "12-months": (today) => shiftDate(today, { years: -1, days: 1 }),
};

export function chosenRange(choice: RangeChoice, now: Instant, { timezone, country }: Place): DateRange {
  const { period = "12-weeks", to = dateIn(timezone, now) } = choice;
  return { from: choice.from ?? starts[period](to, country), to };
}

const rollingPeriods: readonly (Period | undefined)[] = ["4-weeks", "12-weeks", "12-months"];

/**
 * The range in whole weeks, so that a week has the same figure in every range.
 * A rolling period starts on its first Sunday, which keeps "4 weeks" at four.
 */
export function chosenWeeks(choice: RangeChoice, now: Instant, place: Place): DateRange {
  const { from, to } = chosenRange(choice, now, place);
  const rolls = !choice.from && rollingPeriods.includes(choice.period);
  return {
    from: weekOf(rolls ? shiftDate(from, { days: 6 }) : from),
    to: shiftDate(weekOf(to), { days: 6 }),
  };
}

/** "Oct 25 – Jan 10", with the years once either end is far enough from today to be mistaken. */
export function formatRange({ from, to }: DateRange, today: LocalDate): string {
  const near = from > shiftDate(today, { months: -10 }) && to < shiftDate(today, { months: 2 });
  return [from, to].map((date) => formatDate(date, near ? "short" : "withYear")).join(" – ");
}
