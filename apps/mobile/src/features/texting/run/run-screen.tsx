import {
  useComposerState,
  useDirectoryQuery,
  useTextRuns,
  useTextSender,
  type Directory,
} from "@lambkin/api";
import { isStillAllowed, positionOf, type RunStep, type TextingRun } from "@lambkin/domain";
import { Button, Callout, Chip, EmptyState, Loaded, Meter, Page, Section, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import type { ScreenProps } from "../../../navigation/screens";
import { CopyButton, TextCard } from "../text-card";
import { PreviousText } from "./previous-text";
import { RewordSheet } from "./reword-sheet";
import { RunControls } from "./run-controls";
import { RunSummary } from "./run-summary";

interface StepperProps {
  run: TextingRun;
  index: number;
  step: RunStep;
  directory: Directory;
}

function Stepper({ run, index, step, directory }: StepperProps): ReactElement {
  const sender = useTextSender();
  const failed = useComposerState(run.id) === "failed";
  const [rewording, setRewording] = useState(false);
  const allowed = isStillAllowed(step, directory);

  return (
    <Page
      narrow
      above={run.label}
      title="Sending"
      actions={<Chip label="Stop" onPress={() => sender.stop(run.id)} />}
      pinned={
        <View className="flex-row items-center gap-3">
          <Text aria-live="polite" variant="figure">{`${index + 1} of ${run.steps.length}`}</Text>
          <View className="flex-1">
            <Meter value={run.steps.filter((it) => it.outcome).length} of={run.steps.length} />
          </View>
        </View>
      }
      footer={<RunControls run={run} index={index} allowed={allowed} />}
    >
      {failed && (
        <Callout
          tone="alarm"
          icon="alert-circle"
          lead="That text didn't go."
          text="Check that this phone has a signal and a messaging app, then try again."
        />
      )}
      {!allowed && !run.opening && (
        <Callout
          tone="honey"
          icon="warning"
          lead="The record has changed since you wrote this."
          text="Skip it for now. At the end, Edit writes it afresh if it may still go."
        />
      )}
      <Section title={run.opening ? "Opened in Messages" : "Up next"}>
        <TextCard step={step}>
          {allowed && !run.opening && (
            <>
              <CopyButton what="text" text={step.body} />
              <Button
                variant="quiet"
                size="small"
                icon="create-outline"
                label="Change"
                onPress={() => setRewording(true)}
              />
            </>
          )}
        </TextCard>
      </Section>
      {!run.opening && <PreviousText run={run} directory={directory} />}
      {rewording && (
        <RewordSheet
          body={step.body}
          onSave={(body) => sender.reword(run.id, index, body)}
          onClose={() => setRewording(false)}
        />
      )}
    </Page>
  );
}

export function RunScreen({ route }: ScreenProps<"SendTexts">): ReactElement {
  const query = useDirectoryQuery();
  const run = useTextRuns().find(({ id }) => id === route.params.runId);
  if (!run) {
    return (
      <Page narrow title="Texts">
        <EmptyState
          icon="checkmark-done"
          tone="meadow"
          title="Nothing left to send"
          message="The log is under Messages."
        />
      </Page>
    );
  }
  const index = positionOf(run) ?? run.steps.length;
  const step = run.stopped ? undefined : run.steps[index];
  return (
    <Loaded query={query} as="page">
      {(directory) =>
        step ? <Stepper {...{ run, index, step, directory }} /> : <RunSummary {...{ run, directory }} />
      }
    </Loaded>
  );
}
