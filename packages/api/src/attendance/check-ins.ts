import { joinWithAnd } from "@lambkin/domain";
import type { QueuedWrite } from "../core";
import { usePersonNames } from "../families";
import { useSetup } from "../setup";
import { useAskedTap, useTap } from "./taps";

/** Give `withoutCode` where no parent is there to take one, as when correcting a past event. */
export function useCheckInMutation(): QueuedWrite<"checkIn"> {
  const nameOf = usePersonNames();
  return useAskedTap(
    "checkIn",
    ({ kids }) => `Check in ${joinWithAnd(kids.map((kid) => nameOf(kid.personId)))}`,
  );
}

export function useUndoCheckInMutation(): QueuedWrite<"undoCheckIn"> {
  const nameOf = usePersonNames();
  return useTap("undoCheckIn", ({ personId }) => `Undo the check-in of ${nameOf(personId)}`);
}

export function useMarkArrivedMutation(): QueuedWrite<"markArrived"> {
  const nameOf = usePersonNames();
  return useTap("markArrived", ({ personId }) => `Mark ${nameOf(personId)} as arrived`);
}

export function useMoveKidMutation(): QueuedWrite<"moveKid"> {
  const nameOf = usePersonNames();
  const setup = useSetup();
  return useAskedTap(
    "moveKid",
    ({ personId, roomId }) => `Move ${nameOf(personId)} to ${setup.nameOf(roomId)}`,
  );
}
