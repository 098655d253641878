import type { LastText, Output } from "@lambkin/contract";
import { orderBy, uniqBy } from "es-toolkit";
import { useState } from "react";
import { defineRead, derived, partOf, useConnection, useRead, type Read } from "../core";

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

export interface TextsQueryOptions {
  personId?: string;
  /** In runs. */
  pageSize: number;
  enabled?: boolean;
}

export interface TextsQuery extends Read<Output<"listTexts">> {
  /** Undefined when there are no older runs, or the device is offline. */
  loadOlder?: () => void;
}

export function useTextsQuery({ pageSize, enabled, ...filter }: TextsQueryOptions): TextsQuery {
  const { online } = useConnection();
  const [runCount, setRunCount] = useState(pageSize);
  // Offline, a larger `runCount` may not be cached, and its failure would replace the cached first page.
  if (!online && runCount > pageSize) setRunCount(pageSize);
  const query = useRead(textsRead, { ...filter, runs: runCount }, { enabled, keepPrevious: true });
  const loadOlder = (): void => setRunCount(runCount * 2);
  return { ...query, loadOlder: online && query.data?.more ? loadOlder : undefined };
}

const byParent = derived(
  ({ items }: Output<"listLastTexts">) => new Map(items.map((it) => [it.parentId, it])),
);

export function useLastTextsQuery(): Read<ReadonlyMap<string, LastText>> {
  return partOf(useRead(lastTextsRead, {}), byParent);
}
