import { defineScreens } from "../../navigation/screens";
import { HomeScreen } from "./home-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Home: undefined;
  }
}

export const homeScreens = defineScreens({
  Home: {
    component: HomeScreen,
    path: "",
    title: "Home",
    section: { icon: "home-outline", activeIcon: "home", tab: true },
  },
});
