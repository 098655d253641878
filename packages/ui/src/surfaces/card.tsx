import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { tones, type Tone } from "../basics/palette";
import { Touchable } from "../basics/touchable";

export interface CardProps extends ViewProps {
  tone?: Tone;
  /** Ringed in clay: the row whose detail is showing, or what needs attention first. */
  highlighted?: boolean;
  onPress?: () => void;
}

export function Card({ tone, highlighted, onPress, className, ...props }: CardProps): ReactElement {
  const classes = clsx(
    "rounded-card border-2 p-3.5",
    `bg-${tone ? tones[tone].wash : "card"}`,
    highlighted ? "border-clay" : "border-transparent",
    className,
  );
  return onPress ? (
    <Touchable {...props} onPress={onPress} className={classes} />
  ) : (
    <View {...props} className={classes} />
  );
}
