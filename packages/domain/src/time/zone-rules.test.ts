import { describe, expect, test } from "vitest";
import * as bundledRules from "./zone-rules";
import * as browserRules from "./zone-rules.web";

describe.each([
  ["bundled rules", bundledRules],
  ["browser rules", browserRules],
])("%s", (_name, { getUtcOffset, parseLocalDateTime }) => {
  test.each([
    ["America/Chicago", -360],
    ["Asia/Kathmandu", 345],
    ["Asia/Calcutta", 330],
    ["Mars/Olympus", NaN],
  ])("the January offset of %s is %d", (timezone, expected) => {
    expect(getUtcOffset(timezone, new Date("2025-01-10"))).toBe(expected);
  });

  test.each([
    ["an ordinary time", "2025-01-12T09:00", "2025-01-12T15:00Z"],
    ["a time that the spring clock change skips", "2025-03-09T02:30", "2025-03-09T08:30Z"],
    ["a time that the autumn clock change repeats", "2025-11-02T01:30", "2025-11-02T06:30Z"],
  ])("parses %s", (_description, dateTime, expected) => {
    expect(parseLocalDateTime("America/Chicago", dateTime)).toBe(Date.parse(expected));
  });
});

test("the bundled rules keep Vancouver on UTC-7 in the winter of 2027, which Node 20's do not", () => {
  expect(bundledRules.getUtcOffset("America/Vancouver", new Date("2027-01-10"))).toBe(-420);
});
