import { useRef, type ReactElement, type RefObject } from "react";
import {
  Platform,
  ScrollView,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from "react-native";

/** Leaves room for a field's hint or error. */
const fieldBottomMargin = 32;

/**
 * Scrolls its focused field into view when the keyboard shrinks it. Android and browsers do that natively.
 * `KeyboardAwareScrollView` would add the keyboard's height a second time inside a `KeyboardAvoidingView`.
 */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const focusedField = useRef<FocusEvent["target"]>(null);
  const scrollOffset = useRef(0);

  function revealFocusedField(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + fieldBottomMargin - viewportHeight);
      if (minOffset > scrollOffset.current)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  const iosProps: ScrollViewProps = {
    innerViewRef: contentRef,
    onLayout: revealFocusedField,
    onScroll(event) {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onFocus(event) {
      // React events bubble out of a sheet into the page that rendered it.
      event.stopPropagation();
      focusedField.current = event.target;
    },
    onBlur(event) {
      if (focusedField.current === event.target) focusedField.current = null;
    },
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      {...(Platform.OS === "ios" && iosProps)}
    />
  );
}
