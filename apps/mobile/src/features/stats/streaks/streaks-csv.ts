import type { EventType, StreakReport } from "@lambkin/contract";
import { formatGrade, formatTime, gatheringMarks, marksOf } from "@lambkin/domain";
import type { CsvReport } from "../../../components/use-share-csv";
import { gatheringsInRange, type ListedKid } from "./listing";

const figures = [
  "Current streak",
  "Longest streak",
  "Attended",
  "Out of",
  "Last seen",
  "Drifting",
  "Streak in all",
];

/** The list as it stands on screen, then a column for each gathering: 1, 0, or blank while it isn't over. */
export function streaksCsv(
  report: StreakReport,
  listed: readonly ListedKid[],
  { eventType, timezone }: { eventType: EventType; timezone: string },
): CsvReport {
  const gatherings = gatheringsInRange(report);
  const whens = gatherings.flatMap(({ date, events }) =>
    report.by === "day" ? date : events.map(({ startsAt }) => `${date} ${formatTime(startsAt, timezone)}`),
  );
  return {
    title: `Streaks ${eventType.name} ${report.from} to ${report.to}`,
    header: ["First name", "Last name", "Grade", ...figures, ...whens],
    rows: listed.map(({ kid, streak }) => [
      ...[kid.first, kid.last, kid.grade === null ? null : formatGrade(kid.grade)],
      ...[streak.current, streak.longest, streak.attended, streak.outOf, streak.lastSeen],
      streak.driftingFor > 0 ? "Yes" : "No",
      streak.overall,
      ...[...marksOf(streak.presence, gatherings)].map((mark) =>
        mark === gatheringMarks.notOver ? null : mark,
      ),
    ]),
  };
}
