import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { tones, type Tone } from "../basics/palette";
import { Text } from "../basics/text";

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** To be read at arm's length, as on a kiosk. */
  large?: boolean;
  className?: string;
}

export function Badge({ label, tone = "plain", icon, large, className }: BadgeProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center rounded-full",
        large ? "gap-1.5 px-4 py-2" : "gap-1 px-2.5 py-0.5",
        `bg-${wash}`,
        className,
      )}
    >
      {icon && <Icon name={icon} color={ink} size={large ? 19 : 13} />}
      <Text variant={large ? "strong" : "smallStrong"} color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
