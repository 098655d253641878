import { defineScreens } from "../../navigation/screens";
import { ComposeScreen } from "./compose/compose-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    NewText: { draftId: string };
  }
}

export const textingScreens = defineScreens({
  NewText: {
    component: ComposeScreen,
    path: "messages/drafts/:draftId",
    title: "New text",
    needs: "logText",
  },
});
