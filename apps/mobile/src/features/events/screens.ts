import { defineScreens } from "../../navigation/screens";
import { EventsScreen } from "./events-screen";
import { NewEventScreen } from "./new-event-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Events: { date?: string } | undefined;
    NewEvent: { date?: string } | undefined;
  }
}

export const eventScreens = defineScreens({
  Events: {
    component: EventsScreen,
    path: "events",
    title: "Events",
    section: { icon: "calendar-outline", activeIcon: "calendar", tab: true },
  },
  NewEvent: { component: NewEventScreen, path: "events/new", title: "New event", needs: "planEvents" },
});
