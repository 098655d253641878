import { derived, streaksByKid } from "@lambkin/api";
import type { KidStreak, Person, StreakReport } from "@lambkin/contract";
import { gatheringsOf } from "@lambkin/domain";

export interface ListedKid {
  kid: Person;
  streak: KidStreak;
}

export interface KidFilter {
  grades: number[];
  tagIds: string[];
}

export const everyKid: KidFilter = { grades: [], tagIds: [] };

export type StreakOrder = "current" | "longest" | "attended" | "away" | "name";

/** A kid who has never come has not been away. */
const seenAt = ({ lastSeen }: KidStreak): number =>
  lastSeen ? Date.parse(lastSeen) : Number.MAX_SAFE_INTEGER;

const comparers: Record<StreakOrder, (a: KidStreak, b: KidStreak) => number> = {
  current: (a, b) =>
    b.current - a.current || b.overall - a.overall || b.longest - a.longest || b.attended - a.attended,
  longest: (a, b) => b.longest - a.longest || b.current - a.current,
  attended: (a, b) => b.attended - a.attended || b.current - a.current,
  away: (a, b) => seenAt(a) - seenAt(b),
  name: () => 0,
};

/** The kids come A to Z, which settles every tie. */
export function rankKids(kids: readonly Person[], report: StreakReport, order: StreakOrder): ListedKid[] {
  const streaks = streaksByKid(report);
  return kids
    .flatMap((kid) => {
      const streak = streaks.get(kid.id);
      return streak ? { kid, streak } : [];
    })
    .sort((a, b) => comparers[order](a.streak, b.streak));
}

export function countFilterTerms({ grades, tagIds }: KidFilter): number {
  return grades.length + tagIds.length;
}

export function passesFilter({ grades, tagIds }: KidFilter, kid: Person): boolean {
  const inGrade = grades.length === 0 || grades.some((grade) => grade === kid.grade);
  return inGrade && (tagIds.length === 0 || tagIds.some((id) => kid.tagIds.includes(id)));
}

/** Without the earlier ones that a report carries to tell who is drifting. */
export const gatheringsInRange = derived((report: StreakReport) =>
  gatheringsOf(report).filter(({ date }) => date >= report.from),
);
