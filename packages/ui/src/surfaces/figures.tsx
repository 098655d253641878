import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "../basics/text";
import { Card } from "./card";

export interface FiguresProps {
  figures: readonly { label: string; value: string | number }[];
}

/** A few numbers side by side, to be read at a glance. */
export function Figures({ figures }: FiguresProps): ReactElement {
  return (
    <Card className="flex-row flex-wrap gap-x-4 gap-y-2">
      {figures.map(({ label, value }) => (
        <View key={label} role="group" aria-label={label} className="grow items-center">
          <Text variant="bigFigure">{value}</Text>
          <Text variant="caps">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
