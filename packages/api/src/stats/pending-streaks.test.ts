import { streakCounter } from "@lambkin/domain";
import { expect, test } from "vitest";
import { pendingStreaks } from "./pending-streaks";

const events = ["2026-12-20", "2026-12-27", "2027-01-03", "2027-01-10"].map((date) => ({
  id: date,
  seriesId: "series",
  date,
  startsAt: `${date}T15:00:00.000Z`,
  endsAt: `${date}T16:00:00.000Z`,
  empty: false,
}));

function buildReport(presence, prior) {
  const timeline = {
    eventTypeId: "sunday",
    events,
    from: "2026-12-15",
    by: "day",
    asOf: "2027-01-11T00:00:00.000Z",
  };
  return {
    ...timeline,
    items: [{ personId: "mia", presence, prior, ...streakCounter(timeline)(presence, prior) }],
  };
}

test("a queued check-in at the only miss joins the streak to the prior run", () => {
  const report = buildReport("1101", { current: 20, lastSeen: "2026-12-13" });
  const { items } = pendingStreaks.checkIn(report, { eventId: "2027-01-03", kids: [{ personId: "mia" }] });
  expect(items).toMatchObject([{ current: 4, overall: 24 }]);
});

test("a queued undo of the only check-in falls back to the prior last seen date", () => {
  const report = buildReport("0010", { current: 0, lastSeen: "2025-05-04" });
  const { items } = pendingStreaks.undoCheckIn(report, { eventId: "2027-01-03", personId: "mia" });
  expect(items).toMatchObject([{ attended: 0, lastSeen: "2025-05-04" }]);
});

const lastTwoEvents = { seriesId: "series", from: "2027-01-03" };

test.each([
  ["updateEvent", { eventId: "2027-01-10", cancelled: true }, 3],
  ["updateEvent", { eventId: "2027-01-10", eventTypeId: "club" }, 3],
  ["updateEvent", { eventId: "2027-01-10", roomIds: ["loft"] }, 4],
  ["deleteEvent", { eventId: "2027-01-10" }, 3],
  ["updateSeries", { ...lastTwoEvents, cancelled: true }, 2],
  ["updateSeries", { ...lastTwoEvents, cancelled: false }, 4],
  ["deleteSeries", lastTwoEvents, 2],
])("a queued %s with %j leaves %i gatherings, even when applied twice", (route, input, outOf) => {
  const applyWrite = (report) => pendingStreaks[route](report, input);
  expect(applyWrite(applyWrite(buildReport("1100"))).items).toMatchObject([{ attended: 2, outOf }]);
});
