import { useTextSender } from "@lambkin/api";
import type { TextingRun } from "@lambkin/domain";
import { Button, Card, Text } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAddressee } from "../use-addressee";

/** Asks the user for the outcome of the step at `index`, whose composer reported none. */
export function ConfirmSentCard({ run, index }: { run: TextingRun; index: number }): ReactElement {
  const sender = useTextSender();
  const parentIds = run.steps[index]?.to.map(({ parentId }) => parentId) ?? [];
  const { title } = useAddressee()(parentIds);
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
