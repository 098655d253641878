import type { Output, Person } from "@lambkin/contract";
import { likelyPairs, type LikelyPair } from "@lambkin/domain";
import {
  allOf,
  defineRead,
  derived,
  useDirectWrite,
  useQueuedWrite,
  useRead,
  type DirectWrite,
  type QueuedWrite,
  type Read,
} from "../core";
import { useDirectoryQuery, usePersonNames, type Directory } from "../families";

const distinctPairsRead = defineRead("listDistinctPairs", {
  pending: {
    markDistinct: ({ items }, pair) => ({
      items: [...items.filter(({ id, otherId }) => id !== pair.id || otherId !== pair.otherId), pair],
    }),
  },
});

/** Memoized per directory and distinct list, so that reopening the screen does not compare everyone again. */
const getLikelyPairs = derived((directory: Directory) => {
  const people = directory.families.flatMap((family) => family.people);
  return derived((distinct: Output<"listDistinctPairs">) => likelyPairs(people, distinct.items));
});

/** Worked out on the device, from the directory. */
export function useLikelyPairsQuery(): Read<LikelyPair<Person>[]> {
  const read = allOf({ directory: useDirectoryQuery(), distinct: useRead(distinctPairsRead, {}) });
  const { directory, distinct } = read.data ?? {};
  return { ...read, data: directory && distinct && getLikelyPairs(directory)(distinct) };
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
