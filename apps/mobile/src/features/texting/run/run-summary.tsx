import { useTextSender, type Directory } from "@lambkin/api";
import { counted, positionOf, wentOut, type TextingRun } from "@lambkin/domain";
import { Avatar, Button, Card, columnOf, confirm, List, PageFrame, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNavigator } from "../../../navigation/screens";
import { SkippedParents } from "../skipped-parents";
import { StepRow } from "./step-row";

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
  const sender = useTextSender();
  const navigator = useNavigator();
  const through = positionOf(run) === undefined;
  const toGo = run.steps.filter((step) => !step.outcome).length;
  const missed = run.steps.filter((step) => !wentOut(step)).length;
  const unreached = run.unreached.flatMap(({ personId, reason }) => {
    const person = directory.personById.get(personId);
    return person ? { person, reason } : [];
  });
  const tone = missed === 0 ? "meadow" : "honey";

  async function finish(): Promise<void> {
    const question = {
      title: `Leave ${counted(toGo, "text")} unsent?`,
      yes: "Leave unsent",
      no: "Not now",
      danger: true,
    };
    if (toGo > 0 && !(await confirm(question))) return;
    navigator.goBack();
    await sender.finish(run.id);
  }

  return (
    <PageFrame
      narrow
      above={run.label}
      title={through ? "Finished" : "Stopped"}
      footer={
        <>
          {(missed > 0 || !through) && (
            <Button
              variant={through ? "quiet" : "main"}
              label={through ? `Go back to the ${missed} not texted` : "Carry on"}
              onPress={() => sender.resume(run.id)}
            />
          )}
          <Button variant={through ? "main" : "quiet"} label="Done" onPress={finish} />
        </>
      }
    >
      <List
        joined
        column={columnOf({ narrow: true })}
        before={
          <Card className="flex-row items-center gap-3">
            <Avatar
              size="large"
              tone={tone}
              icon={missed === 0 ? "checkmark-done" : "chatbubble-ellipses-outline"}
            />
            <View className="flex-1">
              <Text variant="figure">{`${run.steps.length - missed} of ${run.steps.length} texted`}</Text>
              <Text variant="small">{tallyOf(run)}</Text>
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
