import { range } from "es-toolkit";

export const lowestGrade = -1;
export const highestGrade = 12;
export const grades: readonly number[] = range(lowestGrade, highestGrade + 1);

export function formatGrade(grade: number): string {
  if (grade === -1) return "Pre-K";
  return grade === 0 ? "K" : `Grade ${grade}`;
}
