import { createContext, useContext, useRef, useState } from "react";
import { toast } from "../overlays/toast";

/** How the app puts an error into words. */
export const ExplainContext = createContext<(error: unknown) => string>(() => "Something went wrong.");

/** Runs a handler that may be async: busy until it settles, deaf to a second tap, and a failure is said. */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): { run: (...args: Args) => void; busy: boolean } {
  const explain = useContext(ExplainContext);
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function mark(now: boolean): void {
    running.current = now;
    setBusy(now);
  }

  function run(...args: Args): void {
    if (running.current) return;
    const result = handler(...args);
    if (!(result instanceof Promise)) return;
    mark(true);
    void result.catch((error: unknown) => toast(explain(error), "alarm")).finally(() => mark(false));
  }

  return { run, busy };
}
