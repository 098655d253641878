import Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@lambkin/theme";
import type { ReactElement } from "react";
import { usePalette } from "./palette";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Always decoration: whatever holds it carries the label. */
export function Icon({ name, color = "ink", size = 22 }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}
