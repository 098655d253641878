import { Button, Card, Sheet, Text } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useComposer } from "./recording-composer";

/** Stands where the phone's own messaging app would open. */
export function ComposerSheet(): ReactNode {
  const open = useComposer((state) => state.open);
  if (!open) return null;
  const { phones, body, close } = open;
  return (
    <Sheet
      title="Pretend Messages"
      onClose={() => close(false)}
      footer={
        <View className="flex-row gap-2">
          <Button variant="quiet" label="Cancel" onPress={() => close(false)} />
          <Button icon="arrow-up" label="Send" className="flex-1" onPress={() => close(true)} />
        </View>
      }
    >
      <Text variant="small">A phone opens its own messaging app here. This one only records the text.</Text>
      <Text testID="composer-to" variant="strong">{`To: ${phones.join(", ")}`}</Text>
      <Card tone="care" className="ml-10">
        <Text testID="composer-body">{body}</Text>
      </Card>
    </Sheet>
  );
}
