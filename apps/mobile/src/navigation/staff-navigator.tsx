import {
  useDirectoryQuery,
  useMay,
  useSetupQuery,
  useTextTemplates,
  useWithdrawnMomentEviction,
} from "@lambkin/api";
import { Loaded } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useOpenedStaffNotice } from "../features/portal/use-notices";
import { SectionTabs } from "./section-tabs";
import { SectionedNavigator } from "./sectioned-navigator";
import { useStaffScreens } from "./staff-screens";

/** Keeps every family on the device from sign-in on, whichever screen is open. */
function KeepDirectory(): null {
  useDirectoryQuery();
  return null;
}

/** Likewise the ministry's wording, since a leader's first text may well be sent offline. */
function KeepTextTemplates(): null {
  useTextTemplates();
  return null;
}

function EvictWithdrawnMoments(): null {
  useWithdrawnMomentEviction();
  return null;
}

function StaffTabs(): ReactElement {
  useOpenedStaffNotice();
  return <SectionTabs />;
}

export function StaffNavigator(): ReactElement {
  const screens = useStaffScreens();
  return (
    <>
      <KeepDirectory />
      <EvictWithdrawnMoments />
      {useMay("listTextTemplates") && <KeepTextTemplates />}
      <Loaded query={useSetupQuery()} as="page">
        {() => <SectionedNavigator screens={screens} Tabs={StaffTabs} />}
      </Loaded>
    </>
  );
}
