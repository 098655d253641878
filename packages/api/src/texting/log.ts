import type { Draft, LastText, Output } from "@lambkin/contract";
import { orderBy, uniqBy } from "es-toolkit";
import { defineRead, derived, partOf, useRead, type Read } from "../core";

const newestFirst = <Item extends { at: string }>(items: Item[]): Item[] => orderBy(items, ["at"], ["desc"]);

const textsRead = defineRead("listTexts", {
  pending: {
    logText: (log, { recipients, ...text }, { read: { personId } }) => {
      const added = recipients
        .filter(({ parentId, kidIds }) => !personId || personId === parentId || kidIds.includes(personId))
        .map((recipient) => ({ ...text, ...recipient, senderId: null }));
      return { ...log, items: newestFirst(uniqBy([...log.items, ...added], (it) => it.id)) };
    },
  },
});

const lastTextsRead = defineRead("listLastTexts", {
  pending: {
    logText: (latest, { recipients, outcome, at }) => {
      if (outcome === "cancelled") return latest;
      const added = recipients.map(({ parentId }) => ({ parentId, at, senderId: null }));
      return { items: uniqBy(newestFirst([...latest.items, ...added]), (it) => it.parentId) };
    },
  },
});

/** Raising `runs` keeps the shorter list on show while the longer one loads. */
export function useTextsQuery(filter: Draft<"listTexts">): Read<Output<"listTexts">> {
  return useRead(textsRead, filter, { keepPrevious: true });
}

const byParent = derived(
  ({ items }: Output<"listLastTexts">) => new Map(items.map((it) => [it.parentId, it])),
);

export function useLastTextsQuery(): Read<ReadonlyMap<string, LastText>> {
  return partOf(useRead(lastTextsRead, {}), byParent);
}
