import { createContext, useContext, type ReactElement, type ReactNode } from "react";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";

const WindowInsetsContext = createContext<EdgeInsets>({ top: 0, right: 0, bottom: 0, left: 0 });

export function WindowInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}

/** The window's safe-area insets, for overlays. Unlike `useSafeAreaInsets`, it ignores `InsideInsets`. */
export function useWindowInsets(): EdgeInsets {
  return useContext(WindowInsetsContext);
}
