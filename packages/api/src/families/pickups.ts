import { useQueuedWrite, type QueuedWrite } from "../core";
import { usePersonNames } from "./people";

export function useAddPickupAdultMutation(): QueuedWrite<"addPickupAdult"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("addPickupAdult", ({ id, kidId, kind, name }) => ({
    label: `${name} ${kind === "barred" ? "must not" : "may"} collect ${nameOf(kidId)}`,
    records: [id],
  }));
}

export function useRemovePickupAdultMutation(): QueuedWrite<"removePickupAdult"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("removePickupAdult", ({ id, kidId }) => ({
    label: `Take an adult off the pickup list of ${nameOf(kidId)}`,
    records: [id],
  }));
}
