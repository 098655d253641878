import { Badge } from "@lambkin/ui";
import type { ReactNode } from "react";

/** Against the period before. */
export function ChangeBadge({ percent }: { percent: number | undefined }): ReactNode {
  if (percent === undefined) return null;
  if (percent === 0) return <Badge label="Steady" />;
  return percent > 0 ? (
    <Badge tone="meadow" label={`+${percent}%`} />
  ) : (
    <Badge tone="honey" label={`−${-percent}%`} />
  );
}
