import type { Input, MinistryEvent } from "@lambkin/contract";
import { dateIn, isInSeriesPart, plannedEvents, rescheduled } from "@lambkin/domain";
import { mapValues, unionBy } from "es-toolkit";
import { overlaid, withRemoved } from "../core";

type EventWrite = "planEvents" | "updateEvent" | "deleteEvent" | "updateSeries" | "deleteSeries";
type Rules<Data, Context = unknown> = {
  [Write in EventWrite]: (data: Data, write: Input<Write>, context: Context & { timezone: string }) => Data;
};

const rules: Rules<MinistryEvent[]> = {
  planEvents(events, plan, { timezone }) {
    const shared = {
      eventTypeId: plan.eventTypeId,
      roomIds: plan.roomIds,
      kioskTagIds: [],
      cancelled: false,
    };
    const planned = plannedEvents(plan, timezone).map((event) => ({ ...event, ...shared }));
    return unionBy(events, planned, ({ id }) => id);
  },
  updateEvent: (events, { eventId, ...changes }, { timezone }) =>
    events.map((event) =>
      event.id === eventId
        ? overlaid(event, { ...changes, date: changes.startsAt && dateIn(timezone, changes.startsAt) })
        : event,
    ),
  deleteEvent: (events, { eventId }) => withRemoved(events, eventId),
  updateSeries(events, change, { timezone }) {
    const { eventTypeId, roomIds, cancelled } = change;
    return events.map((event) =>
      isInSeriesPart(change, event)
        ? overlaid(event, { eventTypeId, roomIds, cancelled, ...rescheduled(event, change, timezone) })
        : event,
    );
  },
  deleteSeries: (events, part) => events.filter((event) => !isInSeriesPart(part, event)),
};

/** The pending rules of any read that holds events, given how to take them out of it and put them back. */
export function pendingEvents<Data, Asked>(
  eventsOf: (data: Data) => MinistryEvent[],
  withEvents: (events: MinistryEvent[], data: Data, asked: Asked) => Data,
): Rules<Data, { read: Asked }> {
  return mapValues(
    rules,
    (rule) => (data: Data, write: object, context: { read: Asked; timezone: string }) =>
      withEvents(rule(eventsOf(data), write as never, context), data, context.read),
  );
}
