import { memoize } from "es-toolkit";
import { takingTurns } from "../src/core/turns";

/** Encodes text as UTF-8 like a phone's storage, and locks by name like a browser's. */
export function createMemoryStorage() {
  const values = new Map();
  const getLock = memoize(() => takingTurns());
  return {
    values,
    get: async (key) => values.get(key)?.toString() ?? null,
    set: async (key, value) => void values.set(key, Buffer.from(value)),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    exclusively: (name, work) => getLock(name)(work),
    onExternalChange: () => () => {},
  };
}
