import { Alegreya_800ExtraBold } from "@expo-google-fonts/alegreya/800ExtraBold";
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { NunitoSans_800ExtraBold } from "@expo-google-fonts/nunito-sans/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { fonts } from "@lambkin/theme";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { KeyboardProvider } from "./basics/keyboard";
import { PaletteContext, useSystemLook, WideContext } from "./basics/palette";
import { WindowInsetsProvider } from "./basics/window-insets";
import { ExplainContext } from "./controls/use-action";
import { ConfirmHost } from "./overlays/confirm-host";
import { ToastHost } from "./overlays/toast";

const faces = {
  ...Ionicons.font,
  [fonts.title]: Alegreya_800ExtraBold,
  [fonts.plain]: NunitoSans_400Regular,
  [fonts.strong]: NunitoSans_700Bold,
  [fonts.figure]: NunitoSans_800ExtraBold,
};

export interface UiRootProps {
  explain: (error: unknown) => string;
  children: ReactNode;
}

/** What every part in this package needs above it. */
export function UiRoot({ explain, children }: UiRootProps): ReactElement {
  const { palette, wide } = useSystemLook();
  // A font that fails to load must not keep a kiosk from opening.
  const [fontsLoaded, fontError] = useFonts(faces);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <SafeAreaProvider>
        <WindowInsetsProvider>
          <KeyboardProvider>
            <PaletteContext value={palette}>
              <WideContext value={wide}>
                <ExplainContext value={explain}>
                  <StatusBar style="auto" />
                  {fontsLoaded || fontError ? children : null}
                  <ConfirmHost />
                  <ToastHost />
                </ExplainContext>
              </WideContext>
            </PaletteContext>
          </KeyboardProvider>
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
