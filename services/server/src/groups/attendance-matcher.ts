import { getLookBackCount, meetsAttendanceRule, type AttendanceRule, type Marks } from "@lambkin/domain";
import { Injectable } from "@nestjs/common";
import { groupBy, intersection, memoize } from "es-toolkit";
import type { MemberCaller } from "../auth/caller";
import { StreaksService } from "../stats/streaks.service";

/** The kids who meet all of one or more rules. */
type KidsMeeting = (rules: readonly AttendanceRule[]) => string[];

@Injectable()
export class AttendanceMatcher {
  constructor(private readonly streaks: StreaksService) {}

  /** Reads each event type's attendance once, however many rules and groups ask about it. */
  async prepare(caller: MemberCaller, allRules: readonly AttendanceRule[]): Promise<KidsMeeting> {
    const marksByType = new Map<string, [kidId: string, Marks][]>();
    for (const [eventTypeId, rules] of Object.entries(groupBy(allRules, (rule) => rule.eventTypeId))) {
      const lookBack = Math.max(...rules.map(getLookBackCount));
      marksByType.set(eventTypeId, [...(await this.streaks.recentMarks(caller, eventTypeId, lookBack))]);
    }

    function findMatchingKidIds(rule: AttendanceRule): string[] {
      // There are far fewer distinct values of `marks` than kids.
      const isMatch = memoize((marks: Marks) => meetsAttendanceRule(marks, rule));
      return (marksByType.get(rule.eventTypeId) ?? [])
        .filter(([, marks]) => isMatch(marks))
        .map(([kidId]) => kidId);
    }
    return (rules) => rules.map(findMatchingKidIds).reduce((common, kidIds) => intersection(common, kidIds));
  }
}
