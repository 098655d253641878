import { useComposerState, useTextSender } from "@lambkin/api";
import type { RunStep, TextingRun } from "@lambkin/domain";
import { Button, Card, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAddressee } from "../use-addressee";

export interface RunControlsProps {
  run: TextingRun;
  index: number;
  step: RunStep;
  allowed: boolean;
}

function Ready({ run, index, allowed }: RunControlsProps): ReactElement {
  const sender = useTextSender();
  const failed = useComposerState(run.id) === "failed";
  return (
    <View className="flex-row gap-2">
      <Button variant="quiet" label="Skip" className="grow" onPress={() => sender.skip(run.id, index)} />
      {allowed && (
        <Button
          icon="chatbubble"
          label={failed ? "Try again" : "Next"}
          className="grow-[6]"
          onPress={() => sender.open(run.id, index)}
        />
      )}
    </View>
  );
}

function Waiting({ run }: RunControlsProps): ReactElement {
  const sender = useTextSender();
  // Nothing to tap is where Next was, so a double tap does no harm.
  return (
    <View className="items-center">
      <Button
        variant="text"
        size="small"
        label="Nothing is happening"
        onPress={() => sender.stopWaiting(run.id)}
      />
      <Text variant="strong" color="soft" className="py-4">
        Waiting for Messages…
      </Text>
    </View>
  );
}

function InDoubt({ run, step }: RunControlsProps): ReactElement {
  const sender = useTextSender();
  const { title } = useAddressee()(step.to.map((it) => it.parentId));
  return (
    <Card highlighted className="gap-3">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="heading">{`Did the text to ${title} go?`}</Text>
        <Text variant="small">
          Messages was opened, but didn't say. If you aren't sure, look there first.
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label="Not yet"
          className="grow"
          onPress={() => sender.resolveDoubt(run.id, false)}
        />
        <Button label="Yes, it went" className="grow" onPress={() => sender.resolveDoubt(run.id, true)} />
      </View>
    </Card>
  );
}

/** Each state is a component of its own, so that a button stuck on a composer that never answers goes with it. */
export function RunControls(props: RunControlsProps): ReactElement {
  const composer = useComposerState(props.run.id);
  if (!props.run.opening) return <Ready {...props} />;
  return composer === "open" ? <Waiting {...props} /> : <InDoubt {...props} />;
}
