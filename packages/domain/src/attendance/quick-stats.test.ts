import { expect, test } from "vitest";
import { quickStatsOf, stageOf, tapTime } from ".";

const out = "2027-01-10T16:00:00.000Z";
const attendees = [
  { personId: "f", checkoutAt: null },
  { personId: "m", checkoutAt: out },
  { personId: "other", checkoutAt: null },
  { personId: null, checkoutAt: null },
  { personId: null, checkoutAt: out },
];
const genderOf = (id) => (id === "other" ? null : id);

test("quick stats count who is in until the event ends, and everyone afterwards", () => {
  expect(quickStatsOf(attendees, "running", genderOf)).toEqual({
    kids: 2,
    staff: 1,
    genders: { f: 1, m: 0, unknown: 1 },
  });
  expect(quickStatsOf(attendees, "ended", genderOf)).toEqual({
    kids: 3,
    staff: 2,
    genders: { f: 1, m: 1, unknown: 1 },
  });
});

test("an overnight event is past only once the day of its end is over in the ministry's zone", () => {
  const lockIn = { startsAt: "2027-01-09T01:00:00.000Z", endsAt: "2027-01-09T14:00:00.000Z" };
  const instants = ["09T00:59", "09T07:00", "10T05:59", "10T06:00"].map((time) => `2027-01-${time}:00.000Z`);
  expect(instants.map((now) => stageOf(lockIn, now, "America/Chicago"))).toEqual([
    "coming",
    "running",
    "ended",
    "past",
  ]);
});

test("an event that ends at 11:30 PM still allows pickup after midnight", () => {
  const event = { startsAt: "2027-01-08T19:00:00.000Z", endsAt: "2027-01-08T23:30:00.000Z" };
  expect(stageOf(event, "2027-01-09T02:29:00.000Z", "UTC")).toBe("ended");
  expect(stageOf(event, "2027-01-09T02:30:00.000Z", "UTC")).toBe("past");
});

test("a tap is never in the future, and a few seconds on the way don't move it", () => {
  const now = new Date(out);
  expect(tapTime("2030-01-01T00:00:00.000Z", now)).toBe(out);
  expect(tapTime("2027-01-10T15:00:00.000Z", now, -9_000)).toBe("2027-01-10T15:00:00.000Z");
  expect(tapTime("2027-01-10T16:30:00.000Z", now, 3_600_000)).toBe("2027-01-10T15:30:00.000Z");
});
