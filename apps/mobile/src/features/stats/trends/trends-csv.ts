import type { TrendReport } from "@lambkin/contract";
import type { CsvReport } from "../../../components/use-share-csv";
import type { TrendLine } from "./lines";

/** A row for each week and a column for each line. A week with no event is blank. */
export function trendsCsv(
  { from, to, weeks, before }: TrendReport,
  lines: readonly TrendLine[],
  about: string,
): CsvReport {
  return {
    title: `Trends ${about} ${from} to ${to}`,
    header: [
      ...["Week of", ...lines.map(({ name }) => name)],
      ...["Compared with week of", ...lines.map(({ name }) => `${name} (period before)`)],
    ],
    rows: weeks.map(({ week }, position) => {
      const points = lines.map((line) => line.points[position]);
      return [
        ...[week, ...points.map((point) => point?.kids ?? null)],
        ...[before.weeks[position]?.week ?? null, ...points.map((point) => point?.before ?? null)],
      ];
    }),
  };
}
