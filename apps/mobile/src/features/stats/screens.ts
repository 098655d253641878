import { defineScreens } from "../../navigation/screens";
import { StatsScreen } from "./stats-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Stats: { tab?: string; show?: string; eventTypeId?: string } | undefined;
  }
}

export const statsScreens = defineScreens({
  Stats: {
    component: StatsScreen,
    path: "stats",
    title: "Stats",
    section: { icon: "stats-chart-outline", activeIcon: "stats-chart", tab: true },
  },
});
