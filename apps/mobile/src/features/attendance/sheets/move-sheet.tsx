import { useMoveKidMutation } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { toast } from "@lambkin/ui";
import type { ReactElement } from "react";
import { withSpaceIn } from "../roll/with-space";
import type { KidStay, Roster } from "../roster";
import { RoomPicker } from "./room-picker";

export interface MoveSheetProps {
  roster: Roster;
  stay: KidStay;
  onClose: () => void;
}

export function MoveSheet({ roster, stay: { kid, roomId }, onClose }: MoveSheetProps): ReactElement {
  const moveKid = useMoveKidMutation();

  async function moveTo(room: Room): Promise<void> {
    const delivery = await withSpaceIn(roster, room, kid, (overrideCapacity) =>
      moveKid({ eventId: roster.event.id, personId: kid.id, roomId: room.id, overrideCapacity }),
    );
    if (delivery?.sent) toast(`${kid.first} moved to ${room.name}`);
  }

  return (
    <RoomPicker
      title={`Move ${kid.first} to`}
      roster={roster}
      exceptId={roomId}
      onPick={moveTo}
      onClose={onClose}
    />
  );
}
