const syncedNames = new Set<string>();

/** Makes `useRemembered(name)` follow another tab's changes. Without this, each tab keeps the value that it loaded. */
export function syncAcrossTabs(name: string): void {
  syncedNames.add(name);
}

export function isSyncedAcrossTabs(name: string): boolean {
  return syncedNames.has(name);
}
