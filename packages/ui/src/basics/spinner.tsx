import type { ColorName } from "@lambkin/theme";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { usePalette } from "./palette";

export interface SpinnerProps {
  color?: ColorName;
  size?: "small" | "large";
}

export function Spinner({ color = "clay", size = "small" }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={usePalette()[color]} size={size} />;
}
