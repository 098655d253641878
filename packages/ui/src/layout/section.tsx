import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../basics/text";

export interface SectionProps {
  title: string;
  /** A serif title, for a section that stands on its own. Otherwise small capitals. */
  prominent?: boolean;
  /** A small text button at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, prominent, action, children }: SectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} className="gap-2 pt-2">
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant={prominent ? "heading" : "caps"} className="flex-1">
          {title}
        </Text>
        {action ? <View className="-my-2.5 -mr-3">{action}</View> : null}
      </View>
      {children}
    </View>
  );
}
