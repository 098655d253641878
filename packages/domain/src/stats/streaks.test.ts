import { expect, test } from "vitest";
import { shiftDate } from "../time";
import { trimTimeline } from "./gatherings";
import { chosenRange, chosenWeeks, formatRange } from "./periods";
import { attendedOfLast, driftOf, milestoneOf, runsOf, streakCounter, streakTests } from "./streaks";

const service = (date, hour) => ({
  date,
  startsAt: `${date}T${hour}:00:00.000Z`,
  endsAt: `${date}T${hour}:59:00.000Z`,
});
const sundays = (count, hours = ["09"]) =>
  Array.from({ length: count }, (_, week) => shiftDate("2027-01-10", { weeks: week - count + 1 })).flatMap(
    (date) => hours.map((hour) => service(date, hour)),
  );
const afterwards = { from: "2000-01-01", by: "day", asOf: "2027-01-11T00:00:00.000Z" };

test.each([
  ["0111", 3, 3],
  ["1110", 0, 3],
  ["1101", 1, 2],
  ["111-", 3, 3],
  ["11-1", 3, 3],
  ["", 0, 0],
])("the marks %j make a current streak of %i and a longest of %i", (marks, current, longest) => {
  expect(runsOf(marks)).toMatchObject({ current, longest });
});

test.each([
  ["two misses are too few", "11111100", 0],
  ["three misses", "111000", 3],
  ["eight misses", "11100000000", 8],
  ["nine misses are gone, not drifting", "111000000000", 0],
  ["three of the six before", "100101000", 3],
  ["only two of the six before", "1000011000", 0],
  ["a gathering that isn't over is no third miss", "11100-", 0],
  ["coming back ends it at once", "1110001", 0],
  ["a kid added today", "000000000", 0],
])("drifting: %s", (_why, marks, misses) => {
  expect(driftOf(marks)).toBe(misses);
});

test("the last M gatherings pass over one that isn't over, unless the kid is at it", () => {
  expect(attendedOfLast("1100-", 3)).toBe(1);
  expect(attendedOfLast("11001", 3)).toBe(1);
  expect(attendedOfLast("11", 6)).toBe(2);
});

test("a kid who never misses the early service has a streak by day and none by service", () => {
  const events = sundays(3, ["09", "11"]);
  expect(streakCounter({ ...afterwards, events })("101010")).toMatchObject({ current: 3, outOf: 3 });
  expect(streakCounter({ ...afterwards, events, by: "service" })("101010")).toMatchObject({
    current: 0,
    longest: 1,
    outOf: 6,
  });
});

test("a day is no miss until its last service has ended", () => {
  const at = (time) =>
    streakCounter({ ...afterwards, events: sundays(2, ["09", "11"]), asOf: `2027-01-10T${time}.000Z` })(
      "1000",
    );
  expect(at("11:58:59")).toMatchObject({ current: 1, outOf: 1 });
  expect(at("11:59:00")).toMatchObject({ current: 0, outOf: 2 });
});

test("drifting and last seen look back past the range's start, and runs don't", () => {
  const streak = streakCounter({ ...afterwards, events: sundays(8), from: "2027-01-01" })("11110000");
  expect(streak).toEqual({
    current: 0,
    longest: 0,
    attended: 0,
    outOf: 2,
    overall: 0,
    driftingFor: 4,
    lastSeen: "2026-12-13",
  });
});

test.each([
  ["a miss in the range", "11101", 1],
  ["a miss before the range", "10111", 3],
  ["the start of the prior run", "11111", 25],
])("the overall streak counts back to %s", (_limit, presence, expected) => {
  const countStreak = streakCounter({ ...afterwards, events: sundays(5), from: "2027-01-01" });
  expect(countStreak(presence, { current: 20, lastSeen: "2026-12-06" }).overall).toBe(expected);
});

test("a timeline keeps its range, and whole days before it until there are enough finished gatherings", () => {
  const timeline = {
    events: sundays(6, ["09", "11"]),
    from: "2027-01-01",
    by: "day",
    asOf: "2027-01-10T10:00:00.000Z",
  };
  expect(trimTimeline(timeline, 3)).toEqual(sundays(4, ["09", "11"]));
  expect(trimTimeline({ ...timeline, from: "2026-12-13" }, 3)).toHaveLength(10);
  expect(trimTimeline(timeline, 14)).toHaveLength(12);
});

test("nobody has never missed before there is anything to miss", () => {
  expect(streakTests.perfect(runsOf("-"))).toBe(false);
  expect(streakTests.perfect(runsOf("1-"))).toBe(true);
});

test("a run keeps its milestone until the next", () => {
  expect([4, 5, 9, 10, 25, 51, 52, 200].map(milestoneOf)).toEqual([undefined, 5, 5, 10, 25, 25, 52, 52]);
});

const chicago = { timezone: "America/Chicago", country: "US" };
const thursdayEvening = "2027-01-08T02:00:00.000Z";

test.each([
  ["4-weeks", "2026-12-11", "2026-12-13"],
  ["12-weeks", "2026-10-16", "2026-10-18"],
  ["12-months", "2026-01-08", "2026-01-11"],
  ["school-year", "2026-08-01", "2026-07-26"],
  ["this-year", "2027-01-01", "2026-12-27"],
])("%s ends on the ministry's today, and starts on %s, or for a chart on %s", (period, from, chartFrom) => {
  expect(chosenRange({ period }, thursdayEvening, chicago)).toEqual({ from, to: "2027-01-07" });
  expect(chosenWeeks({ period }, thursdayEvening, chicago)).toEqual({ from: chartFrom, to: "2027-01-09" });
});

test("a southern school year is the calendar's", () => {
  const auckland = { timezone: "Pacific/Auckland", country: "NZ" };
  expect(chosenRange({ period: "school-year" }, "2026-10-01T00:00:00.000Z", auckland).from).toBe(
    "2026-01-01",
  );
});

test("a range shows its years once it could be mistaken", () => {
  expect(formatRange({ from: "2026-10-25", to: "2027-01-10" }, "2027-01-10")).toBe("Oct 25 – Jan 10");
  expect(formatRange({ from: "2026-01-11", to: "2027-01-10" }, "2027-01-10")).toBe(
    "Jan 11, 2026 – Jan 10, 2027",
  );
});
