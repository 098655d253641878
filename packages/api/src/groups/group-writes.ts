import { useQueuedWrite, type QueuedWrite, type WriteNote } from "../core";
import { useGroupsQuery } from "./groups";

function useGroupNote(): (action: string, id: string) => WriteNote {
  const { data: groups } = useGroupsQuery();
  return (action, id) => ({
    label: `${action} ${groups?.find((group) => group.id === id)?.name ?? "a group"}`,
    records: [id],
  });
}

export function useAddGroupMutation(): QueuedWrite<"addGroup"> {
  return useQueuedWrite("addGroup", ({ id, name }) => ({ label: `Add the group ${name}`, records: [id] }));
}

export function useUpdateGroupMutation(): QueuedWrite<"updateGroup"> {
  const note = useGroupNote();
  return useQueuedWrite("updateGroup", ({ id }) => note("Change", id));
}

export function useDeleteGroupMutation(): QueuedWrite<"deleteGroup"> {
  const note = useGroupNote();
  return useQueuedWrite("deleteGroup", ({ id }) => note("Delete", id));
}

export function useChangeGroupMembersMutation(): QueuedWrite<"changeGroupMembers"> {
  const note = useGroupNote();
  return useQueuedWrite("changeGroupMembers", ({ groupId }) => note("Change who is in", groupId));
}
