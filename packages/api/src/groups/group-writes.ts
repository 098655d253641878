import type { Group } from "@lambkin/contract";
import { useQueuedWrite, type QueuedWrite } from "../core";

export function useAddGroupMutation(): QueuedWrite<"addGroup"> {
  return useQueuedWrite("addGroup", ({ id, name }) => ({ label: `Add the group ${name}`, records: [id] }));
}

export function useUpdateGroupMutation({ name }: Group): QueuedWrite<"updateGroup"> {
  return useQueuedWrite("updateGroup", ({ id }) => ({ label: `Change the group ${name}`, records: [id] }));
}

export function useDeleteGroupMutation({ name }: Group): QueuedWrite<"deleteGroup"> {
  return useQueuedWrite("deleteGroup", ({ id }) => ({ label: `Delete the group ${name}`, records: [id] }));
}

export function useChangeGroupMembersMutation({ name }: Group): QueuedWrite<"changeGroupMembers"> {
  return useQueuedWrite("changeGroupMembers", ({ groupId }) => ({
    label: `Change who is in ${name}`,
    records: [groupId],
  }));
}
