import { countBy } from "es-toolkit";
import type { LocalDate } from "../time";
import { hasSpace, suggestRoom, type RoomLimits } from "./room-choice";
import type { RosterKid } from "./roster";

type NamedRoom = RoomLimits & { id: string; name: string };

/** How one kid stands on the kiosk's screen. A kid who is already in has no room to show. */
export type Placement = { kid: RosterKid } & (
  | { state: "already_checked_in" | "needs_room" | "not_found"; room?: undefined }
  | { state: "room_full" | "ready" | "picked"; room: NamedRoom }
);

export interface Seating {
  date: LocalDate;
  rooms: readonly NamedRoom[];
  /** Who is checked in to the event now. */
  present: readonly { personId: string; roomId: string }[];
  pickedIds: readonly string[];
  /** By kid, where the family chose a room itself. */
  chosenRoomIds: Readonly<Record<string, string>>;
  overrideCapacity: boolean;
}

/** Each picked kid takes a place, so twins are never both promised a room's last one. */
export function placeKids(kids: readonly RosterKid[], seating: Seating): Placement[] {
  const { date, rooms, present, pickedIds, chosenRoomIds, overrideCapacity } = seating;
  const counts = countBy(present, ({ roomId }) => roomId);
  const kidsIn = (room: NamedRoom): number => counts[room.id] ?? 0;
  const onlyRoom = rooms.length === 1 ? rooms[0] : undefined;

  return kids.map((kid): Placement => {
    if (present.some(({ personId }) => personId === kid.id)) return { kid, state: "already_checked_in" };
    // Archiving a room removes it from upcoming events, which can leave an event with none.
    if (rooms.length === 0) return { kid, state: "not_found" };
    const chosen = rooms.find(({ id }) => id === chosenRoomIds[kid.id]);
    const room = chosen ?? suggestRoom(kid, rooms, date, kidsIn) ?? onlyRoom;
    if (!room) return { kid, state: "needs_room" };
    if (!overrideCapacity && !hasSpace(room, kidsIn(room))) return { kid, room, state: "room_full" };
    if (!pickedIds.includes(kid.id)) return { kid, room, state: "ready" };
    counts[room.id] = kidsIn(room) + 1;
    return { kid, room, state: "picked" };
  });
}
