import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { clsx } from "clsx";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { RowSlice } from "../surfaces/rows";

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled with their state, so keep ticks and the like outside them. */
  renderItem: (item: Item, index: number) => ReactNode;
  /** Draws the items as rows of one card, not as a card each. */
  joined?: boolean;
  /** Scrolls with the list, above and below it. */
  before?: ReactNode;
  after?: ReactNode;
  empty?: ReactNode;
  onEndReached?: () => void;
  /** The list scrolls to the top whenever this changes. Pass the search text and filters. */
  scrollResetKey?: string;
  /** The classes that centre and inset each part. */
  column?: string;
}

/** A list of any length. It needs a parent with a height. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  joined,
  before,
  after,
  empty,
  onEndReached,
  scrollResetKey,
  column = "px-5",
}: ListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={keyOf}
      onEndReached={onEndReached}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top lands out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View className={clsx(column, "gap-3 pt-2", before ? "pb-3" : "")}>{before}</View>}
      contentContainerStyle={items.length === 0 ? { flexGrow: 1 } : undefined}
      ListEmptyComponent={<View className={clsx(column, "grow")}>{empty}</View>}
      ListFooterComponent={<View className={clsx(column, "gap-3 pb-4 pt-3")}>{after}</View>}
      renderItem={({ item, index }) => (
        <View className={clsx(column, !joined && "pb-2")}>
          {joined ? (
            <RowSlice first={index === 0} last={index === items.length - 1}>
              {renderItem(item, index)}
            </RowSlice>
          ) : (
            renderItem(item, index)
          )}
        </View>
      )}
    />
  );
}
