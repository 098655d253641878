import { useQueuedWrite, type QueuedWrite } from "../core";

export function useAddTagMutation(): QueuedWrite<"addTag"> {
  return useQueuedWrite("addTag", ({ id, name }) => ({ label: `Add the tag ${name}`, records: [id] }));
}

export function useRenameTagMutation(): QueuedWrite<"renameTag"> {
  return useQueuedWrite("renameTag", ({ id, name }) => ({ label: `Rename a tag to ${name}`, records: [id] }));
}
