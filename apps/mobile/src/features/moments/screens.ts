import { defineScreens } from "../../navigation/screens";
import { MyKidsScreen, StaffKidsScreen } from "./connections/my-kids-screen";
import { MomentsScreen } from "./moments-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Moments: undefined;
    MyKids: { tab?: string } | undefined;
    StaffKids: { memberId: string };
  }
}

export const momentScreens = defineScreens({
  Moments: {
    component: MomentsScreen,
    path: "moments",
    title: "Moments",
    section: { icon: "sparkles-outline", activeIcon: "sparkles" },
  },
  MyKids: { component: MyKidsScreen, path: "moments/my-kids", title: "My kids" },
  StaffKids: {
    component: StaffKidsScreen,
    path: "moments/team/:memberId",
    title: "Connections",
    needs: "addStaff",
  },
});
