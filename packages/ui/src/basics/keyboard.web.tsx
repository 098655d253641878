// A browser scrolls the focused field clear of its own keyboard, and reports no keyboard state.
import { noop } from "es-toolkit";
import { Fragment, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

export const KeyboardProvider = Fragment;

export function KeyboardAvoidingView({ style, children }: ViewProps): ReactElement {
  return <View style={style}>{children}</View>;
}

export function useIsKeyboardVisible(): boolean {
  return false;
}

/** A browser's keyboard has its own key for this. */
export const focusNextField = noop;
