import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

/** Always false in a browser, which scrolls the page for its keyboard. */
export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

export function focusNextField(): void {
  KeyboardController.setFocusTo("next");
}
