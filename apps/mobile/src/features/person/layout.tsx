import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** Small buttons that share a line. */
export function Actions({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

/** Side by side on a wide screen, and one after the other on a phone. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-3 wide:flex-row wide:items-start wide:gap-5">{children}</View>;
}

export function Column({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-3 wide:flex-1">{children}</View>;
}
