import { useDirectoryQuery, useSetupQuery } from "@lambkin/api";
import { InsideInsets, Loaded, useIsWide } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { WithSyncBar } from "../features/sync/sync-bar";
import { ScreenStack, type StackLayout } from "./screen-stack";
import { SideRail } from "./side-rail";
import { useStaffScreens } from "./staff-screens";
import { StaffTabs } from "./staff-tabs";

function StaffFrame({ children, ...stack }: Parameters<StackLayout>[0]): ReactElement {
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

/** Keeps every family on the device from sign-in on, whichever screen is open. */
function KeepDirectory(): null {
  useDirectoryQuery();
  return null;
}

export function StaffNavigator(): ReactElement {
  const tabs = useStaffScreens((screen) => screen.section?.tab);
  const pushed = useStaffScreens((screen) => !screen.section?.tab);
  const screens = { Tabs: { component: StaffTabs, path: "", title: "" }, ...pushed };
  return (
    <>
      <KeepDirectory />
      <Loaded query={useSetupQuery()} as="page">
        {() => <ScreenStack screens={screens} tabs={tabs} layout={(stack) => <StaffFrame {...stack} />} />}
      </Loaded>
    </>
  );
}
