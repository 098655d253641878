import type { ChecklistTick, Output } from "@lambkin/contract";
import {
  defineRead,
  derived,
  partOf,
  useMe,
  useQueuedWrite,
  useRead,
  type QueuedWrite,
  type Read,
} from "../core";
import { usePersonNames } from "../families";

const ticksRead = defineRead("listTicks", {
  live: true,
  pending: {
    setTick: ({ items }, { itemId, personId, done }, { queuedAt }) => {
      const others = items.filter((tick) => tick.itemId !== itemId || tick.personId !== personId);
      // A waiting tick has no author yet. It is this member's.
      return { items: done ? [...others, { itemId, personId, updatedBy: "", updatedAt: queuedAt }] : others };
    },
  },
});

const indexOf = derived(
  ({ items }: Output<"listTicks">) => new Map(items.map((tick) => [tick.itemId + tick.personId, tick])),
);

/** Gives nothing where the item is still to do. */
export type TickFinder = (itemId: string, personId: string) => ChecklistTick | undefined;

export function useTicksQuery(groupId: string): Read<TickFinder> {
  const me = useMe();
  return partOf(useRead(ticksRead, { groupId }), (ticks): TickFinder => {
    const index = indexOf(ticks);
    return (itemId, personId) => {
      const tick = index.get(itemId + personId);
      return tick?.updatedBy === "" ? { ...tick, updatedBy: me.id } : tick;
    };
  });
}

export function useSetTickMutation(): QueuedWrite<"setTick"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("setTick", ({ personId, done }) => ({
    label: `${done ? "Tick" : "Untick"} ${nameOf(personId)} on a checklist`,
    // Each tick stands alone, so a refused one holds nothing up.
    records: [],
  }));
}

export function useAddChecklistItemMutation(): QueuedWrite<"addChecklistItem"> {
  return useQueuedWrite("addChecklistItem", ({ id, title }) => ({
    label: `Add ${title} to a checklist`,
    records: [id],
  }));
}

export function useRenameChecklistItemMutation(): QueuedWrite<"renameChecklistItem"> {
  return useQueuedWrite("renameChecklistItem", ({ id, title }) => ({
    label: `Rename a checklist item to ${title}`,
    records: [id],
  }));
}

export function useDeleteChecklistItemMutation(): QueuedWrite<"deleteChecklistItem"> {
  return useQueuedWrite("deleteChecklistItem", ({ id }) => ({
    label: "Delete a checklist item",
    records: [id],
  }));
}
