import { useOrderRoomsMutation, useSetup } from "@lambkin/api";
import { IconButton, Row, Rows, Sheet } from "@lambkin/ui";
import type { ReactElement } from "react";

export function RoomOrderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { rooms } = useSetup();
  const orderRooms = useOrderRoomsMutation();

  function move(from: number, to: number): Promise<unknown> {
    const ids = rooms.map((room) => room.id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    return orderRooms({ ids });
  }

  return (
    <Sheet title="Order of rooms" onClose={onClose}>
      <Rows>
        {rooms.map(({ id, name }, at) => (
          <Row
            key={id}
            title={name}
            trailing={
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Move ${name} up`}
                  disabled={at === 0}
                  onPress={() => move(at, at - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Move ${name} down`}
                  disabled={at === rooms.length - 1}
                  onPress={() => move(at, at + 1)}
                />
              </>
            }
          />
        ))}
      </Rows>
    </Sheet>
  );
}
