import type { MinistryEvent } from "@lambkin/contract";
import type { DateRange } from "@lambkin/domain";
import { defineRead, partOf, useRead, type Read } from "../core";

const eventsRead = defineRead("listEvents");
const eventRead = defineRead("getEvent");

/** Earliest first, cancelled ones included. */
export function useEventsQuery(range: DateRange): Read<MinistryEvent[]> {
  return partOf(useRead(eventsRead, range), ({ items }) => items);
}

export function useEventQuery(eventId: string): Read<MinistryEvent> {
  return useRead(eventRead, { eventId });
}
