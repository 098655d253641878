import { defineScreens } from "../../navigation/screens";
import { PersonScreen } from "./person-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Person: { personId: string };
  }
}

export const personScreens = defineScreens({
  Person: { component: PersonScreen, path: "families/people/:personId", title: "Person" },
});
