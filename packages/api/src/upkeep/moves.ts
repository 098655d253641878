import { useQueuedWrite, type QueuedWrite } from "../core";
import { usePersonNames } from "../families";

export function useMovePersonMutation(): QueuedWrite<"movePerson"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("movePerson", ({ id, familyId }) => ({
    label: `Move ${nameOf(id)} to another family`,
    records: [id, familyId],
  }));
}
