import { expect, test } from "vitest";
import { admissionFor, allClaimCodes, formatRatio, matchLetters } from ".";

const at = "2027-01-10T15:00:00.000Z";
const full = { capacity: 2, kidsIn: 2 };
const roomy = { capacity: null, kidsIn: 90 };

test("a ratio has at most one decimal, and says when there are no staff", () => {
  expect(formatRatio({ staff: 2, kids: 9 })).toBe("1 : 4.5");
  expect(formatRatio({ staff: 3, kids: 9 })).toBe("1 : 3");
  expect(formatRatio({ staff: 3, kids: 22 })).toBe("1 : 7.3");
  expect(formatRatio({ staff: 0, kids: 9 })).toBe("no staff");
});

test("every four digits are a claim code but the 19 that hold 666", () => {
  expect(allClaimCodes()).toHaveLength(9_981);
  expect(allClaimCodes()).toContain("0007");
});

test("a check-in's letters are three different consonants", () => {
  expect(matchLetters("00000000-0000-4000-8000-000000000000")).toBe("BCD");
});

test("a full room refuses, unless the tags are printed or a leader overrides it", () => {
  expect(admissionFor({ at }, full)).toEqual({ outcome: "room_full" });
  expect(admissionFor({ at, printed: true }, full)).toMatchObject({ as: "in", overCapacity: true });
  expect(admissionFor({ at, overrideCapacity: true }, full)).toMatchObject({ as: "in", overCapacity: true });
});

test("a kid who is in is refused again, or marked with two tags where both were printed", () => {
  expect(admissionFor({ at }, roomy, { checkoutAt: null })).toEqual({ outcome: "already_checked_in" });
  expect(admissionFor({ at, printed: true }, roomy, { checkoutAt: null })).toMatchObject({ as: "two_tags" });
});

test("only a tap after the check-out brings a kid back", () => {
  expect(admissionFor({ at }, roomy, { checkoutAt: "2027-01-10T14:59:00.000Z" })).toMatchObject({ as: "in" });
  expect(admissionFor({ at }, roomy, { checkoutAt: "2027-01-10T16:00:00.000Z" })).toMatchObject({
    as: "already_collected",
  });
});
