import { dateIn, fallsIn, isInSeriesPart, plannedEvents, rescheduled } from "@lambkin/domain";
import { omitBy, sortBy } from "es-toolkit";
import { rowOf, type Handlers } from "../handlers";

export const eventsIn = (db) => sortBy([...db.events.values()], ["startsAt", "id"]);

const following = (db, part) => eventsIn(db).filter((event) => isInSeriesPart(part, event));

function save({ db, ministry }, was, changes = {}) {
  const given = omitBy(changes, (value) => value === undefined);
  const event = { seriesId: null, cancelled: false, kioskTagIds: [], ...was, ...given };
  db.events.set(event.id, { ...event, date: dateIn(ministry.timezone, event.startsAt) });
}

function lossOf({ db, now }, events) {
  const rowsAt = (list) =>
    [...db.attendance.values()].filter((row) => list.some(({ id }) => id === row.eventId));
  const running = rowsAt(events.filter(({ endsAt }) => endsAt > now));
  return {
    events: events.length,
    kids: rowsAt(events).filter((row) => row.personId).length,
    staff: rowsAt(events).filter((row) => row.memberId).length,
    kidsInRooms: running.filter((row) => row.personId && row.status === "checked_in").length,
  };
}

export default {
  listEvents: (range, { db }) => ({ items: eventsIn(db).filter(({ date }) => fallsIn(range, date)) }),
  listLatestEvents: (_input, { db }) => ({ items: eventsIn(db).filter(({ cancelled }) => !cancelled) }),
  getEvent: ({ eventId }, { db }) => rowOf(db.events, eventId),
  addEvent: (event, context) => save(context, event),
  updateEvent: ({ eventId, ...changes }, context) =>
    save(context, rowOf(context.db.events, eventId), changes),
  deleteEvent: ({ eventId }, { db }) => void db.events.delete(eventId),

  planEvents({ eventTypeId, roomIds, ...plan }, context) {
    for (const event of plannedEvents(plan, context.ministry.timezone))
      save(context, event, { eventTypeId, roomIds });
  },
  updateSeries({ eventTypeId, roomIds, cancelled, ...change }, context) {
    for (const event of following(context.db, change))
      save(context, event, {
        eventTypeId,
        roomIds,
        cancelled,
        ...rescheduled(event, change, context.ministry.timezone),
      });
  },
  deleteSeries: (part, { db }) => following(db, part).forEach(({ id }) => db.events.delete(id)),

  getEventLoss({ id }, context) {
    const event = rowOf(context.db.events, id);
    const onward = event.seriesId ? following(context.db, { ...event, from: event.date }) : [event];
    return { one: lossOf(context, [event]), following: lossOf(context, onward) };
  },
} satisfies Handlers;
