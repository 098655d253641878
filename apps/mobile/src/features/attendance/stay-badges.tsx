import type { Attendee } from "@lambkin/contract";
import { formatTime, isOver, type EventStage } from "@lambkin/domain";
import { Badge } from "@lambkin/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

type Times = Pick<Attendee, "checkinAt" | "checkoutAt">;

/** "In 8:51 AM · Out 10:15 AM". */
export function formatStay({ checkinAt, checkoutAt }: Times, timezone: string): string {
  const arrival = `In ${formatTime(checkinAt, timezone)}`;
  return checkoutAt ? `${arrival} · Out ${formatTime(checkoutAt, timezone)}` : arrival;
}

export interface StatusBadgeProps {
  stay: Times & Partial<Attendee>;
  stage: EventStage;
}

export function StatusBadge({
  stay: { memberId, arrivedAt, checkoutAt },
  stage,
}: StatusBadgeProps): ReactElement {
  const over = isOver(stage);
  if (memberId) return over || checkoutAt ? <Badge label="Served" /> : <Badge tone="care" label="Serving" />;
  if (checkoutAt) return <Badge label="Checked out" />;
  if (over) return <Badge tone="honey" label="Not checked out" />;
  return arrivedAt === null ? (
    <Badge tone="clay" label="Incoming" />
  ) : (
    <Badge tone="meadow" label="Checked in" />
  );
}

export interface StayFlagsProps {
  stay: Attendee;
  className?: string;
  children?: ReactNode;
}

export function StayFlags({ stay, className = "", children }: StayFlagsProps): ReactNode {
  if (!children && !stay.firstTime && !stay.twoTags && !stay.overCapacity) return null;
  return (
    <View className={`max-w-full flex-row flex-wrap gap-1.5 pt-0.5 ${className}`}>
      {children}
      {stay.firstTime && <Badge tone="meadow" icon="sparkles" label="First time" />}
      {stay.twoTags && <Badge tone="alarm" icon="copy" label="Two tags" />}
      {stay.overCapacity && <Badge tone="honey" label="Over capacity" />}
    </View>
  );
}
