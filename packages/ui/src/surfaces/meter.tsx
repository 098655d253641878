import type { ColorName } from "@lambkin/theme";
import type { ReactElement } from "react";
import { View } from "react-native";

export interface MeterProps {
  value: number;
  of: number;
  color?: ColorName;
}

/** Decoration beside figures that say the same in words. */
export function Meter({ value, of, color = "meadow" }: MeterProps): ReactElement {
  const share = of > 0 ? Math.min(1, value / of) : 0;
  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-well">
      <View className={`h-2 rounded-full bg-${color}`} style={{ width: `${share * 100}%` }} />
    </View>
  );
}
