import { differenceInMonths } from "date-fns/differenceInMonths";
import { asCalendarDay, type LocalDate } from "../time";
import { counted } from "../words";

export function ageInMonths(birthdate: LocalDate, on: LocalDate): number {
  return differenceInMonths(asCalendarDay(on), asCalendarDay(birthdate));
}

export function ageInYears(birthdate: LocalDate, on: LocalDate): number {
  return Math.floor(ageInMonths(birthdate, on) / 12);
}

/** Months until the second birthday, as a nursery counts, and years after it. */
export function formatAge(birthdate: LocalDate, on: LocalDate): string {
  const months = ageInMonths(birthdate, on);
  if (months < 1) return "Newborn";
  return months < 24 ? counted(months, "month") : counted(Math.floor(months / 12), "year");
}
