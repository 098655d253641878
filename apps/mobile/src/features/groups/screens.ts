import { defineScreens } from "../../navigation/screens";
import { EditGroupScreen, NewGroupScreen } from "./editor/editor-screens";
import { GroupScreen } from "./group-detail";
import { GroupsScreen } from "./groups-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Groups: { groupId?: string; tab?: string } | undefined;
    NewGroup: { starter?: string } | undefined;
    Group: { groupId: string; tab?: string };
    EditGroup: { groupId: string };
  }
}

export const groupScreens = defineScreens({
  Groups: {
    component: GroupsScreen,
    path: "groups",
    title: "Groups",
    section: { icon: "albums-outline", activeIcon: "albums" },
  },
  NewGroup: { component: NewGroupScreen, path: "groups/new", title: "New smart group", needs: "addGroup" },
  Group: { component: GroupScreen, path: "groups/:groupId", title: "Group" },
  EditGroup: {
    component: EditGroupScreen,
    path: "groups/:groupId/edit",
    title: "Edit smart group",
    needs: "updateGroup",
  },
});
