import { useSetup } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { Avatar, Button, EmptyState, Page, Row, Rows } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { describeRoom } from "./describe-room";
import { RoomSheet } from "./room-sheet";

export function RoomsScreen(): ReactElement {
  const { rooms, nameOf } = useSetup();
  const [editing, setEditing] = useState<{ room?: Room }>();
  return (
    <Page narrow title="Rooms">
      {rooms.length === 0 ? (
        <EmptyState
          title="Add your first room"
          message="Give each room its grades or ages, and the kiosk sends every kid to the right one."
        >
          <Button icon="add" label="Add a room" onPress={() => setEditing({})} />
        </EmptyState>
      ) : (
        <>
          <Rows>
            {rooms.map((room) => (
              <Row
                key={room.id}
                title={room.name}
                detail={describeRoom(room, nameOf)}
                leading={<Avatar icon="enter-outline" name={room.name} />}
                onPress={() => setEditing({ room })}
              />
            ))}
          </Rows>
          <Button variant="dashed" icon="add" label="Add a room" onPress={() => setEditing({})} />
        </>
      )}
      {editing && <RoomSheet room={editing.room} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
