import { partOf, useEventsQuery, type Read } from "@lambkin/api";
import type { MinistryEvent } from "@lambkin/contract";
import { shiftDate, stageOf } from "@lambkin/domain";
import { useClock } from "../../../components/use-clock";

const daysAhead = 60;

/** Today's events, running ones first and ended ones last, with any that run on from last night. */
export function useToday(): Read<{ events: MinistryEvent[]; next?: MinistryEvent }> {
  const { now, today, timezone } = useClock();
  const from = shiftDate(today, { days: -1 });
  // The longer list is also what lets a device that is offline next Sunday find that day's events.
  const ahead = useEventsQuery({ from, to: shiftDate(today, { days: daysAhead }) });
  return partOf(useEventsQuery({ from, to: today }), (events) => ({
    events: (["running", "coming", "ended"] as const).flatMap((stage) =>
      events.filter((event) => !event.cancelled && stageOf(event, now.toISOString(), timezone) === stage),
    ),
    next: ahead.data?.find((event) => !event.cancelled && event.date > today),
  }));
}
