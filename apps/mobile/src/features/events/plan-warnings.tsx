import { useEventsQuery } from "@lambkin/api";
import type { Input, MinistryEvent } from "@lambkin/contract";
import { counted, fallsIn, formatDate, monthOf, timeIn, weekdayOf } from "@lambkin/domain";
import { Callout } from "@lambkin/ui";
import { uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { useClock } from "../../components/use-clock";
import { useEventName } from "../../components/use-event-name";

type Plan = Input<"planEvents">;

/** The events on the calendar that `plan` would create a second time. */
function useDuplicateEvents(plan: Plan, timezone: string): MinistryEvent[] {
  const range = { from: plan.date, to: plan.repeatUntil ?? plan.date };
  // Whole months, so that the calendar's cached read is used where it covers the plan.
  const events = useEventsQuery({ from: monthOf(range.from).from, to: monthOf(range.to).to }).data ?? [];
  return events
    .filter(({ eventTypeId, cancelled }) => eventTypeId === plan.eventTypeId && !cancelled)
    .filter(({ date }) => fallsIn(range, date) && weekdayOf(date) === weekdayOf(plan.date))
    .filter(({ startsAt }) => plan.times.includes(timeIn(timezone, startsAt)));
}

/** A duplicate service splits its attendance, and a past event with none ends every streak. */
export function PlanWarnings({ plan }: { plan: Plan }): ReactElement {
  const { today, timezone } = useClock();
  const getEventName = useEventName();
  const [duplicate, ...laterDuplicates] = uniqBy(useDuplicateEvents(plan, timezone), ({ date }) => date);
  const laterDays = laterDuplicates.length > 0 ? ` and ${counted(laterDuplicates.length, "more day")}` : "";
  return (
    <>
      {duplicate && (
        <Callout
          tone="honey"
          text={`${getEventName(duplicate)} is already on the calendar for ${formatDate(duplicate.date, "short")}${laterDays}.`}
        />
      )}
      {plan.date < today && !duplicate && (
        <Callout text="This date has passed. Take its attendance next, or it may count as a miss for every kid." />
      )}
    </>
  );
}
