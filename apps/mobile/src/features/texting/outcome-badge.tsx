import type { StepOutcome } from "@lambkin/domain";
import { Badge, type BadgeProps } from "@lambkin/ui";
import type { ReactElement } from "react";

const looks = {
  sent: { label: "Sent", tone: "meadow", icon: "checkmark" },
  opened: { label: "Opened in Messages", tone: "care" },
  cancelled: { label: "Cancelled", tone: "honey" },
  skipped: { label: "Skipped" },
  unsure: { label: "Not sure", tone: "honey" },
  waiting: { label: "Not texted yet" },
} satisfies Record<StepOutcome | "unsure" | "waiting", BadgeProps>;

export interface OutcomeBadgeProps {
  outcome: keyof typeof looks;
  count?: number;
}

export function OutcomeBadge({ outcome, count }: OutcomeBadgeProps): ReactElement {
  const look = looks[outcome];
  return <Badge {...look} label={count ? `${look.label} · ${count}` : look.label} className="self-start" />;
}
