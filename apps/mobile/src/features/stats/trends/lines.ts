import type { Setup, TrendReport } from "@lambkin/contract";
import { allKidsLine, percentChange, weeklyAverage, type LocalDate, type TrendWeek } from "@lambkin/domain";

export interface TrendPoint {
  week: LocalDate;
  ended: boolean;
  /** Undefined in a week with no event. */
  kids: number | undefined;
  /** The same, in the matching week of the period before. */
  before: number | undefined;
}

export interface TrendLine {
  id: string;
  name: string;
  points: TrendPoint[];
  average: number | undefined;
  averageBefore: number | undefined;
  change: number | undefined;
}

interface TrendLines {
  total: TrendLine;
  types: TrendLine[];
  rooms: TrendLine[];
}

/** Only the event types and rooms that had an event in the range. A lone type is the total, so it isn't repeated. */
export function linesOf({ weeks, before }: TrendReport, { eventTypes, rooms }: Setup): TrendLines {
  function lineFor({ id, name }: { id: string; name: string }): TrendLine {
    const pointOf = ({ week, unfinished, kids }: TrendWeek, position: number): TrendPoint => ({
      week,
      ended: !unfinished.includes(id),
      kids: kids[id],
      before: before.weeks[position]?.kids[id],
    });
    const [average, averageBefore] = [weeklyAverage(weeks, id), weeklyAverage(before.weeks, id)];
    return {
      id,
      name,
      points: weeks.map(pointOf),
      average,
      averageBefore,
      change: percentChange(averageBefore, average),
    };
  }
  const types = eventTypes.map(lineFor).filter(hasFigures);
  return {
    total: lineFor({ id: allKidsLine, name: "All kids" }),
    types: types.length > 1 ? types : [],
    rooms: rooms.map(lineFor).filter(hasFigures),
  };
}

export function hasFigures({ points }: TrendLine): boolean {
  return points.some(({ kids }) => kids !== undefined);
}

/** A small room keeps its decimal, since rounding would hide its change. */
export function formatAverage(average: number | undefined): string {
  return average?.toLocaleString("en-US", { maximumFractionDigits: average < 20 ? 1 : 0 }) ?? "–";
}
