import type { Output, Person } from "@lambkin/contract";
import { fullName } from "@lambkin/domain";
import { defineRead, partOf, useQueuedWrite, useRead, type QueuedWrite, type Read } from "../core";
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

const careHistoryRead = defineRead("listCareChanges");

export function useCareHistoryQuery(id: string): Read<Output<"listCareChanges">> {
  return useRead(careHistoryRead, { id });
}

export function useAddPersonMutation(): QueuedWrite<"addPerson"> {
  return useQueuedWrite("addPerson", (person) => ({
    label: `Add ${fullName(person)}`,
    records: [person.id],
  }));
}

export function useUpdatePersonMutation(): QueuedWrite<"updatePerson"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("updatePerson", ({ id }) => ({ label: `Edit ${nameOf(id)}`, records: [id] }));
}

export function useArchivePersonMutation(): QueuedWrite<"archivePerson"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("archivePerson", ({ id, archived }) => ({
    label: `${archived ? "Archive" : "Restore"} ${nameOf(id)}`,
    records: [id],
  }));
}

export function useDeletePersonMutation(): QueuedWrite<"deletePerson"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("deletePerson", ({ id }) => ({ label: `Delete ${nameOf(id)}`, records: [id] }));
}
