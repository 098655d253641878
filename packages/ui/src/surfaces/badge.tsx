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
  className?: string;
}

export function Badge({ label, tone = "plain", icon, className }: BadgeProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View
      className={clsx(
        "max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-0.5",
        `bg-${wash}`,
        className,
      )}
    >
      {icon && <Icon name={icon} color={ink} size={13} />}
      <Text variant="smallStrong" color={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}
