import { expect, test } from "vitest";
import { boundsIn, dateIn, formatAgo, formatClock, formatDay, instantIn, isTimezone, timeIn } from ".";

const chicago = "America/Chicago";

test("a Wednesday evening in Chicago is Wednesday, though it is Thursday in UTC", () => {
  expect(dateIn(chicago, "2027-01-14T01:00:00Z")).toBe("2027-01-13");
  expect(timeIn(chicago, "2027-01-14T01:00:00Z")).toBe("19:00");
});

test("9:00 stays 9:00 across the spring clock change", () => {
  expect(instantIn(chicago, "2027-03-07", "09:00")).toBe("2027-03-07T15:00:00.000Z");
  expect(instantIn(chicago, "2027-03-14", "09:00")).toBe("2027-03-14T14:00:00.000Z");
});

test("a range holds both of its end dates whole", () => {
  expect(boundsIn("Pacific/Auckland", { from: "2027-01-03", to: "2027-01-10" })).toEqual({
    start: "2027-01-02T11:00:00.000Z",
    end: "2027-01-10T11:00:00.000Z",
  });
});

test("only named zones are zones", () => {
  expect(["UTC", chicago, "America/Port-au-Prince"].every(isTimezone)).toBe(true);
  expect(["", "+02:00", "Mars/Olympus", "constructor"].some(isTimezone)).toBe(false);
});

test("dates and times read as people say them", () => {
  expect(formatDay("2027-01-10", "2027-01-07")).toBe("Sun, Jan 10");
  expect(formatDay("2026-01-11", "2027-01-07")).toBe("Sun, Jan 11, 2026");
  expect(["00:05", "09:00", "12:30"].map(formatClock)).toEqual(["12:05 AM", "9:00 AM", "12:30 PM"]);
});

test.each([
  ["2027-01-10T17:59:30Z", "just now"],
  ["2027-01-10T17:59:00Z", "1 minute ago"],
  ["2027-01-10T15:00:00Z", "3 hours ago"],
  ["2027-01-10T05:00:00Z", "yesterday"],
  ["2027-01-03T15:00:00Z", "Sun, Jan 3"],
])("at noon on January 10, %s was %s", (instant, words) => {
  expect(formatAgo(instant, new Date("2027-01-10T18:00:00Z"), chicago)).toBe(words);
});
