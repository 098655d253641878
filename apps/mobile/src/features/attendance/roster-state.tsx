import { useConnection, useMinistry } from "@lambkin/api";
import { formatAgo, formatTime, type EventStage } from "@lambkin/domain";
import { Badge, Callout, type BadgeProps } from "@lambkin/ui";
import type { ReactElement } from "react";
import type { Roster } from "./roster";

const stageBadges: Record<EventStage, BadgeProps> = {
  coming: { label: "Not started", tone: "clay" },
  running: { label: "Live", tone: "meadow", icon: "ellipse" },
  ended: { label: "Ended" },
  past: { label: "Ended" },
};

export function StageBadge({ roster: { event, stage } }: { roster: Roster }): ReactElement {
  const { online } = useConnection();
  if (event.cancelled) return <Badge icon="ban" label="Cancelled" />;
  if (!online && stage === "running") return <Badge tone="honey" label="Not live" />;
  return <Badge {...stageBadges[stage]} />;
}

/** What a leader must know before trusting a list. */
export function RosterNotices({ roster: { event, now, confirmedAt } }: { roster: Roster }): ReactElement {
  const { online } = useConnection();
  const { timezone } = useMinistry();
  const at = confirmedAt?.toISOString();
  const age = at
    ? `This list is from ${formatTime(at, timezone)}, ${formatAgo(at, now, timezone)}. Kids who checked in since are missing.`
    : "This event's list hasn't reached this device. Only those you check in here will show.";
  return (
    <>
      {event.cancelled && <Callout icon="ban" lead="Cancelled." text="Nobody can check in to this event." />}
      {(!online || !at) && <Callout tone="honey" icon="cloud-offline" text={age} />}
    </>
  );
}
