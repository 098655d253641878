import { ministryOf, useAccountSync, useStanding } from "@lambkin/api";
import type { ReactElement } from "react";
import { joinScreens, signInScreens } from "../features/sign-in/screens";
import { ScreenStack } from "./screen-stack";
import { StaffNavigator } from "./staff-navigator";

/** One navigator for each audience, so that no link or Back leads from one into another. */
export function RootNavigator(): ReactElement {
  const { session } = useStanding();
  useAccountSync();

  if (!session) return <ScreenStack screens={signInScreens} />;
  if (!ministryOf(session)) return <ScreenStack screens={joinScreens} />;
  return <StaffNavigator />;
}
