import { omitBy } from "es-toolkit";

// Steps for pending rules. Each is harmless when repeated.

/** The record with the given fields laid over it. A field that is left out stays as it was. */
export function overlaid<T extends object>(record: T, changes: NoInfer<Partial<T>>): T {
  return { ...record, ...omitBy(changes, (value) => value === undefined) };
}

export function withAdded<T extends { id: string }>(list: T[], item: NoInfer<T>): T[] {
  return list.some((it) => it.id === item.id) ? list : [...list, item];
}

export function withChanged<T extends { id: string }>(
  list: T[],
  changes: NoInfer<Partial<T>> & { id: string },
): T[] {
  return list.map((it) => (it.id === changes.id ? overlaid(it, changes) : it));
}

export function withRemoved<T extends { id: string }>(list: T[], id: string): T[] {
  return list.filter((it) => it.id !== id);
}
