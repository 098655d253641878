import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useIsWide } from "../basics/palette";

/** Filters above a list: one line that scrolls to the screen's edges on a phone, and wraps where there is a mouse. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  if (useIsWide()) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1"
      >
        {children}
      </ScrollView>
    </View>
  );
}
