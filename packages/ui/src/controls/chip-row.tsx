import { Children, useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useIsWide } from "../basics/palette";

export interface ChipRowProps {
  /** The index of the child to scroll into view. */
  selectedIndex?: number;
  children: ReactNode;
}

/** Filters above a list: one line that scrolls to the screen's edges on a phone, and wraps where there is a mouse. */
export function ChipRow({ selectedIndex, children }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [centerByIndex, setCenterByIndex] = useState<Record<number, number>>({});
  const selectedCenter = selectedIndex === undefined ? undefined : centerByIndex[selectedIndex];
  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2), animated: false });
  }, [selectedCenter, windowWidth]);

  const measureChild = (child: ReactNode, index: number): ReactElement => (
    <View
      className="flex-row"
      onLayout={({ nativeEvent: { layout } }) =>
        setCenterByIndex((centers) => ({ ...centers, [index]: layout.x + layout.width / 2 }))
      }
    >
      {child}
    </View>
  );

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
        {selectedIndex === undefined ? children : Children.map(children, measureChild)}
      </ScrollView>
    </View>
  );
}
