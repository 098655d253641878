import type { Draft, Input, Output, RouteName } from "@lambkin/contract";
import { useStore } from "zustand";
import { useStanding } from "./context";
import { explainFailure } from "./failures";
import type { Delivery } from "./outbox";
import { sendable, type OutboxEntry, type WriteNote } from "./outbox-entries";

/** Resolves once the write is safe, on the server or on this device. Rejects where the server says no in time. */
export type QueuedWrite<Name extends RouteName> = (draft: Draft<Name>) => Promise<Delivery<Output<Name>>>;

/** Rejects where the server refuses or can't be reached. */
export type DirectWrite<Name extends RouteName> = (draft: Draft<Name>) => Promise<Output<Name>>;

/** A write that works offline, through the outbox. Most are like this. */
export function useQueuedWrite<Name extends RouteName>(
  route: Name,
  describe: (input: Input<Name>) => WriteNote,
): QueuedWrite<Name> {
  const { client, workspace } = useStanding();
  return async (draft) => {
    const entry = workspace.entryFor(route, draft, describe);
    const delivery = await workspace.queue(entry);
    if (!delivery.sent) {
      const entries = workspace.outbox.entries.getState();
      const heldUp = entries.includes(entry) && !sendable(entries).includes(entry);
      client.announceWaiting(heldUp ? "Saved once an earlier change is settled" : "Saved when back online");
    }
    return delivery as Delivery<Output<Name>>;
  };
}

/** A write that makes no sense later, such as an invitation or an import. */
export function useDirectWrite<Name extends RouteName>(route: Name): DirectWrite<Name> {
  const { workspace } = useStanding();
  return (draft) => workspace.writeNow(route, draft);
}

/** The message of the latest 500 response to an entry that is still being retried. */
export function useServerErrorMessage(entryId: string): string | undefined {
  const error = useStore(useStanding().workspace.outbox.serverErrors, (errors) => errors[entryId]);
  return error && explainFailure(error);
}

export interface OutboxView {
  entries: readonly OutboxEntry[];
  /** Sends a refused entry again, changed or not. It keeps its place in the queue. */
  retry: (entry: OutboxEntry) => Promise<void>;
  discard: (entries: readonly OutboxEntry[]) => Promise<void>;
}

export function useOutbox(): OutboxView {
  const { outbox } = useStanding().workspace;
  return {
    entries: useStore(outbox.entries),
    retry: (entry) => outbox.put({ ...entry, refusal: undefined }).then(() => outbox.drain()),
    discard: (entries) => Promise.all(entries.map(({ id }) => outbox.remove(id))).then(() => outbox.drain()),
  };
}
