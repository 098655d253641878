import { ministryOf, useAccountSync, useStanding } from "@lambkin/api";
import type { ReactElement } from "react";
import { lockedKioskScreens } from "../features/kiosk/screens";
import { joinScreens, signInScreens } from "../features/sign-in/screens";
import { ScreenStack } from "./screen-stack";
import { StaffNavigator } from "./staff-navigator";

/** One navigator for each audience, so that no link or Back leads from one into another. */
export function RootNavigator(): ReactElement {
  const { session } = useStanding();
  useAccountSync();

  if (!session) return <ScreenStack screens={signInScreens} />;
  if (session.kind === "kiosk") return <ScreenStack screens={lockedKioskScreens} />;
  if (!ministryOf(session)) return <ScreenStack screens={joinScreens} />;
  return <StaffNavigator />;
}
