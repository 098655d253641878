import type { Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { partOf, useQueuedWrite, type QueuedWrite, type Read } from "../core";
import { useDirectoryQuery } from "./directory";

export function usePersonQuery(id: string): Read<Person> {
  return partOf(
    useDirectoryQuery(),
    ({ personById }) => personById.get(id),
    "That person is no longer here.",
  );
}

/** For labels: a person's full name by their id. */
export function usePersonNames(): (id: string) => string {
  const { data } = useDirectoryQuery();
  return (id) => {
    const person = data?.personById.get(id);
    return person ? fullName(person) : "someone";
  };
}

export function useUpdatePersonMutation(): QueuedWrite<"updatePerson"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("updatePerson", ({ id }) => ({ label: `Edit ${nameOf(id)}`, records: [id] }));
}
