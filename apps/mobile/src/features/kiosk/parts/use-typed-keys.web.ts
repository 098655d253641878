import { useLayoutEffect } from "react";

/** For a laptop that serves as the kiosk. `onKey` returns whether it used the key. */
export function useTypedKeys(onKey: (key: string) => boolean): void {
  // A layout effect, so that no key is lost between the keypad's first paint and its listener.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (event.ctrlKey || event.metaKey || !onKey(event.key)) return;
      event.preventDefault();
      // Keeps a handled Enter from also pressing the focused button.
      event.stopPropagation();
    };
    document.addEventListener("keydown", listener, { capture: true });
    return () => document.removeEventListener("keydown", listener, { capture: true });
  }, [onKey]);
}
