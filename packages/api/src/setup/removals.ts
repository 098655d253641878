import { Unreachable, useQueuedWrite, useStanding, type QueuedWrite } from "../core";
import { useSetup } from "./setup";

type Deletion = "deleteRoom" | "deleteEventType" | "deleteTag";

export function useDeleteSetupMutation(route: Deletion): QueuedWrite<Deletion> {
  const { nameOf } = useSetup();
  return useQueuedWrite(route, ({ id }) => ({ label: `Delete ${nameOf(id)}`, records: [id] }));
}

/** Asks, at this moment, what depends on a room, event type or tag. Offline it gives no answer. */
export function useUsesLookup(): (id: string) => Promise<string[] | undefined> {
  const { line } = useStanding().workspace;
  return async (id) => {
    try {
      return (await line.call("listUses", { id })).items;
    } catch (error) {
      if (error instanceof Unreachable) return undefined;
      throw error;
    }
  };
}
