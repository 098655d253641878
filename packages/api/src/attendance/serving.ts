import type { QueuedWrite } from "../core";
import { useSetup } from "../setup";
import { useTap } from "./taps";

export function useStartServingMutation(): QueuedWrite<"startServing"> {
  const { nameOf } = useSetup();
  return useTap(
    "startServing",
    ({ memberId, roomId }) => `List ${nameOf(memberId)} as serving in ${nameOf(roomId)}`,
  );
}

export function useStopServingMutation(): QueuedWrite<"stopServing"> {
  const { nameOf } = useSetup();
  return useTap("stopServing", ({ memberId }) => `Take ${nameOf(memberId)} off a room`);
}
