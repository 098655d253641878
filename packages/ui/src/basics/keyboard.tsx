import { KeyboardController, useKeyboardState } from "react-native-keyboard-controller";

export { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible);
}

export function focusNextField(): void {
  KeyboardController.setFocusTo("next");
}
