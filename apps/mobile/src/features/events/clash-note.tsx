import { useEventsQuery, useMinistry } from "@lambkin/api";
import type { Draft } from "@lambkin/contract";
import { monthOf, timeIn } from "@lambkin/domain";
import { Callout } from "@lambkin/ui";
import type { ReactNode } from "react";
import { useEventName } from "../../components/use-event-name";

/** The same service twice would split its attendance, so the form speaks up first. */
export function ClashNote({
  eventTypeId,
  date,
  times,
}: Pick<Draft<"planEvents">, "eventTypeId" | "date" | "times">): ReactNode {
  const { timezone } = useMinistry();
  const nameOf = useEventName();
  const twin = useEventsQuery(monthOf(date))
    .data?.filter((event) => event.date === date && event.eventTypeId === eventTypeId && !event.cancelled)
    .find(({ startsAt }) => times.includes(timeIn(timezone, startsAt)));
  return twin && <Callout tone="honey" text={`${nameOf(twin)} is already on the calendar for this day.`} />;
}
