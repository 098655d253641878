import { useSetup, useUpdateRoomMutation } from "@lambkin/api";
import { IconButton } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { describeRoom } from "./describe-room";
import { RoomOrderSheet } from "./room-order-sheet";
import { RoomSheet } from "./room-sheet";
import { SetupList } from "./setup-list";

export function RoomsScreen(): ReactElement {
  const { all, rooms, nameOf } = useSetup();
  const updateRoom = useUpdateRoomMutation();
  const [ordering, setOrdering] = useState(false);
  return (
    <>
      <SetupList
        title="Rooms"
        addLabel="Add a room"
        empty={{
          title: "Add your first room",
          message: "Give each room its grades or ages, and the kiosk sends every kid to the right one.",
        }}
        look={{ icon: "enter-outline", tone: "meadow" }}
        items={all.rooms}
        detailOf={(room) => describeRoom(room, nameOf)}
        Editor={RoomSheet}
        onRestore={({ id }) => updateRoom({ id, archived: false })}
        actions={
          rooms.length > 1 && (
            <IconButton icon="swap-vertical" label="Change the order" onPress={() => setOrdering(true)} />
          )
        }
      />
      {ordering && <RoomOrderSheet onClose={() => setOrdering(false)} />}
    </>
  );
}
