import { range } from "es-toolkit";
import { shiftDate, type LocalDate } from "../time";
import { ageInYears } from "./age";

export const lowestGrade = -1;
export const highestGrade = 12;
export const grades: readonly number[] = range(lowestGrade, highestGrade + 1);

export function formatGrade(grade: number): string {
  if (grade === -1) return "Pre-K";
  return grade === 0 ? "K" : `Grade ${grade}`;
}

/** The usual grade where school starts in August, and kindergarten takes those who are five by 1 September. */
export function suggestedGrade(birthdate: LocalDate, today: LocalDate): number | null {
  const cutoff = `${shiftDate(today, { months: -7 }).slice(0, 4)}-09-01`;
  const grade = ageInYears(birthdate, cutoff) - 5;
  return grades.includes(grade) ? grade : null;
}
