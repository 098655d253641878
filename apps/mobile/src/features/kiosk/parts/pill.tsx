import type { CheckInOutcome, Placement } from "@lambkin/domain";
import { Badge, type BadgeProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import { useKioskScale } from "./use-kiosk-scale";

export function Pill(props: Omit<BadgeProps, "large">): ReactElement {
  return <Badge large={useKioskScale().roomy} {...props} />;
}

/** Why a kid gets no tag. */
export const setbacks: Record<Exclude<CheckInOutcome, "admitted">, BadgeProps> = {
  already_checked_in: { label: "Already checked in", tone: "meadow", icon: "checkmark" },
  room_full: { label: "Room full, see a leader", tone: "honey" },
  not_found: { label: "Please see a leader", tone: "honey" },
};

/** Undefined for a `state` in which the kid can be checked in. */
export function getSetbackBadge(state: Placement["state"]): BadgeProps | undefined {
  const badgeByState: Partial<Record<Placement["state"], BadgeProps>> = setbacks;
  return badgeByState[state];
}
