import { defineScreens } from "../../navigation/screens";
import { EventTypesScreen } from "./event-types-screen";
import { MinistryScreen } from "./ministry-screen";
import { RoomsScreen } from "./rooms-screen";
import { SettingsScreen } from "./settings-screen";
import { StaffScreen } from "./staff-screen";
import { TagsScreen } from "./tags-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Settings: undefined;
    Ministry: undefined;
    Rooms: undefined;
    EventTypes: undefined;
    Tags: undefined;
    Staff: undefined;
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
  EventTypes: {
    component: EventTypesScreen,
    path: "settings/event-types",
    title: "Event types",
    needs: "addEventType",
  },
  Tags: { component: TagsScreen, path: "settings/tags", title: "Tags", needs: "addTag" },
  Staff: { component: StaffScreen, path: "settings/staff", title: "Staff", needs: "listStaff" },
  Ministry: {
    component: MinistryScreen,
    path: "settings/ministry",
    title: "Ministry",
    needs: "updateMinistry",
  },
});
