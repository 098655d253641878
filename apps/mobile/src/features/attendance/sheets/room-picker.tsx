import type { Room } from "@lambkin/contract";
import { counted, hasSpace } from "@lambkin/domain";
import { PickSheet } from "@lambkin/ui";
import type { ReactElement } from "react";
import { kidsIn, type Roster } from "../roster";

export interface RoomPickerProps {
  title: string;
  roster: Roster;
  exceptId?: string;
  onPick: (room: Room) => Promise<void>;
  onClose: () => void;
}

function describeSpace(room: Room, kids: number): string {
  if (room.capacity === null) return counted(kids, "kid");
  return `${kids} of ${counted(room.capacity, "kid")}${hasSpace(room, kids) ? "" : " · Full"}`;
}

export function RoomPicker({ roster, exceptId, onPick, ...sheet }: RoomPickerProps): ReactElement {
  const rooms = roster.rooms.filter((room) => room.id !== exceptId);
  return (
    <PickSheet
      {...sheet}
      options={rooms.map((room, value) => ({
        value,
        label: room.name,
        detail: describeSpace(room, kidsIn(roster, room)),
      }))}
      onPick={(index) => rooms[index] && onPick(rooms[index])}
    />
  );
}
