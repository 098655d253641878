import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { tones, type Tone } from "../basics/palette";
import { Text } from "../basics/text";

export interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  /** In bold before the text, such as "Allergy:". */
  lead?: string;
  text: string;
  /** Under the text, such as a button. */
  children?: ReactNode;
}

/** A tinted note. Its text is never cut. */
export function Callout({
  tone = "plain",
  icon = "information-circle",
  lead,
  text,
  children,
}: CalloutProps): ReactElement {
  const { ink, wash } = tones[tone];
  return (
    <View className={clsx("flex-row gap-2 rounded-field px-3 py-2.5", `bg-${wash}`)}>
      <Icon name={icon} color={ink} size={18} />
      <View className="flex-1 gap-2">
        <Text variant="small" color={ink}>
          {lead ? <Text variant="smallStrong" color={ink}>{`${lead} `}</Text> : null}
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}
