import type { ReactElement } from "react";
import { View } from "react-native";

/** Dims its parent. It is not a button, so that focus never lands on it. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      className="absolute inset-0 bg-shade"
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
    />
  );
}
