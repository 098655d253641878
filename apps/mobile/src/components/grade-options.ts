import { formatGrade, grades } from "@lambkin/domain";
import type { Option } from "@lambkin/ui";

/** Every grade, after a choice that stands for none. */
export function gradeOptions(noneLabel: string): Option<number | null>[] {
  return [
    { value: null, label: noneLabel },
    ...grades.map((grade) => ({ value: grade, label: formatGrade(grade) })),
  ];
}
