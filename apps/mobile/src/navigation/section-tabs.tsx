import { Icon, InsideInsets, Text, Touchable, useIsWide } from "@lambkin/ui";
import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import type { ComponentType, ReactElement } from "react";
import { View } from "react-native";
import { useOwnScreens } from "./own-screens";
import { Scene } from "./scene";
import type { ScreenTable } from "./screens";

const Tabs = createBottomTabNavigator();

function TabBar({
  state,
  navigation,
  insets,
  tabs,
}: BottomTabBarProps & { tabs: ScreenTable }): ReactElement {
  return (
    <View
      role="navigation"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {Object.entries(tabs).map(([name, { title, section }]) => {
        const active = state.routes[state.index]?.name === name;
        const ink = active ? "clay-deep" : "soft";
        return (
          <Touchable
            key={name}
            role="link"
            aria-label={title}
            aria-current={active ? "page" : undefined}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 rounded-field py-2"
          >
            <View
              className={clsx(
                "h-8 w-14 items-center justify-center rounded-full",
                active ? "bg-clay-wash" : "bg-card",
              )}
            >
              {section && <Icon name={active ? section.activeIcon : section.icon} color={ink} />}
              {section?.Marker && <section.Marker />}
            </View>
            <Text variant="tiny" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function SectionTabs(): ReactElement {
  const wide = useIsWide();
  const tabs = useOwnScreens((screen) => screen.section?.tab);
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => !wide && <TabBar {...bar} tabs={tabs} />}
      screenLayout={({ children }) => (
        <InsideInsets bottom={!wide}>
          <Scene>{children}</Scene>
        </InsideInsets>
      )}
    >
      {/* The first tab mounts even under a link, because it caches what a roll call needs offline. */}
      {Object.entries(tabs).map(([name, { component, title }], index) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ title, lazy: index > 0 }}
        />
      ))}
    </Tabs.Navigator>
  );
}
