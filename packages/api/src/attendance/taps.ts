import type { Draft, Input, Output } from "@lambkin/contract";
import { useQueuedWrite, useStanding, type QueuedWrite, type WriteNote } from "../core";
import type { Delivery } from "../core/outbox";

type Decision = "checkIn" | "checkOut" | "moveKid";
type Fact =
  | "undoCheckIn"
  | "markArrived"
  | "recordRefusedPickup"
  | "recordUnlistedPickup"
  | "startServing"
  | "stopServing";

const stamped = <Tap extends object>(tap: Tap): Tap => ({ at: new Date().toISOString(), ...tap });

// The server orders taps by their time, so one that was refused need not hold up a later check-out.
const noteOf = (label: string): WriteNote => ({ label, records: [] });

/** A queued write that carries the time of its tap. */
export function useTap<Name extends Fact>(
  route: Name,
  label: (input: Input<Name>) => string,
): QueuedWrite<Name> {
  const write = useQueuedWrite(route, (input) => noteOf(label(input)));
  return (draft) => write(stamped(draft));
}

/**
 * A tap that the server may turn down while the leader waits. Where no answer comes the leader goes ahead,
 * so the question is replaced in the outbox by the fact, marked `offline`.
 */
export function useAskedTap<Name extends Decision>(
  route: Name,
  label: (input: Input<Name>) => string,
): QueuedWrite<Name> {
  const { client, workspace } = useStanding();
  const describe = (input: Input<Name>): WriteNote => noteOf(label(input));
  return async (draft) => {
    const tap: Draft<Name> = stamped(draft);
    const question = workspace.entryFor(route, tap, describe);
    if (workspace.line.connection.getState().online) {
      const delivery = await workspace.queue(question);
      if (delivery.sent) return delivery as Delivery<Output<Name>>;
    }
    await workspace.outbox.put(workspace.entryFor(route, { ...tap, offline: true }, describe));
    await workspace.outbox.remove(question.id);
    workspace.outbox.drain();
    client.announceWaiting("Saved when back online");
    return { sent: false };
  };
}
