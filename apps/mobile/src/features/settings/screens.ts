import { defineScreens } from "../../navigation/screens";
import { RoomsScreen } from "./rooms-screen";
import { SettingsScreen } from "./settings-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Settings: undefined;
    Rooms: undefined;
  }
}

export const settingsScreens = defineScreens({
  Settings: {
    component: SettingsScreen,
    path: "settings",
    title: "Settings",
    section: { icon: "settings-outline", activeIcon: "settings" },
  },
  Rooms: { component: RoomsScreen, path: "settings/rooms", title: "Rooms", needs: "addRoom" },
});
