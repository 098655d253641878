import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useIsWide } from "../basics/palette";

export interface ChipRowProps {
  /** Scrolls the last child into view when this becomes true. */
  isLastSelected?: boolean;
  children: ReactNode;
}

/** Filters above a list: one line that scrolls to the screen's edges on a phone, and wraps where there is a mouse. */
export function ChipRow({ isLastSelected, children }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isLastSelected) scrollViewRef.current?.scrollToEnd({ animated: false });
  }, [isLastSelected]);

  if (useIsWide()) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <View className="-mx-5 -my-1">
      <ScrollView
        ref={scrollViewRef}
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
