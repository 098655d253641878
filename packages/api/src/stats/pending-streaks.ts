import type { CountedEvent, Input, KidStreak, StreakReport } from "@lambkin/contract";
import { isInSeriesPart, streakCounter, type Presence } from "@lambkin/domain";
import { mapValues } from "es-toolkit";

type Correction = "checkIn" | "undoCheckIn" | "updateEvent" | "deleteEvent" | "updateSeries" | "deleteSeries";
type Rules<Data> = { [Write in Correction]: (data: Data, write: Input<Write>) => Data };

/** Counts again, by the server's own calculation, each kid whose presence has changed. */
function recountStreaks(report: StreakReport, getPresence: (kid: KidStreak) => Presence): StreakReport {
  const countStreak = streakCounter(report);
  const items = report.items.map((kid) => {
    const presence = getPresence(kid);
    return presence === kid.presence ? kid : { ...kid, ...countStreak(presence, kid.prior), presence };
  });
  return { ...report, items };
}

function setPresence(report: StreakReport, eventId: string, kidIds: string[], mark: "0" | "1"): StreakReport {
  const index = report.events.findIndex(({ id }) => id === eventId);
  if (index < 0) return report;
  const events = report.events.map((event) =>
    event.id === eventId && mark === "1" ? { ...event, empty: false } : event,
  );
  return recountStreaks({ ...report, events }, ({ personId, presence }) =>
    kidIds.includes(personId) ? presence.slice(0, index) + mark + presence.slice(index + 1) : presence,
  );
}

function removeEvents(report: StreakReport, isRemoved: (event: CountedEvent) => boolean): StreakReport {
  const removed = report.events.map(isRemoved);
  if (!removed.includes(true)) return report;
  const events = report.events.filter((_event, index) => !removed[index]);
  return recountStreaks({ ...report, events }, ({ presence }) =>
    [...presence].filter((_mark, index) => !removed[index]).join(""),
  );
}

function removeEvent(report: StreakReport, { eventId }: Input<"deleteEvent">): StreakReport {
  return removeEvents(report, ({ id }) => id === eventId);
}

function removeSeriesPart(report: StreakReport, part: Input<"deleteSeries">): StreakReport {
  return removeEvents(report, (event) => isInSeriesPart(part, event));
}

/** Whether a change takes its events out of the report: it cancels them, or gives them another type. */
function excludesEvents(
  report: StreakReport,
  { cancelled, eventTypeId = report.eventTypeId }: Input<"updateEvent" | "updateSeries">,
): boolean {
  return cancelled === true || eventTypeId !== report.eventTypeId;
}

export const pendingStreaks: Rules<StreakReport> = {
  checkIn(report, { eventId, kids }) {
    const kidIds = kids.map(({ personId }) => personId);
    return setPresence(report, eventId, kidIds, "1");
  },
  undoCheckIn: (report, { eventId, personId }) => setPresence(report, eventId, [personId], "0"),
  updateEvent: (report, change) => (excludesEvents(report, change) ? removeEvent(report, change) : report),
  updateSeries: (report, change) =>
    excludesEvents(report, change) ? removeSeriesPart(report, change) : report,
  deleteEvent: removeEvent,
  deleteSeries: removeSeriesPart,
};

export const pendingStreakLists: Rules<{ items: StreakReport[] }> = mapValues(
  pendingStreaks,
  (rule) => (list: { items: StreakReport[] }, write: object) => ({
    items: list.items.map((report) => rule(report, write as never)),
  }),
);
