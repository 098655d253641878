import { useMe, useSetup } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { Avatar, List, Row, Sheet, Text } from "@lambkin/ui";
import { sortBy } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { RoomTabs } from "../room-tabs";
import type { Roster } from "../roster";
import { useServing } from "../use-serving";

export interface StaffSheetProps {
  roster: Roster;
  room?: Room;
  onClose: () => void;
}

export function StaffSheet({ roster, room: start, onClose }: StaffSheetProps): ReactNode {
  const { staff, nameOf } = useSetup();
  const me = useMe();
  const serving = useServing(roster);
  const [roomId, setRoomId] = useState(start?.id);
  const room = roster.rooms.find(({ id }) => id === roomId) ?? roster.rooms[0];
  if (!room) return null;

  return (
    <Sheet
      fill
      title={`Serving in ${room.name}`}
      onClose={onClose}
      pinned={!start && <RoomTabs withoutAll rooms={roster.rooms} room={room} onChange={setRoomId} />}
    >
      <List
        joined
        items={sortBy(staff, [(member) => Number(member.id !== me.id)])}
        keyOf={(member) => member.id}
        renderItem={({ id, name }) => {
          const theirs = serving.roomIdOf(id);
          return (
            <Row
              title={id === me.id ? `${name} (you)` : name}
              detail={theirs && theirs !== room.id ? `In ${nameOf(theirs)}` : ""}
              leading={<Avatar name={name} />}
              checked={theirs === room.id}
              onPress={() => (theirs === room.id ? serving.stop(id) : serving.start(id, room))}
            />
          );
        }}
        after={<Text variant="small">An admin can add helpers in Settings. They need no email.</Text>}
      />
    </Sheet>
  );
}
