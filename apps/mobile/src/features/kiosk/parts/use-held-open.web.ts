import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useSyncExternalStore } from "react";

function onVisibilityChange(listener: () => void): () => void {
  document.addEventListener("visibilitychange", listener);
  return () => document.removeEventListener("visibilitychange", listener);
}

/** The screen stays on. A browser drops its wake lock whenever the tab is hidden, so each return asks anew. */
export function useHeldOpen(): void {
  const visibility = useSyncExternalStore(onVisibilityChange, () => document.visibilityState);
  useKeepAwake(`kiosk-${visibility}`, { suppressDeactivateWarnings: true });

  // A browser may evict non-persistent storage, and unsent check-ins with it. The API needs a secure context.
  useEffect(() => {
    if (isSecureContext) void navigator.storage.persist();
  }, []);
}
