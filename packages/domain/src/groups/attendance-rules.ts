import { attendedOfLast, driftLookBack, driftOf, type Marks } from "../stats";
import type { AttendanceRule } from "./rules";

/** Counts the same gatherings as streaks do. */
export function meetsAttendanceRule(marks: Marks, rule: AttendanceRule): boolean {
  if (rule.kind === "drifting") return driftOf(marks) > 0;
  const times = attendedOfLast(marks, rule.last);
  return rule.bound === "least" ? times >= rule.times : times <= rule.times;
}

/** The number of finished gatherings that `meetsAttendanceRule` needs in `marks`. */
export function getLookBackCount(rule: AttendanceRule): number {
  return rule.kind === "drifting" ? driftLookBack : rule.last;
}
