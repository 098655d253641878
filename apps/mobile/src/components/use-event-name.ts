import { useMinistry, useSetup } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { formatTime } from "@lambkin/domain";

/** Names any event: "Sunday · 9:00 AM". */
export function useEventName(): (event: Pick<MinistryEvent, "eventTypeId" | "startsAt">) => string {
  const { nameOf } = useSetup();
  const { timezone } = useMinistry();
  return ({ eventTypeId, startsAt }) => `${nameOf(eventTypeId)} · ${formatTime(startsAt, timezone)}`;
}
