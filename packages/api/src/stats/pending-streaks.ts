import type { Input, KidStreak, StreakReport } from "@lambkin/contract";
import { streakCounter, type Presence } from "@lambkin/domain";
import { mapValues } from "es-toolkit";

type Correction = "checkIn" | "undoCheckIn" | "updateEvent" | "deleteEvent";
type Rules<Data> = { [Write in Correction]: (data: Data, write: Input<Write>) => Data };

const spliced = (presence: Presence, position: number, mark: string): Presence =>
  presence.slice(0, position) + mark + presence.slice(position + 1);

/** Counts again, by the server's own calculation, each kid whose presence has changed. */
function recounted(report: StreakReport, presenceOf: (kid: KidStreak) => Presence): StreakReport {
  const streakOf = streakCounter(report);
  const items = report.items.map((kid) => {
    const presence = presenceOf(kid);
    if (presence === kid.presence) return kid;
    const streak = streakOf(presence);
    const seenEarlier = kid.presence.includes("1") ? null : kid.lastSeen;
    return { ...kid, ...streak, presence, lastSeen: streak.lastSeen ?? seenEarlier };
  });
  return { ...report, items };
}

function withPresence(
  report: StreakReport,
  eventId: string,
  kidIds: unknown[],
  mark: "0" | "1",
): StreakReport {
  const position = report.events.findIndex(({ id }) => id === eventId);
  if (position < 0) return report;
  const events = report.events.map((it) =>
    it.id === eventId && mark === "1" ? { ...it, empty: false } : it,
  );
  return recounted({ ...report, events }, ({ personId, presence }) =>
    kidIds.includes(personId) ? spliced(presence, position, mark) : presence,
  );
}

function withoutEvent(report: StreakReport, { eventId }: { eventId: string }): StreakReport {
  const position = report.events.findIndex(({ id }) => id === eventId);
  if (position < 0) return report;
  const events = report.events.filter(({ id }) => id !== eventId);
  return recounted({ ...report, events }, ({ presence }) => spliced(presence, position, ""));
}

export const pendingStreaks: Rules<StreakReport> = {
  checkIn: (report, { eventId, kids }) =>
    withPresence(
      report,
      eventId,
      kids.map((kid) => kid.personId),
      "1",
    ),
  undoCheckIn: (report, { eventId, personId }) => withPresence(report, eventId, [personId], "0"),
  updateEvent: (report, change) => (change.cancelled ? withoutEvent(report, change) : report),
  deleteEvent: withoutEvent,
};

export const pendingStreakLists: Rules<{ items: StreakReport[] }> = mapValues(
  pendingStreaks,
  (rule) => (list: { items: StreakReport[] }, write: object) => ({
    items: list.items.map((report) => rule(report, write as never)),
  }),
);
