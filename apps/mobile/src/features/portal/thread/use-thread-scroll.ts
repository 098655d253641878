import { useRef, type Ref } from "react";
import type { ScrollView, ScrollViewProps } from "react-native";

interface ThreadScroll {
  scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Call before prepending messages. The visible ones stay in view until `newestMessageId` changes. */
  holdPosition: () => void;
}

/** Keeps a thread scrolled to its newest message, except while the user reads earlier ones. */
export function useThreadScroll(newestMessageId: string | undefined): ThreadScroll {
  const ref = useRef<ScrollView>(null);
  const contentHeight = useRef(0);
  const heldMessageId = useRef<string>(undefined);
  const isPrepending = useRef(false);

  function scrollToNewest(): void {
    if (heldMessageId.current !== newestMessageId) ref.current?.scrollToEnd({ animated: false });
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (isPrepending.current) ref.current?.scrollTo({ y: height - contentHeight.current, animated: false });
    isPrepending.current = false;
    contentHeight.current = height;
    scrollToNewest();
  }

  function holdPosition(): void {
    heldMessageId.current = newestMessageId;
    isPrepending.current = true;
  }

  return {
    scrollProps: { ref, onLayout: scrollToNewest, onContentSizeChange: handleContentSizeChange },
    holdPosition,
  };
}
