import { useMemo, type ReactElement, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

export interface InsideInsetsProps {
  top?: boolean;
  bottom?: boolean;
  left?: boolean;
  children: ReactNode;
}

/** Names the edges that a bar or rail already keeps clear, so that pages don't pad them again. */
export function InsideInsets({ top, bottom, left, children }: InsideInsetsProps): ReactElement {
  const outer = useSafeAreaInsets();
  const inner = useMemo(
    () => ({ ...outer, ...(top && { top: 0 }), ...(bottom && { bottom: 0 }), ...(left && { left: 0 }) }),
    [outer, top, bottom, left],
  );
  return <SafeAreaInsetsContext value={inner}>{children}</SafeAreaInsetsContext>;
}
