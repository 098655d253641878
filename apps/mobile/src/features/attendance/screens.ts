import { defineScreens } from "../../navigation/screens";
import { EventScreen } from "./event/event-screen";
import { RollCallScreen } from "./roll-call/roll-call-screen";
import { RoomScreen } from "./room/room-screen";
import { MyRoomScreen } from "./today/my-room-screen";

declare module "../../navigation/screens" {
  interface ScreenParams {
    Event: { eventId: string; roomId?: string };
    Room: { eventId: string; roomId: string };
    RollCall: { eventId: string; roomId?: string };
    MyRoom: undefined;
  }
}

export const attendanceScreens = defineScreens({
  MyRoom: { component: MyRoomScreen, path: "my-room", title: "My room" },
  Event: { component: EventScreen, path: "events/:eventId", title: "Event" },
  Room: { component: RoomScreen, path: "events/:eventId/rooms/:roomId", title: "Room" },
  RollCall: { component: RollCallScreen, path: "events/:eventId/roll-call", title: "Roll call" },
});
