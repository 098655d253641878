import { useDirectoryQuery, useSetupQuery } from "@lambkin/api";
import { Loaded } from "@lambkin/ui";
import type { ReactElement } from "react";
import { SectionedNavigator } from "./sectioned-navigator";
import { useStaffScreens } from "./staff-screens";

/** Keeps every family on the device from sign-in on, whichever screen is open. */
function KeepDirectory(): null {
  useDirectoryQuery();
  return null;
}

export function StaffNavigator(): ReactElement {
  const screens = useStaffScreens();
  return (
    <>
      <KeepDirectory />
      <Loaded query={useSetupQuery()} as="page">
        {() => <SectionedNavigator screens={screens} />}
      </Loaded>
    </>
  );
}
