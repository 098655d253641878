import type { PushService, ReceivedPush } from "@lambkin/device";
import { toast } from "@lambkin/ui";
import { noop } from "es-toolkit";
import { create } from "zustand";
import { askDevServer } from "./dev-server";

interface Push {
  title: string;
  message: string;
  path: string;
}

/** What this device has received, newest first. */
export const usePushes = create<Push[]>(() => []);

const handlers = new Set<(push: ReceivedPush) => void>();
let poll: ReturnType<typeof setInterval> | undefined;

export function firePush(push: ReceivedPush): void {
  for (const handler of handlers) handler(push);
}

async function collect(token: string): Promise<void> {
  for (const push of await askDevServer<Push[]>("pushes", { token })) {
    usePushes.setState((pushes) => [push, ...pushes], true);
    toast(`Push from ${push.title}: ${push.message}`);
    firePush({ path: push.path, tapped: false });
  }
}

/** Stands in for Apple's and Google's push: it collects what the dev server's relay holds for this device. */
export const localPush: PushService = {
  register(token) {
    clearInterval(poll);
    poll = setInterval(() => void collect(token).catch(noop), 1_500);
    return Promise.resolve({ platform: "android", token });
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  unregister() {
    clearInterval(poll);
    usePushes.setState([], true);
    return Promise.resolve();
  },
};
