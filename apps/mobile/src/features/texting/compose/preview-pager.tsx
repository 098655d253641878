import { useTextingAbility } from "@lambkin/api";
import { stepFor } from "@lambkin/domain";
import { Card, IconButton, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CopyButton, TextCard } from "../text-card";
import type { Composition } from "./use-composition";

/** Pages through the texts as their parents will get them. */
export function PreviewPager({
  composition: { texts, isValid },
}: {
  composition: Composition;
}): ReactElement {
  const ability = useTextingAbility();
  const [wanted, setWanted] = useState(0);
  const index = Math.min(wanted, texts.length - 1);
  const text = texts[index];
  const turn = (by: number): void => setWanted((index + by + texts.length) % texts.length);

  return (
    <View role="group" aria-label="Preview" className="gap-2">
      <View className="min-h-11 flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="caps" className="flex-1">
          {texts.length > 1 ? `Preview · ${index + 1} of ${texts.length}` : "Preview"}
        </Text>
        {texts.length > 1 && (
          <>
            <IconButton icon="chevron-back" label="Previous parent" onPress={() => turn(-1)} />
            <IconButton icon="chevron-forward" label="Next parent" onPress={() => turn(1)} />
          </>
        )}
      </View>
      {text ? (
        <TextCard step={stepFor([text])}>
          {ability === "none" && isValid && (
            <>
              <CopyButton what="number" text={text.phone} />
              <CopyButton what="text" text={text.body} />
            </>
          )}
        </TextCard>
      ) : (
        <Card tone="plain">
          <Text variant="small" className="py-4 text-center">
            Once there is someone to text, you'll see exactly what they will get.
          </Text>
        </Card>
      )}
    </View>
  );
}
