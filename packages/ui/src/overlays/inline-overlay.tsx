import { useEffect, useRef, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { Backdrop } from "./backdrop";
import type { OverlayProps } from "./overlay";

/** An `Overlay` that fills its parent and presents no native modal. For iOS only: it does not handle Back or Escape. */
export function InlineOverlay({ label, onClose, children }: OverlayProps): ReactElement {
  const viewRef = useRef<View>(null);
  useEffect(() => Keyboard.dismiss(), []);

  function moveScreenReaderFocus(): void {
    if (viewRef.current) AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
  }

  return (
    <View
      ref={viewRef}
      aria-label={label}
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      onLayout={moveScreenReaderFocus}
      className="absolute inset-0"
    >
      <Backdrop onPress={onClose} />
      {children}
    </View>
  );
}
