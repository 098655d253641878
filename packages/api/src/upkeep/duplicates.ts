import type { Person } from "@lambkin/contract";
import { likelyPairs, type LikelyPair } from "@lambkin/domain";
import { useMemo } from "react";
import {
  allOf,
  defineRead,
  useDirectWrite,
  useQueuedWrite,
  useRead,
  type DirectWrite,
  type QueuedWrite,
  type Read,
} from "../core";
import { useDirectoryQuery, usePersonNames } from "../families";

const distinctPairsRead = defineRead("listDistinctPairs", {
  pending: {
    markDistinct: ({ items }, pair) => ({
      items: [...items.filter(({ id, otherId }) => id !== pair.id || otherId !== pair.otherId), pair],
    }),
  },
});

/** Worked out on the device, from the directory. */
export function useLikelyPairsQuery(): Read<LikelyPair<Person>[]> {
  const read = allOf({ directory: useDirectoryQuery(), distinct: useRead(distinctPairsRead, {}) });
  const { directory, distinct } = read.data ?? {};
  const data = useMemo(
    () =>
      directory &&
      distinct &&
      likelyPairs(
        directory.families.flatMap(({ people }) => people),
        distinct.items,
      ),
    [directory, distinct],
  );
  return { ...read, data };
}

export function useMarkDistinctMutation(): QueuedWrite<"markDistinct"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("markDistinct", ({ id, otherId }) => ({
    label: `Keep ${nameOf(id)} and ${nameOf(otherId)} apart`,
    records: [id, otherId],
  }));
}

export function useMergePeopleMutation(): DirectWrite<"mergePeople"> {
  return useDirectWrite("mergePeople");
}
