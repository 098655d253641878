import { ministryOf, useAccountSync, useSide, useStanding } from "@lambkin/api";
import type { ReactElement } from "react";
import { lockedKioskScreens } from "../features/kiosk/screens";
import { useNotices } from "../features/portal/use-notices";
import { joinScreens, signInScreens } from "../features/sign-in/screens";
import { ParentNavigator } from "./parent-navigator";
import { ScreenStack } from "./screen-stack";
import { StaffNavigator } from "./staff-navigator";

/** One navigator for each audience, so that no link or Back leads from one into another. */
export function RootNavigator(): ReactElement {
  const { session } = useStanding();
  const { side } = useSide();
  useAccountSync();
  useNotices();

  if (!session) return <ScreenStack screens={signInScreens} />;
  if (session.kind === "kiosk") return <ScreenStack screens={lockedKioskScreens} />;
  if (!ministryOf(session)) return <ScreenStack screens={joinScreens} />;
  return side === "parent" ? <ParentNavigator /> : <StaffNavigator />;
}
