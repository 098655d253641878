import { highestGrade } from "../people";
import { shiftDate, type LocalDate } from "../time";

/** For kids who have finished the ministry's top grade: archive them, or keep them on the lists. */
export const agingOutChoices = ["archive", "keep"] as const;
export type AgingOut = (typeof agingOutChoices)[number];

export interface SchoolYearChoices {
  topGrade: number;
  agingOut: AgingOut;
  /** The exceptions, who stay in their grade. */
  stayingIds: readonly string[];
}

export interface GradeMove {
  personId: string;
  fromGrade: number;
  toGrade: number | null;
  archived: boolean;
}

/** After grade 12 there is none. */
export function nextGrade(grade: number): number | null {
  return grade < highestGrade ? grade + 1 : null;
}

/** A blank grade stays blank. */
export function planSchoolYear(
  kids: readonly { id: string; grade: number | null }[],
  { topGrade, agingOut, stayingIds }: SchoolYearChoices,
): GradeMove[] {
  const staying = new Set(stayingIds);
  return kids.flatMap(({ id, grade }) => {
    if (grade === null || staying.has(id)) return [];
    const archived = grade >= topGrade && agingOut === "archive";
    return { personId: id, fromGrade: grade, toGrade: nextGrade(grade), archived };
  });
}

/** A second run this soon is most often one admin repeating another's. */
export function isSameSchoolYear(lastRun: LocalDate, today: LocalDate): boolean {
  return today < shiftDate(lastRun, { months: 9 });
}
