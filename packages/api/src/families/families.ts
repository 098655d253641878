import type { Family, Output } from "@lambkin/contract";
import { familyName } from "@lambkin/domain";
import {
  defineRead,
  partOf,
  useQueuedWrite,
  useRead,
  type QueuedWrite,
  type Read,
  type WriteNote,
} from "../core";
import { useDirectoryQuery } from "./directory";

export function useFamilyQuery(id: string): Read<Family> {
  return partOf(
    useDirectoryQuery(),
    ({ familyById }) => familyById.get(id),
    "That family is no longer here.",
  );
}

function noteOn(verb: string, id: string, people: readonly { id: string; last: string }[]): WriteNote {
  return {
    label: `${verb} the ${familyName(people)} family`,
    records: [id, ...people.map((person) => person.id)],
  };
}

function useFamilyNote(): (verb: string, id: string) => WriteNote {
  const { data } = useDirectoryQuery();
  return (verb, id) => noteOn(verb, id, data?.familyById.get(id)?.people ?? []);
}

export function useAddFamilyMutation(): QueuedWrite<"addFamily"> {
  return useQueuedWrite("addFamily", ({ id, people }) => noteOn("Add", id, people));
}

export function useEditFamilyMutation(): QueuedWrite<"updateFamily"> {
  const note = useFamilyNote();
  return useQueuedWrite("updateFamily", ({ id }) => ({ ...note("Edit", id), records: [id] }));
}

export function useArchiveFamilyMutation(): QueuedWrite<"archiveFamily"> {
  const note = useFamilyNote();
  return useQueuedWrite("archiveFamily", ({ id, archived }) => note(archived ? "Archive" : "Restore", id));
}

export function useDeleteFamilyMutation(): QueuedWrite<"deleteFamily"> {
  const note = useFamilyNote();
  return useQueuedWrite("deleteFamily", ({ id }) => note("Delete", id));
}

const deletionRead = defineRead("previewDeletion", { passing: true });

/** What would go with a family, or with one person in it. */
export function useDeletionPreviewQuery(
  familyId: string,
  personId?: string,
): Read<Output<"previewDeletion">> {
  return useRead(deletionRead, { familyId, personId });
}
