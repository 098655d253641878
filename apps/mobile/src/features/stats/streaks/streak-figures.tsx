import { formatDate, milestoneOf, shiftDate, type LocalDate, type Streak } from "@lambkin/domain";
import { Badge, Icon, Text } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** The flame, or for a drifting kid how many they have missed. */
export function CurrentStreak({ streak: { current, driftingFor } }: { streak: Streak }): ReactElement {
  if (driftingFor > 0) return <Badge tone="honey" label={`Missed ${driftingFor}`} />;
  const color = current > 0 ? "clay" : "soft";
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon name={current > 0 ? "flame" : "flame-outline"} color={color} size={18} />
      <Text variant="figure" color={color}>
        {current}
      </Text>
    </View>
  );
}

/** A ribbon for the milestone reached. A streak that began before the range shows its whole length there. */
export function Milestone({ streak: { current, overall } }: { streak: Streak }): ReactNode {
  const milestone = milestoneOf(overall);
  const label = overall > current ? `${overall} in all` : milestone && `${milestone}+`;
  return (
    label !== undefined && (
      <View className="flex-row items-center gap-0.5 rounded-full bg-meadow-wash px-1.5 py-0.5">
        {milestone !== undefined && <Icon name="ribbon" color="meadow" size={12} />}
        <Text variant="tiny" color="meadow">
          {label}
        </Text>
      </View>
    )
  );
}

export interface StreakWords {
  /** "9 of 12". */
  attended: string;
  /** "Dec 20", or "Never". */
  lastSeen: string;
  /** Both, as one line. */
  record: string;
  /** Every figure, for a screen reader. */
  spoken: string;
}

export function describeStreak(
  { current, longest, overall, driftingFor, ...streak }: Streak,
  today: LocalDate,
): StreakWords {
  const recentFrom = shiftDate(today, { months: -10 });
  const day =
    streak.lastSeen && formatDate(streak.lastSeen, streak.lastSeen > recentFrom ? "short" : "withYear");
  const attended = `${streak.attended} of ${streak.outOf}`;
  const seen = day ? `Last seen ${day}` : "Not seen yet";
  const milestone = milestoneOf(overall);
  const sentences = [
    `Current streak ${current}`,
    `Longest ${longest}`,
    `Attended ${attended}`,
    seen,
    overall > current && `${overall} in a row in all`,
    milestone && `Reached ${milestone} in a row`,
    driftingFor && `Drifting: missed ${driftingFor}`,
  ];
  return {
    attended,
    lastSeen: day ?? "Never",
    // The shorter wording leaves room for the "in all" badge on a narrow phone.
    record: `${attended} · ${overall > current ? `Seen ${day}` : seen}`,
    spoken: sentences.filter(Boolean).join(". "),
  };
}
