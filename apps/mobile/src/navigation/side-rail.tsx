import { useMe, useMinistry } from "@lambkin/api";
import { Icon, Mark, Text, Touchable } from "@lambkin/ui";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOwnScreens } from "./own-screens";
import type { StackLayout } from "./screen-stack";
import { findSectionName } from "./sections";

export function SideRail({ state, navigation }: Omit<Parameters<StackLayout>[0], "children">): ReactElement {
  const { top, bottom, left } = useSafeAreaInsets();
  const sections = useOwnScreens((screen) => screen.section);
  const screens = useOwnScreens(() => true);
  const [firstTab = ""] = Object.keys(sections);
  // A screen belongs to the section that its path starts with, or else to wherever it was opened from.
  const current = state.routes
    .map((route) => (route.name === "Tabs" ? (getFocusedRouteNameFromRoute(route) ?? firstTab) : route.name))
    .map((name) => findSectionName(screens, name))
    .findLast(Boolean);

  return (
    <View
      className="border-r border-line bg-card"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left }}
    >
      <ScrollView role="navigation" className="w-[220px]" contentContainerClassName="grow gap-1 px-3.5 py-6">
        <View className="flex-row items-center gap-2 px-2 pb-4">
          <Mark size={38} />
          <Text variant="title" color="clay" allowFontScaling={false}>
            Lambkin
          </Text>
        </View>
        {Object.entries(sections).map(([name, { title, section }]) => {
          const active = name === current;
          const ink = active ? "clay-deep" : "soft";
          const [screen, params] = section?.tab ? ["Tabs", { screen: name }] : [name];
          return (
            <Touchable
              key={name}
              role="link"
              aria-label={title}
              aria-current={active ? "page" : undefined}
              onPress={() => navigation.navigate(screen, params, { pop: true })}
              className={clsx(
                "min-h-11 flex-row items-center rounded-full pr-3",
                active ? "bg-clay-wash" : "bg-card",
              )}
            >
              <View className="h-8 w-14 items-center justify-center">
                {section && <Icon name={active ? section.activeIcon : section.icon} color={ink} />}
                {section?.Marker && <section.Marker />}
              </View>
              <Text variant="strong" color={ink}>
                {title}
              </Text>
            </Touchable>
          );
        })}
        <View className="mt-auto px-4 pt-6">
          <Text variant="smallStrong">{useMinistry().name}</Text>
          <Text variant="small">{useMe().name}</Text>
        </View>
      </ScrollView>
    </View>
  );
}
