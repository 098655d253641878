import { useMay } from "@lambkin/api";
import { Icon, Text, tones, Touchable } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useNavigator } from "../../navigation/screens";

const kioskShortcut = {
  label: "Kiosk",
  screen: "KioskSetup",
  icon: "tablet-landscape-outline",
  tone: "clay",
} as const;
const myKidsShortcut = { label: "My kids", screen: "MyKids", icon: "happy-outline", tone: "clay" } as const;
const commonShortcuts = [
  { label: "My room", screen: "MyRoom", icon: "enter-outline", tone: "meadow" },
  { label: "Groups", screen: "Groups", icon: "albums-outline", tone: "care" },
  { label: "Moments", screen: "Moments", icon: "sparkles-outline", tone: "honey" },
] as const;

/** The sections that have no tab. */
export function Shortcuts(): ReactElement {
  const navigator = useNavigator();
  return (
    <View className="-mx-1.5 flex-row">
      {[useMay("addKiosk") ? kioskShortcut : myKidsShortcut, ...commonShortcuts].map(
        ({ label, screen, icon, tone }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => navigator.navigate(screen)}
            className="flex-1 gap-1 rounded-card"
          >
            <View className={`mx-1.5 h-16 items-center justify-center rounded-card bg-${tones[tone].wash}`}>
              <Icon name={icon} color={tones[tone].ink} size={26} />
            </View>
            <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} className="text-center">
              {label}
            </Text>
          </Touchable>
        ),
      )}
    </View>
  );
}
