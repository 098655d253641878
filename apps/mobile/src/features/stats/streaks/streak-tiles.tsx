import { streakKinds, streakTests, type StreakKind } from "@lambkin/domain";
import { Text, tones, Touchable, useIsWide, type Tone } from "@lambkin/ui";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { ListedKid } from "./listing";

export const kindLooks: Record<StreakKind, { label: string; meaning: string; tone: Tone; ring: string }> = {
  perfect: { label: "Never missed", meaning: "At every gathering", tone: "meadow", ring: "border-meadow" },
  streak: { label: "On a streak", meaning: "2 or more in a row", tone: "clay", ring: "border-clay-deep" },
  drifting: {
    label: "Drifting",
    meaning: "Regulars who missed the last 3 to 8",
    tone: "honey",
    ring: "border-honey",
  },
};

export interface StreakTilesProps {
  kids: readonly ListedKid[];
  chosen: StreakKind | undefined;
  onChoose: (kind: StreakKind | undefined) => void;
}

export function StreakTiles({ kids, chosen, onChoose }: StreakTilesProps): ReactElement {
  const wide = useIsWide();
  return (
    <View className="flex-row gap-2 wide:gap-3">
      {streakKinds.map((kind) => {
        const { label, meaning, tone, ring } = kindLooks[kind];
        const { ink, wash } = tones[tone];
        const count = kids.filter(({ streak }) => streakTests[kind](streak)).length;
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-label={`${count} ${label}`}
            aria-checked={kind === chosen}
            onPress={() => onChoose(kind === chosen ? undefined : kind)}
            className={clsx(
              "flex-1 rounded-card border-2 py-2.5 pl-2.5 pr-0.5 wide:flex-row wide:items-center wide:gap-4 wide:px-5",
              kind === chosen ? ring : "border-transparent",
              `bg-${wash}`,
            )}
          >
            <Text variant="bigFigure" color={ink}>
              {count}
            </Text>
            <View className="wide:flex-1">
              <Text variant={wide ? "strong" : "tiny"} color={ink}>
                {label}
              </Text>
              {wide && (
                <Text variant="small" color={ink}>
                  {meaning}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
