import { memoize } from "es-toolkit";
import { ageInYears, fold, type CareField, type Gender } from "../people";
import { shiftDate, type LocalDate } from "../time";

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

/** The latest birthdate for which `ageInYears` is at least `age` on `today`. */
function getLatestBirthdate(age: number, today: LocalDate): LocalDate {
  const sameDay = shiftDate(today, { years: -age });
  // A birthday on 29 February is reached on the 28th.
  const nextDay = shiftDate(sameDay, { days: 1 });
  return nextDay <= today && ageInYears(nextDay, today) >= age ? nextDay : sameDay;
}

/**
 * Evaluates the rule's dates and text once, so that the predicate is cheap for each of 10,000 kids.
 * A blank grade, age or school meets no rule about it.
 */
export function createProfilePredicate(rule: ProfileRule, today: LocalDate): (kid: KidProfile) => boolean {
  switch (rule.kind) {
    case "grade":
      return ({ grade }) => grade !== null && rule.from <= grade && grade <= rule.to;
    case "age": {
      const exclusiveStart = getLatestBirthdate(rule.to + 1, today);
      const inclusiveEnd = getLatestBirthdate(rule.from, today);
      return ({ birthdate }) => birthdate !== null && exclusiveStart < birthdate && birthdate <= inclusiveEnd;
    }
    case "gender":
      return ({ gender }) => gender === rule.gender;
    case "school": {
      const isSameSchool = memoize((school: string) => schoolKey(school) === schoolKey(rule.school));
      return ({ school }) => school !== null && isSameSchool(school);
    }
    case "tag":
      return ({ tagIds }) => tagIds.includes(rule.tagId);
    case "allergies":
    case "specialNeeds":
      return (kid) => (kid[rule.kind] !== null) === rule.present;
    case "birthday": {
      const month = monthMeant(rule.month, today);
      return ({ birthdate }) => birthdate !== null && monthOf(birthdate) === month;
    }
  }
}
