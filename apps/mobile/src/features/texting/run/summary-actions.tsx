import { useTextDraftActions, useTextSender } from "@lambkin/api";
import { counted, countUnsentSteps, createRemainderDraft, type TextingRun } from "@lambkin/domain";
import { Button, confirm } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNavigator } from "../../../navigation/screens";
import { ConfirmSentCard } from "./confirm-sent-card";

export function SummaryActions({ run }: { run: TextingRun }): ReactElement {
  const sender = useTextSender();
  const navigator = useNavigator();
  const { createDraft } = useTextDraftActions();
  const pendingCount = run.steps.filter((step) => !step.outcome).length;
  const unsentCount = countUnsentSteps(run);
  const isStopped = pendingCount > 0;

  async function closeRun(): Promise<void> {
    const question = {
      title: `Leave ${counted(pendingCount, "text")} unsent?`,
      yes: "Leave unsent",
      no: "Not now",
      danger: true,
    };
    if (isStopped && !(await confirm(question))) return;
    navigator.goBack();
    await sender.deleteRun(run.id);
  }

  async function editRemainder(): Promise<void> {
    navigator.replace("NewText", { draftId: createDraft({ ...createRemainderDraft(run), edited: true }) });
    await sender.deleteRun(run.id);
  }

  if (run.opening) return <ConfirmSentCard run={run} index={run.opening.index} />;
  if (unsentCount === 0) return <Button label="Done" onPress={closeRun} />;
  return (
    <>
      <Button
        variant={isStopped ? "main" : "outline"}
        label={isStopped ? "Carry on" : `Go back to the ${unsentCount} not texted`}
        onPress={() => sender.resume(run.id)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="quiet"
          icon="create-outline"
          label={unsentCount === run.steps.length ? "Edit the text" : "Edit the rest"}
          className="grow"
          onPress={editRemainder}
        />
        <Button variant={isStopped ? "quiet" : "main"} label="Done" className="grow" onPress={closeRun} />
      </View>
    </>
  );
}
