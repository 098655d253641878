import type { LocalDate } from "../time";
import {
  gatheringMarks,
  gatheringsOf,
  marksOf,
  type Marks,
  type Presence,
  type Timeline,
} from "./gatherings";

const drift = { fewestMisses: 3, mostMisses: 8, attended: 3, outOf: 6 };

/** How many finished gatherings it takes to tell whether a kid is drifting. */
export const driftLookBack = drift.mostMisses + drift.outOf;

const milestones = [5, 10, 25, 52];

interface Runs {
  current: number;
  longest: number;
  attended: number;
  outOf: number;
}

export interface Streak extends Runs {
  /** `current` without the cut at the range's start. It is larger only for a kid with no miss in the range. */
  overall: number;
  /** How many gatherings in a row a drifting kid has missed. It is 0 for everyone else. */
  driftingFor: number;
  lastSeen: LocalDate | null;
}

/** A kid's figures over all the events before a timeline's first. */
export type PriorStreak = Pick<Streak, "current" | "lastSeen">;

const settled = (marks: Marks): Marks => marks.replaceAll(gatheringMarks.notOver, "");

export function runsOf(marks: Marks): Runs {
  const runs = { current: 0, longest: 0, attended: 0, outOf: 0 };
  for (const mark of settled(marks)) {
    const came = mark === gatheringMarks.attended;
    runs.current = came ? runs.current + 1 : 0;
    runs.longest = Math.max(runs.longest, runs.current);
    runs.attended += Number(came);
    runs.outOf += 1;
  }
  return runs;
}

/** The N of "attended N of the last M". */
export function attendedOfLast(marks: Marks, count: number): number {
  return runsOf(settled(marks).slice(-count)).attended;
}

/** The length of the run of misses that makes a regular a drifting kid, or 0. */
export function driftOf(marks: Marks): number {
  const all = settled(marks);
  const beforeRun = all.slice(0, all.lastIndexOf(gatheringMarks.attended) + 1);
  const misses = all.length - beforeRun.length;
  if (misses < drift.fewestMisses || misses > drift.mostMisses) return 0;
  return attendedOfLast(beforeRun, drift.outOf) >= drift.attended ? misses : 0;
}

/** The one streak calculation. `Runs` stay inside the range; the other figures look back past its start. */
export function streakCounter(timeline: Timeline): (presence: Presence, prior?: PriorStreak) => Streak {
  const gatherings = gatheringsOf(timeline);
  const beforeRange = gatherings.filter(({ date }) => date < timeline.from).length;
  return (presence, prior) => {
    const marks = marksOf(presence, gatherings);
    const { current, longest, attended, outOf } = runsOf(marks.slice(beforeRange));
    const overall = current < outOf ? current : countOverallRun(marks, prior);
    const lastSeen = gatherings[marks.lastIndexOf(gatheringMarks.attended)]?.date ?? prior?.lastSeen ?? null;
    return { current, longest, attended, outOf, overall, driftingFor: driftOf(marks), lastSeen };
  };
}

function countOverallRun(marks: Marks, prior: PriorStreak | undefined): number {
  const { current, outOf } = runsOf(marks);
  return current < outOf ? current : current + (prior?.current ?? 0);
}

/** Whether a `PriorStreak` affects the figures for these marks, now or after `correctionCount` of them change. */
export function needsPriorStreak(marks: Marks, correctionCount: number): boolean {
  const { attended, outOf } = runsOf(marks);
  return Math.min(attended, outOf - attended) <= correctionCount;
}

/** The highest milestone that a run has reached. */
export function milestoneOf(run: number): number | undefined {
  return milestones.findLast((milestone) => milestone <= run);
}

export const streakKinds = ["perfect", "streak", "drifting"] as const;
export type StreakKind = (typeof streakKinds)[number];

export const streakTests: Record<StreakKind, (streak: Streak) => boolean> = {
  perfect: ({ attended, outOf }) => attended > 0 && attended === outOf,
  streak: ({ current }) => current >= 2,
  drifting: ({ driftingFor }) => driftingFor > 0,
};
