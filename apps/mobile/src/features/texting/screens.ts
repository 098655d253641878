import { defineScreens } from "../../navigation/screens";
import { ComposeScreen } from "./compose/compose-screen";
import { RunScreen } from "./run/run-screen";
import { TemplatesScreen } from "./templates/templates-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    NewText: { draftId: string };
    SendTexts: { runId: string };
    TextTemplates: undefined;
  }
}

export const textingScreens = defineScreens({
  NewText: {
    component: ComposeScreen,
    path: "messages/drafts/:draftId",
    title: "New text",
    needs: "logText",
  },
  SendTexts: {
    component: RunScreen,
    path: "messages/sending/:runId",
    title: "Sending texts",
    needs: "logText",
  },
  TextTemplates: {
    component: TemplatesScreen,
    path: "messages/templates",
    title: "Templates",
    needs: "saveTextTemplate",
  },
});
