import type { Input, Output, PortalMessage } from "@lambkin/contract";
import { defineRead, useMinistry, useQueuedWrite, type QueuedWrite } from "../core";
import { usePersonNames } from "../families";
import { useNewest, type GrowingRead } from "./newest";

/** Newest first. */
export type Thread = Output<"getThread">;

function unsent({ id, body }: Input<"messageStaff">, fromParent: boolean, sentAt: string): PortalMessage {
  return { id, body, fromParent, sentAt, senderName: null, readAt: null };
}

function withMessage(thread: Thread, message: PortalMessage): Thread {
  return thread.items.some(({ id }) => id === message.id)
    ? thread
    : { ...thread, items: [message, ...thread.items] };
}

const threadsRead = defineRead("listThreads", {
  pending: {
    messageParent: (threads, { parentId, ...message }, { queuedAt }) => {
      const unread = threads.items.find((thread) => thread.parentId === parentId)?.unread ?? 0;
      const others = threads.items.filter((thread) => thread.parentId !== parentId);
      return { ...threads, items: [{ parentId, unread, last: unsent(message, false, queuedAt) }, ...others] };
    },
  },
});

const threadRead = defineRead("getThread", {
  live: true,
  pending: {
    messageParent: (thread, message, { read, queuedAt }) =>
      message.parentId === read.parentId ? withMessage(thread, unsent(message, false, queuedAt)) : thread,
  },
});

const myThreadRead = defineRead("getMyThread", {
  live: true,
  pending: {
    messageStaff: (thread, message, { queuedAt }) => withMessage(thread, unsent(message, true, queuedAt)),
  },
});

export function useThreadsQuery(): GrowingRead<Output<"listThreads">> {
  return useNewest(threadsRead, {});
}

export function useThreadQuery(parentId: string): GrowingRead<Thread> {
  return useNewest(threadRead, { parentId });
}

export function useMyThreadQuery(): GrowingRead<Thread> {
  return useNewest(myThreadRead, {});
}

export function useMessageParentMutation(): QueuedWrite<"messageParent"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("messageParent", ({ id, parentId }) => ({
    label: `Message to ${nameOf(parentId)}`,
    records: [id],
  }));
}

export function useMessageStaffMutation(): QueuedWrite<"messageStaff"> {
  const { name } = useMinistry();
  return useQueuedWrite("messageStaff", ({ id }) => ({ label: `Message to ${name}`, records: [id] }));
}
