import type { Directory } from "@lambkin/api";
import { countUnsentSteps, formatRunProgress, positionOf, type TextingRun } from "@lambkin/domain";
import { Avatar, Card, columnOf, List, PageFrame, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SkippedParents } from "../skipped-parents";
import { StepRow } from "./step-row";
import { SummaryActions } from "./summary-actions";

const outcomeWords = [
  ["sent", "sent"],
  ["opened", "opened in Messages"],
  ["cancelled", "cancelled"],
  ["skipped", "skipped"],
  [undefined, "to go"],
] as const;

/** "12 sent · 1 cancelled · 1 skipped". */
function tallyOf({ steps }: TextingRun): string {
  return outcomeWords
    .flatMap(([outcome, words]) => {
      const count = steps.filter((step) => step.outcome === outcome).length;
      return count > 0 ? `${count} ${words}` : [];
    })
    .join(" · ");
}

export function RunSummary({ run, directory }: { run: TextingRun; directory: Directory }): ReactElement {
  const isComplete = countUnsentSteps(run) === 0;
  const unreached = run.unreached.flatMap(({ personId, reason }) => {
    const person = directory.personById.get(personId);
    return person ? { person, reason } : [];
  });

  return (
    <PageFrame
      narrow
      above={run.label}
      title={positionOf(run) === undefined ? "Finished" : "Stopped"}
      footer={<SummaryActions run={run} />}
    >
      <List
        joined
        column={columnOf({ narrow: true })}
        before={
          <Card className="flex-row items-center gap-3">
            <Avatar
              size="large"
              tone={isComplete ? "meadow" : "honey"}
              icon={isComplete ? "checkmark-done" : "chatbubble-ellipses-outline"}
            />
            <View className="flex-1">
              <Text variant="figure">{formatRunProgress(run)}</Text>
              <Text variant="small">{tallyOf(run)}</Text>
              {unreached.length > 0 && (
                <Text variant="small">{`${unreached.length} more can't be texted`}</Text>
              )}
            </View>
          </Card>
        }
        after={<SkippedParents skipped={unreached} />}
        items={run.steps}
        keyOf={({ to }) => to[0]?.phone ?? ""}
        renderItem={(step, index) => <StepRow {...{ run, index, step, directory }} />}
      />
    </PageFrame>
  );
}
