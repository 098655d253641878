import {
  chosenRange,
  chosenWeeks,
  fallsIn,
  periodBefore,
  streakCounter,
  streakTests,
  tallyWeeks,
  weekOf,
} from "@lambkin/domain";
import { groupBy, uniq } from "es-toolkit";
import { rowOf, type Handlers } from "../handlers";
import { eventsIn } from "./events";

const kidsAt = (db, event) =>
  [...db.attendance.values()].filter((row) => row.eventId === event.id && row.personId);

const heldEvents = (db, eventTypeId) =>
  eventsIn(db).filter(
    (event) => !event.cancelled && event.eventTypeId === (eventTypeId ?? event.eventTypeId),
  );

export function streakReport({ eventTypeId, by, ...choice }, { db, ministry, now }) {
  const range = chosenRange(choice, now, ministry);
  const events = heldEvents(db, eventTypeId)
    .filter(({ date }) => date <= range.to)
    .map((event) => ({ ...event, empty: kidsAt(db, event).length === 0 }));
  const timeline = {
    ...range,
    eventTypeId,
    events,
    asOf: now,
    by: by ?? rowOf(db.eventTypes, eventTypeId).streaksBy,
  };
  const items = [...db.families.values()]
    .flatMap(({ people }) => people.filter(({ kind, archived }) => kind === "kid" && !archived))
    .map(({ id: personId }) => {
      const presence = events
        .map((event) => Number(kidsAt(db, event).some((row) => row.personId === personId)))
        .join("");
      return { personId, presence, ...streakCounter(timeline)(presence) };
    });
  return { ...timeline, items };
}

const reportsOf = (context, period, keep) => ({
  items: [...context.db.eventTypes.keys()]
    .map((eventTypeId) => streakReport({ eventTypeId, period }, context))
    .map((report) => ({ ...report, items: report.items.filter(keep) }))
    .filter(({ items }) => items.length > 0),
});

export default {
  listStreaks: streakReport,
  listDrifting: (_input, context) => reportsOf(context, "12-weeks", streakTests.drifting),
  listPersonStreaks: ({ personId }, context) =>
    reportsOf(context, "12-months", (kid) => kid.personId === personId && kid.lastSeen),

  getTrends({ eventTypeId, ...choice }, { db, ministry, now }) {
    function periodOf(range) {
      const events = heldEvents(db, eventTypeId).filter(({ date }) => fallsIn(range, date));
      const visits = events.flatMap((event) =>
        kidsAt(db, event).map((row) => ({ ...event, ...row, week: weekOf(event.date) })),
      );
      const crowds = Object.values(groupBy(visits, ({ week, personId }) => week + personId)).map((ofKid) => ({
        week: ofKid[0].week,
        lines: uniq(ofKid.flatMap((visit) => [visit.eventTypeId, visit.roomId])),
        kids: 1,
      }));
      return { ...range, weeks: tallyWeeks(range, { events, crowds, asOf: now }) };
    }
    const range = chosenWeeks(choice, now, ministry);
    return { ...periodOf(range), before: periodOf(periodBefore(range)) };
  },
} satisfies Handlers;
