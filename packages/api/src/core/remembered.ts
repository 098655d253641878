import { useMemo } from "react";
import { useStore } from "zustand";
import { useStanding } from "./context";

export interface RememberedAccessor<Value> {
  getValue: () => Value | undefined;
  /** Resolves once `value` is stored; `undefined` removes it. */
  setValue: (value: Value | undefined) => Promise<void>;
}

/** Reads and writes the value of `useRemembered(name)` without subscribing to it. For event handlers. */
export function useRememberedAccessor<Value>(name: string): RememberedAccessor<Value> {
  const { remembered, rememberedShelf } = useStanding().workspace;
  return useMemo(
    () => ({
      getValue: () => remembered.getState()[name] as Value | undefined,
      setValue(value) {
        remembered.setState({ [name]: value });
        return value === undefined ? rememberedShelf.remove(name) : rememberedShelf.write(name, value);
      },
    }),
    [name, remembered, rememberedShelf],
  );
}

/**
 * Like `useState`, but shared by name, kept on the device across restarts, and wiped at sign-out.
 * For drafts and remembered choices. The setter resolves once the value is stored; `undefined` forgets it.
 */
export function useRemembered<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { remembered } = useStanding().workspace;
  const { setValue } = useRememberedAccessor<Value>(name);
  return [useStore(remembered, (all) => all[name] as Value | undefined), setValue];
}
