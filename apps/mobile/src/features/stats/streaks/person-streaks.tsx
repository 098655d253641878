import { usePersonStreaksQuery, useSetup } from "@lambkin/api";
import type { KidStreak, Person, StreakReport } from "@lambkin/contract";
import { formatDate, marksOf, shiftDate } from "@lambkin/domain";
import { Card, Loaded, Section, Text } from "@lambkin/ui";
import { range } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Dots, dotsOf } from "./dots";
import { KidStreakSheet } from "./kid-streak-sheet";
import { gatheringsInRange } from "./listing";
import { CurrentStreak, describeStreak, Milestone } from "./streak-figures";

interface TypeStreakProps {
  report: StreakReport;
  streak: KidStreak;
}

/** A column of dots for each month. */
function YearAtAGlance({ report, streak }: TypeStreakProps): ReactElement {
  const gatherings = gatheringsInRange(report);
  const dots = dotsOf(marksOf(streak.presence, gatherings));
  const months = range(-12, 1)
    .map((back) => shiftDate(report.to, { months: back }))
    .map((day) => ({
      day,
      dots: dots.filter((_dot, position) => gatherings[position]?.date.startsWith(day.slice(0, 7))),
    }));
  const across = months.some((month) => month.dots.length > 5) ? 2 : 1;
  return (
    <View aria-hidden className="flex-row">
      {months.map((month) => (
        <View key={month.day} className="flex-1 items-center gap-1">
          <Text variant="tiny" color="soft">
            {formatDate(month.day, "monthName").slice(0, 1)}
          </Text>
          <Dots dots={month.dots} across={across} />
        </View>
      ))}
    </View>
  );
}

function TypeStreak({ kid, report, streak }: TypeStreakProps & { kid: Person }): ReactElement {
  const name = useSetup().nameOf(report.eventTypeId);
  const words = describeStreak(streak, report.to);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card aria-label={`${name}. ${words.spoken}`} className="gap-3" onPress={() => setOpen(true)}>
        <View className="border-b border-line pb-3">
          <View className="flex-row items-center gap-2">
            <Text variant="strong" className="flex-1">
              {name}
            </Text>
            <Milestone streak={streak} />
            <CurrentStreak streak={streak} />
          </View>
          <View className="flex-row gap-2">
            <Text variant="small" className="flex-1">
              {words.record}
            </Text>
            <Text variant="small">{`Longest ${streak.longest}`}</Text>
          </View>
        </View>
        <YearAtAGlance report={report} streak={streak} />
      </Card>
      {open && <KidStreakSheet kid={kid} report={report} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PersonStreaks({ kid }: { kid: Person }): ReactElement {
  return (
    <Section title="Streaks · last 12 months">
      <Loaded query={usePersonStreaksQuery(kid.id)} as="section">
        {(reports) =>
          reports.length === 0 ? (
            <Card>
              <Text color="soft">{`${kid.first}'s streak starts with their first check-in.`}</Text>
            </Card>
          ) : (
            reports.flatMap((report) =>
              report.items.map((streak) => (
                <TypeStreak key={report.eventTypeId} {...{ kid, report, streak }} />
              )),
            )
          )
        }
      </Loaded>
    </Section>
  );
}
