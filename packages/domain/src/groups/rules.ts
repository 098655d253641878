import { ageInYears, fold, type CareField, type Gender } from "../people";
import type { LocalDate } from "../time";

export const attendanceBounds = ["least", "most"] as const;
export const mostGatheringsInRule = 52;
export const oldestAgeInRule = 18;

/** Settled by a kid's own record, so a device can apply it offline. */
export type ProfileRule =
  | { kind: "grade" | "age"; from: number; to: number }
  | { kind: "gender"; gender: Gender }
  | { kind: "school"; school: string }
  | { kind: "tag"; tagId: string }
  | { kind: CareField; present: boolean }
  | { kind: "birthday"; month: number | "this" | "next" };

/** Needs the attendance history, which only the server has. */
export type AttendanceRule =
  | {
      kind: "attended";
      eventTypeId: string;
      bound: (typeof attendanceBounds)[number];
      times: number;
      last: number;
    }
  | { kind: "drifting"; eventTypeId: string };

export type GroupRule = ProfileRule | AttendanceRule;

export function isAttendanceRule(rule: GroupRule): rule is AttendanceRule {
  return "eventTypeId" in rule;
}

/** Who counts as a regular, for the starter group and for kids whom nobody is connected to. */
export function regularsRule(eventTypeId: string): Extract<AttendanceRule, { kind: "attended" }> {
  return { kind: "attended", eventTypeId, bound: "least", times: 3, last: 6 };
}

export interface KidProfile extends Record<CareField, string | null> {
  birthdate: LocalDate | null;
  gender: Gender | null;
  school: string | null;
  grade: number | null;
  tagIds: readonly string[];
}

/** "St. Mary’s" and "st marys" are one school. */
export function schoolKey(school: string): string {
  return fold(school).replace(/[\s.]+/g, "");
}

const monthOf = (date: LocalDate): number => Number(date.slice(5, 7));

function monthMeant(month: number | "this" | "next", today: LocalDate): number {
  if (month === "this") return monthOf(today);
  return month === "next" ? (monthOf(today) % 12) + 1 : month;
}

/** A blank grade, age or school meets no rule about it. */
export function meetsProfileRule(kid: KidProfile, rule: ProfileRule, today: LocalDate): boolean {
  switch (rule.kind) {
    case "grade":
    case "age": {
      const value = rule.kind === "grade" ? kid.grade : kid.birthdate && ageInYears(kid.birthdate, today);
      return typeof value === "number" && rule.from <= value && value <= rule.to;
    }
    case "gender":
      return kid.gender === rule.gender;
    case "school":
      return kid.school !== null && schoolKey(kid.school) === schoolKey(rule.school);
    case "tag":
      return kid.tagIds.includes(rule.tagId);
    case "allergies":
    case "specialNeeds":
      return (kid[rule.kind] !== null) === rule.present;
    case "birthday":
      return kid.birthdate !== null && monthOf(kid.birthdate) === monthMeant(rule.month, today);
  }
}
