import type { Person } from "@lambkin/contract";
import { milestoneOf, type LocalDate, type Streak } from "@lambkin/domain";
import { Callout, Figures } from "@lambkin/ui";
import type { ReactElement } from "react";
import { describeStreak } from "./streak-figures";

export interface StreakSummaryProps {
  kid: Person;
  streak: Streak;
  today: LocalDate;
}

export function StreakSummary({ kid, streak, today }: StreakSummaryProps): ReactElement {
  const { current, longest, attended, outOf, overall, driftingFor } = streak;
  const { lastSeen } = describeStreak(streak, today);
  const milestone = milestoneOf(overall);
  const beganBeforeRange = overall > current;
  return (
    <>
      <Figures
        figures={[
          { label: "Current", value: current },
          { label: "Longest", value: longest },
          { label: "Attended", value: `${attended}/${outOf}` },
        ]}
      />
      {(milestone !== undefined || beganBeforeRange) && (
        <Callout
          tone="meadow"
          icon={milestone ? "ribbon" : "flame"}
          lead={milestone ? `Reached ${milestone}!` : undefined}
          text={`${kid.first} has come to ${overall} in a row${beganBeforeRange ? ", counting from before this range" : ""}.`}
        />
      )}
      {driftingFor > 0 && (
        <Callout
          tone="honey"
          lead="Drifting:"
          text={`${kid.first} was a regular, and has missed ${driftingFor} in a row since ${lastSeen}.`}
        />
      )}
    </>
  );
}
