import { palettes } from "@lambkin/theme";
import { useId, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

/** Fills its parent with a dark gradient, so that light text keeps its contrast over any photo. */
export function PhotoScrim(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={palettes.dark.page} stopOpacity={0} />
            <Stop offset={0.45} stopColor={palettes.dark.page} stopOpacity={0.55} />
            <Stop offset={1} stopColor={palettes.dark.page} stopOpacity={0.8} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
