import { grantsIn, useRemembered, useStanding } from "../core";

type Side = "staff" | "parent";

export interface SideView {
  side: Side;
  /** True for a volunteer who is also a portal parent. */
  hasBoth: boolean;
  switchTo: (side: Side) => Promise<void>;
}

/** Which of the two apps a member is in. */
export function useSide(): SideView {
  const grants = grantsIn(useStanding().session);
  const [chosen = "staff", switchTo] = useRemembered<Side>("side");
  const hasBoth = grants.includes("staff") && grants.includes("parent");
  if (hasBoth) return { side: chosen, hasBoth, switchTo };
  return { side: grants.includes("parent") ? "parent" : "staff", hasBoth, switchTo };
}
