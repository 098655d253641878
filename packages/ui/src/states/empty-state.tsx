import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../basics/icon";
import { Mark } from "../basics/mark";
import type { Tone } from "../basics/palette";
import { Text } from "../basics/text";
import { Avatar } from "../surfaces/avatar";

export interface EmptyStateProps {
  title: string;
  message?: string;
  /** The lamb stands for "nothing yet". Give an icon for anything else, such as "no matches". */
  icon?: IconName;
  tone?: Tone;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = "plain",
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-sm grow items-center justify-center gap-2 self-center py-10">
      {icon ? <Avatar icon={icon} tone={tone} size="hero" /> : <Mark size={104} />}
      <Text role="heading" aria-level={2} variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      {message ? (
        <Text color="soft" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="gap-2 pt-3">{children}</View> : null}
    </View>
  );
}
