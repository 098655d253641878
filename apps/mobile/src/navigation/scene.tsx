import { ScreenFocusContext, useDevice } from "@lambkin/api";
import { CrashGuard, GoBackContext } from "@lambkin/ui";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

export interface SceneProps {
  goBack?: () => void;
  children: ReactNode;
}

/** Around every screen: its way back, and a guard that keeps one screen's fault from taking the app down. */
export function Scene({ goBack, children }: SceneProps): ReactElement {
  const { crashes } = useDevice();
  const isFocused = useIsFocused();
  return (
    // In a browser a covered screen stays laid out, so that its list keeps its place, but out of sight and reach.
    <View className={isFocused ? "flex-1" : "flex-1 web:invisible"}>
      <GoBackContext value={goBack}>
        <ScreenFocusContext value={isFocused}>
          <CrashGuard onError={(error) => crashes.record(error)}>{children}</CrashGuard>
        </ScreenFocusContext>
      </GoBackContext>
    </View>
  );
}
