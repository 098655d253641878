import { useComposerState, useTextSender } from "@lambkin/api";
import type { TextingRun } from "@lambkin/domain";
import { Button, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ConfirmSentCard } from "./confirm-sent-card";

export interface RunControlsProps {
  run: TextingRun;
  index: number;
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

/** Each state is a component of its own, so that a button stuck on a composer that never answers goes with it. */
export function RunControls(props: RunControlsProps): ReactElement {
  const composer = useComposerState(props.run.id);
  if (!props.run.opening) return <Ready {...props} />;
  return composer === "open" ? <Waiting {...props} /> : <ConfirmSentCard {...props} />;
}
