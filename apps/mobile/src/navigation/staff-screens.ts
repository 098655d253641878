import { grantsIn, useStanding } from "@lambkin/api";
import { mayCall, specOf } from "@lambkin/contract";
import { attendanceScreens } from "../features/attendance/screens";
import { eventScreens } from "../features/events/screens";
import { familyScreens } from "../features/families/screens";
import { groupScreens } from "../features/groups/screens";
import { homeScreens } from "../features/home/screens";
import { kioskScreens } from "../features/kiosk/screens";
import { messageScreens } from "../features/messages/screens";
import { momentScreens } from "../features/moments/screens";
import { personScreens } from "../features/person/screens";
import { portalScreens } from "../features/portal/screens";
import { settingsScreens } from "../features/settings/screens";
import { statsScreens } from "../features/stats/screens";
import { syncScreens } from "../features/sync/screens";
import { textingScreens } from "../features/texting/screens";
import { upkeepScreens } from "../features/upkeep/screens";
import { screensWhere } from "./own-screens";
import type { ScreenTable } from "./screens";

// Tabs and the rail list their sections in this order.
export const staffScreens: ScreenTable = {
  ...homeScreens,
  ...familyScreens,
  ...personScreens,
  ...eventScreens,
  ...attendanceScreens,
  ...statsScreens,
  ...messageScreens,
  ...textingScreens,
  ...portalScreens,
  ...groupScreens,
  ...momentScreens,
  ...kioskScreens,
  ...upkeepScreens,
  ...settingsScreens,
  ...syncScreens,
};

/** The staff screens that this member may use. */
export function useStaffScreens(): ScreenTable {
  const grants = grantsIn(useStanding().session);
  return screensWhere(staffScreens, ({ needs }) => !needs || mayCall(specOf(needs), grants));
}
