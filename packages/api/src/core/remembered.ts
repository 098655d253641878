import { useCallback } from "react";
import { useStore } from "zustand";
import { useStanding } from "./context";

/**
 * Like `useState`, but shared by name, kept on the device across restarts, and wiped at sign-out.
 * For drafts and remembered choices. The setter resolves once the value is stored; `undefined` forgets it.
 */
export function useRemembered<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { remembered, rememberedShelf } = useStanding().workspace;
  const remember = useCallback(
    (value: Value | undefined) => {
      remembered.setState({ [name]: value });
      return value === undefined ? rememberedShelf.remove(name) : rememberedShelf.write(name, value);
    },
    [name, remembered, rememberedShelf],
  );
  return [useStore(remembered, (all) => all[name] as Value | undefined), remember];
}
