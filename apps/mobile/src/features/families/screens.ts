import { defineScreens } from "../../navigation/screens";
import { FamilyScreen } from "./detail/family-screen";
import { NewFamilyScreen } from "./forms/new-family-screen";
import { FamiliesScreen } from "./list/families-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Families: { familyId?: string; show?: "review" | "archived" } | undefined;
    NewFamily: undefined;
    Family: { familyId: string };
  }
}

export const familyScreens = defineScreens({
  Families: {
    component: FamiliesScreen,
    path: "families",
    title: "Families",
    section: { icon: "people-outline", activeIcon: "people", tab: true },
  },
  NewFamily: { component: NewFamilyScreen, path: "families/new", title: "New family", needs: "addFamily" },
  Family: { component: FamilyScreen, path: "families/:familyId", title: "Family" },
});
