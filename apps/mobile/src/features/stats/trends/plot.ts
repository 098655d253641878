import { clamp, range } from "es-toolkit";

/** One for each week. Undefined is a gap. */
type Values = readonly (number | undefined)[];

export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Plot {
  x: (week: number) => number;
  y: (kids: number) => number;
  weekAt: (x: number) => number;
  ticks: number[];
  lineOf: (values: Values) => string;
  areaOf: (values: Values) => string;
}

/** Whole, round steps from zero to the first that clears the highest figure. */
function ticksUpTo(most: number): number[] {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(most / 5)));
  const step = magnitude * ([1, 2, 5].find((round) => round * magnitude * 5 >= most) ?? 10);
  return range(0, most + step, step);
}

/** Fits series of equal length into a frame. */
export function plotOf(series: readonly Values[], { left, top, right, bottom }: Frame): Plot {
  const ticks = ticksUpTo(Math.max(1, ...series.flat().map((kids) => kids ?? 0)));
  const lastWeek = (series[0]?.length ?? 1) - 1;
  const x = (week: number): number => left + (right - left) * (lastWeek > 0 ? week / lastWeek : 0.5);
  const y = (kids: number): number => bottom - ((bottom - top) * kids) / Math.max(...ticks);

  /** Each unbroken stretch of weeks is a figure of its own, opened and closed as told. */
  const trace = (values: Values, open: (at: number) => string, close?: (at: number) => string): string =>
    values.reduce<string>((path, kids, week) => {
      if (kids === undefined) return path;
      const start = values[week - 1] === undefined ? open(x(week)) : "L";
      const end = values[week + 1] === undefined && close ? close(x(week)) : "";
      return `${path}${start}${x(week)} ${y(kids)}${end}`;
    }, "M0 0");

  return {
    x,
    y,
    ticks,
    weekAt: (at) => clamp(Math.round(((at - left) / (right - left)) * lastWeek), 0, lastWeek),
    // A step of no length, so that a week between two gaps still shows as a dot.
    lineOf: (values) =>
      trace(
        values,
        () => "M",
        () => "h0",
      ),
    areaOf: (values) =>
      trace(
        values,
        (at) => `M${at} ${bottom}L`,
        () => `V${bottom}z`,
      ),
  };
}
