import type { MinistryEvent, Output } from "@lambkin/contract";
import { fallsIn, type DateRange } from "@lambkin/domain";
import { maxBy, sortBy } from "es-toolkit";
import { defineRead, partOf, useOutbox, useRead, useStanding, withWrite, type Read } from "../core";
import { pendingEvents } from "./pending-events";

type EventList = Output<"listEvents">;

const listIn = (range: DateRange, events: MinistryEvent[]): EventList => ({
  items: sortBy(
    events.filter(({ date }) => fallsIn(range, date)),
    ["startsAt", "id"],
  ),
});

const eventsRead = defineRead("listEvents", {
  pending: pendingEvents<EventList, DateRange>(
    ({ items }) => items,
    (events, _list, range) => listIn(range, events),
  ),
});

const eventRead = defineRead("getEvent", {
  pending: pendingEvents<MinistryEvent, unknown>(
    (event) => [event],
    (events, event) => events.find(({ id }) => id === event.id) ?? event,
  ),
});

const latestRead = defineRead("listLatestEvents", {
  pending: pendingEvents<EventList, unknown>(
    ({ items }) => items,
    (items) => ({ items }),
  ),
});

const lossRead = defineRead("getEventLoss", { passing: true });

const allTime: DateRange = { from: "0000", to: "9999" };

/** For a read that this device has never made: the lists that it does hold, and its waiting writes. */
function useSavedEvents(): {
  newestList: (fits: (list: EventList, range: DateRange) => boolean) => EventList | undefined;
  withWaiting: (list: EventList) => MinistryEvent[];
} {
  const { queries } = useStanding().workspace.reads;
  const { entries } = useOutbox();
  return {
    newestList(fits) {
      const fitting = queries
        .getQueriesData<EventList>({ queryKey: [eventsRead.route] })
        .filter(([[, range], list]) => list && fits(list, range as DateRange));
      return maxBy(fitting, ([key]) => queries.getQueryState(key)?.dataUpdatedAt ?? 0)?.[1];
    },
    withWaiting: (saved) =>
      entries.reduce((list, entry) => withWrite([eventsRead.route, allTime], list, entry), saved).items,
  };
}

/** Earliest first, cancelled ones included. Any saved list that covers the range will do until it loads. */
export function useEventsQuery(range: DateRange): Read<MinistryEvent[]> {
  const read = partOf(useRead(eventsRead, range), ({ items }) => items);
  const { newestList, withWaiting } = useSavedEvents();
  if (read.data) return read;
  const wider = newestList((_list, saved) => fallsIn(saved, range.from) && fallsIn(saved, range.to));
  return { ...read, data: wider && listIn(range, withWaiting(wider)).items };
}

/** An event opens offline if it is in any saved list, or was made on this device. */
export function useEventQuery(eventId: string): Read<MinistryEvent> {
  const read = useRead(eventRead, { eventId });
  const { newestList, withWaiting } = useSavedEvents();
  if (read.data) return read;
  const isIt = ({ id }: MinistryEvent): boolean => id === eventId;
  const list = read.failure?.kind === "gone" ? undefined : newestList(({ items }) => items.some(isIt));
  return { ...read, data: withWaiting(list ?? { items: [] }).find(isIt) };
}

/** Each type's events from its last day, which a new event starts from. */
export function useLatestEventsQuery(): Read<MinistryEvent[]> {
  return partOf(useRead(latestRead, {}), ({ items }) => items);
}

/** What deleting an event would take with it. */
export function useEventLossQuery(id: string): Read<Output<"getEventLoss">> {
  return useRead(lossRead, { id });
}
