import { expect, test } from "vitest";
import { monthOf, weeksIn } from "./calendar";
import { nearestWeekday, plannedEvents, rescheduled } from "./series";

const plan = {
  id: "5b0c6f0e-7a52-4c7e-9d51-0e1f2a3b4c5d",
  date: "2027-03-07",
  times: ["09:00"],
  minutes: 75,
};

test("Sundays at 9:00 through March 2027 are four events, all at 9:00, across the clock change", () => {
  const events = plannedEvents({ ...plan, repeatUntil: "2027-03-31" }, "America/Chicago");
  expect(events.map(({ startsAt }) => startsAt.slice(5, 16))).toEqual([
    "03-07T15:00",
    "03-14T14:00",
    "03-21T14:00",
    "03-28T14:00",
  ]);
  expect(events[1].endsAt).toBe("2027-03-14T15:15:00.000Z");
});

test("each service of the largest plan is a series of its own, and no two events share an id", () => {
  const times = Array.from({ length: 8 }, (_, hour) => `1${hour}:00`);
  const events = plannedEvents({ ...plan, times, repeatUntil: "2029-03-07" }, "UTC");
  expect(new Set(events.map(({ id }) => id)).size).toBe(105 * 8);
  expect(events.every(({ id }) => id.length === 36)).toBe(true);
  expect(new Set(events.map(({ seriesId, startsAt }) => seriesId + startsAt.slice(10))).size).toBe(8);
});

test("one day's services are no series", () => {
  expect(plannedEvents({ ...plan, times: ["09:00", "11:00"] }, "UTC")).toMatchObject([
    { seriesId: null },
    { seriesId: null },
  ]);
});

test("a Sunday moves back to Saturday and on to Monday", () => {
  expect([6, 1, 0].map((weekday) => nearestWeekday("2027-03-14", weekday))).toEqual([
    "2027-03-13",
    "2027-03-15",
    "2027-03-14",
  ]);
});

test("a change to a series keeps what it leaves out, and does nothing the second time", () => {
  const [event] = plannedEvents({ ...plan, date: "2027-03-14" }, "America/Chicago");
  const moved = rescheduled(event, { weekday: 6 }, "America/Chicago");
  expect(moved).toEqual({
    date: "2027-03-13",
    startsAt: "2027-03-13T15:00:00.000Z",
    endsAt: "2027-03-13T16:15:00.000Z",
  });
  expect(rescheduled(moved, { weekday: 6 }, "America/Chicago")).toEqual(moved);
});

test("a month takes four to six rows of the calendar", () => {
  expect(monthOf("2028-02-29")).toEqual({ from: "2028-02-01", to: "2028-02-29" });
  expect(weeksIn(monthOf("2026-02-10"))).toHaveLength(4);
  expect(weeksIn(monthOf("2027-01-31"))).toHaveLength(6);
});
