import type { ReactElement } from "react";
import { parentScreens } from "../features/portal/screens";
import { useOpenedNotice } from "../features/portal/use-notices";
import { syncScreens } from "../features/sync/screens";
import { SectionTabs } from "./section-tabs";
import { SectionedNavigator } from "./sectioned-navigator";

const screens = { ...parentScreens, ...syncScreens };

function ParentTabs(): ReactElement {
  useOpenedNotice();
  return <SectionTabs />;
}

export function ParentNavigator(): ReactElement {
  return <SectionedNavigator screens={screens} Tabs={ParentTabs} />;
}
