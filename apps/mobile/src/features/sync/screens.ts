import { defineScreens } from "../../navigation/screens";
import { OutboxScreen } from "./outbox-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Outbox: undefined;
  }
}

export const syncScreens = defineScreens({
  Outbox: { component: OutboxScreen, path: "unsent", title: "Unsent changes" },
});
