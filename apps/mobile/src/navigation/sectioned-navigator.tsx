import { InsideInsets, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { WithSyncBar } from "../features/sync/sync-bar";
import { OwnScreens, screensWhere } from "./own-screens";
import { ScreenStack, type StackLayout } from "./screen-stack";
import type { ScreenTable } from "./screens";
import { SectionTabs } from "./section-tabs";
import { SideRail } from "./side-rail";

function Frame({ children, ...stack }: Parameters<StackLayout>[0]): ReactElement {
  const wide = useIsWide();
  return (
    <View className="flex-1 flex-row">
      {wide && <SideRail {...stack} />}
      <InsideInsets left={wide}>
        <View role="main" className="flex-1">
          <WithSyncBar>{children}</WithSyncBar>
        </View>
      </InsideInsets>
    </View>
  );
}

export interface SectionedNavigatorProps {
  screens: ScreenTable;
  /** The screen under all the others, which stays mounted. */
  Tabs?: () => ReactElement;
}

/** Tabs on a phone and a rail on a wide screen, with the other screens pushed over them. */
export function SectionedNavigator({ screens, Tabs = SectionTabs }: SectionedNavigatorProps): ReactElement {
  const pushed = screensWhere(screens, (screen) => !screen.section?.tab);
  return (
    <OwnScreens value={screens}>
      <ScreenStack
        screens={{ Tabs: { component: Tabs, path: "", title: "" }, ...pushed }}
        tabs={screensWhere(screens, (screen) => screen.section?.tab)}
        layout={(stack) => <Frame {...stack} />}
      />
    </OwnScreens>
  );
}
