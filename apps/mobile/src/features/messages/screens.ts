import { defineScreens } from "../../navigation/screens";
import { ThreadsMarker } from "../portal";
import { MessagesScreen } from "./messages-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Messages: { tab?: string } | undefined;
  }
}

export const messageScreens = defineScreens({
  Messages: {
    component: MessagesScreen,
    path: "messages",
    title: "Messages",
    needs: "listTexts",
    section: { icon: "chatbubbles-outline", activeIcon: "chatbubbles", tab: true, Marker: ThreadsMarker },
  },
});
