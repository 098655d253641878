import { Badge } from "@lambkin/ui";
import type { ReactNode } from "react";

/** A change this small can be between two averages that round to the same number. */
const maxSteadyPercent = 1;

/** Against the period before. */
export function ChangeBadge({ percent }: { percent: number | undefined }): ReactNode {
  if (percent === undefined) return null;
  if (Math.abs(percent) <= maxSteadyPercent) return <Badge label="Steady" />;
  return percent > 0 ? (
    <Badge tone="meadow" label={`+${percent}%`} />
  ) : (
    <Badge tone="honey" label={`−${-percent}%`} />
  );
}
