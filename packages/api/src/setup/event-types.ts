import { useQueuedWrite, type QueuedWrite } from "../core";
import { useSetup } from "./setup";

export function useAddEventTypeMutation(): QueuedWrite<"addEventType"> {
  return useQueuedWrite("addEventType", ({ id, name }) => ({
    label: `Add the event type ${name}`,
    records: [id],
  }));
}

export function useUpdateEventTypeMutation(): QueuedWrite<"updateEventType"> {
  const { nameOf } = useSetup();
  return useQueuedWrite("updateEventType", ({ id }) => ({
    label: `Change the event type ${nameOf(id)}`,
    records: [id],
  }));
}
