import { useStartServingMutation, useStopServingMutation } from "@lambkin/api";
import type { Room } from "@lambkin/contract";
import { countsAsPresent } from "@lambkin/domain";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Roster, Stay } from "./roster";

interface Serving {
  roomIdOf: (memberId: string) => string | undefined;
  start: (memberId: string, room: Room) => Promise<unknown>;
  stop: (memberId: string) => Promise<unknown>;
}

/** Someone taken off a room sooner than this was ticked by mistake, and doesn't count as having served. */
const shortestDutyMinutes = 2;

export function useServing({ event: { id: eventId }, staff, stage }: Roster): Serving {
  const startServing = useStartServingMutation();
  const stopServing = useStopServingMutation();
  const dutyOf = (memberId: string): Stay | undefined =>
    staff.find((stay) => stay.id === memberId && countsAsPresent(stay, stage));
  return {
    roomIdOf: (memberId) => dutyOf(memberId)?.roomId,
    start: (memberId, room) => startServing({ eventId, memberId, roomId: room.id }),
    stop(memberId) {
      const minutes = differenceInMinutes(new Date(), dutyOf(memberId)?.checkinAt ?? new Date());
      return stopServing({ eventId, memberId, undo: stage !== "running" || minutes < shortestDutyMinutes });
    },
  };
}
