import { createStore, del, get, keys, set } from "idb-keyval";
import type { Storage } from "../storage";

/** A browser's storage. IndexedDB, because localStorage holds only about 5 MB. */
export function indexedStorage(database: string): Storage {
  const store = createStore(database, "values");
  const channel = new BroadcastChannel(database);
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store).then(() => channel.postMessage(key)),
    remove: (key) => del(key, store).then(() => channel.postMessage(key)),
    keys: () => keys<string>(store),
    // Web Locks need https. Without them, idempotency keys still keep two tabs from doubling a write.
    exclusively: async (name, work) => (isSecureContext ? navigator.locks.request(name, work) : work()),
    onExternalChange(listener) {
      const handleMessage = ({ data: key }: MessageEvent<string>): void => listener(key);
      channel.addEventListener("message", handleMessage);
      return () => channel.removeEventListener("message", handleMessage);
    },
  };
}
