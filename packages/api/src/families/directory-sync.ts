import type { Family } from "@lambkin/contract";
import { mapValues, union, xor } from "es-toolkit";
import { isRefusal } from "../core/failures";
import type { Line } from "../core/line";
import type { PendingRules } from "../core/read-definitions";
import { catchUp, type Copy } from "./catch-up";

export interface DirectoryCopy extends Copy<Family> {
  /**
   * Families that a sent write changed in the cache. A replayed write can overwrite newer data there without
   * raising the server's revision, so each is confirmed against the server at the next load.
   */
  unconfirmedIds?: string[];
}

type DirectoryRules = PendingRules<"syncDirectory", DirectoryCopy>;
type DirectoryRule = (copy: DirectoryCopy, write: object, context: object) => DirectoryCopy;

/** Makes each rule add the families that it adds, changes or removes to `unconfirmedIds`. */
export function trackChangedFamilies(rules: DirectoryRules): DirectoryRules {
  return mapValues(
    rules as Record<string, DirectoryRule>,
    (rule): DirectoryRule =>
      (copy, write, context) => {
        const next = rule(copy, write, context);
        const changedIds = xor(copy.items, next.items).map((family) => family.id);
        return { ...next, unconfirmedIds: union(copy.unconfirmedIds ?? [], changedIds) };
      },
  );
}

/** Resolves to undefined for a deleted family. */
function fetchFamily(line: Line, id: string): Promise<Family | undefined> {
  return line.call("getFamily", { id }).catch((error: unknown) => {
    if (isRefusal(error, "not_found")) return undefined;
    throw error;
  });
}

export async function loadDirectory(line: Line, copy?: DirectoryCopy): Promise<DirectoryCopy> {
  const unconfirmedIds = new Set(copy?.unconfirmedIds);
  const synced = await catchUp(async (since) => {
    const page = await line.call("syncDirectory", { since });
    for (const id of [...page.removedIds, ...page.items.map((family) => family.id)])
      unconfirmedIds.delete(id);
    return page;
  }, copy);
  if (unconfirmedIds.size === 0) return synced;

  const fetched = await Promise.all([...unconfirmedIds].map((id) => fetchFamily(line, id)));
  const confirmed = synced.items.filter((family) => !unconfirmedIds.has(family.id));
  const items = [...confirmed, ...fetched.filter((family) => family !== undefined)];
  return { ...synced, items, unconfirmedIds: [] };
}
