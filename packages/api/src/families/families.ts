import type { Family } from "@lambkin/contract";
import { familyName } from "@lambkin/domain";
import { partOf, useQueuedWrite, type QueuedWrite, type Read } from "../core";
import { useDirectoryQuery } from "./directory";

export function useFamilyQuery(id: string): Read<Family> {
  return partOf(
    useDirectoryQuery(),
    ({ familyById }) => familyById.get(id),
    "That family is no longer here.",
  );
}

export function useAddFamilyMutation(): QueuedWrite<"addFamily"> {
  return useQueuedWrite("addFamily", ({ id, people }) => ({
    label: `Add the ${familyName(people)} family`,
    records: [id, ...people.map((person) => person.id)],
  }));
}
