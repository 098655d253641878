import { createStore, del, get, keys, set } from "idb-keyval";
import type { Storage } from "../storage";

/** A browser's storage. IndexedDB, because localStorage holds only about 5 MB. */
export function indexedStorage(database: string): Storage {
  const store = createStore(database, "values");
  return {
    get: async (key) => (await get<string>(key, store)) ?? null,
    set: (key, value) => set(key, value, store),
    remove: (key) => del(key, store),
    keys: () => keys<string>(store),
    // Web Locks need https. Without them, idempotency keys still keep two tabs from doubling a write.
    exclusively: async (name, work) => (isSecureContext ? navigator.locks.request(name, work) : work()),
  };
}
