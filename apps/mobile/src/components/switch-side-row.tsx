import { useSide } from "@lambkin/api";
import { Avatar, Row, Rows } from "@lambkin/ui";
import type { ReactNode } from "react";

const otherSides = {
  staff: {
    to: "parent",
    title: "Switch to the parent portal",
    detail: "Your family's news and messages",
    icon: "home-outline",
  },
  parent: {
    to: "staff",
    title: "Switch to the team's app",
    detail: "Rooms, families and attendance",
    icon: "people-outline",
  },
} as const;

/** A card for a volunteer who is also a portal parent. Nobody else sees it. */
export function SwitchSideRow(): ReactNode {
  const { side, hasBoth, switchTo } = useSide();
  if (!hasBoth) return null;
  const { to, icon, ...words } = otherSides[side];
  return (
    <Rows>
      <Row {...words} leading={<Avatar icon={icon} tone="clay" />} onPress={() => switchTo(to)} />
    </Rows>
  );
}
