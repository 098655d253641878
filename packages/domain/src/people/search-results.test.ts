import { expect, test } from "vitest";
import { buildNameIndex, describeMatch, getSearchRank } from ".";

test.each([
  ["Grace", "Lee", 0],
  ["Grace", "Park-Lée", 0],
  ["Lee", "Adams", 1],
  ["Ashlee", "Adams", 2],
])("a search for lee ranks %s %s at %i", (first, last, expectedRank) => {
  expect(getSearchRank(buildNameIndex([{ first, last }]), ["lee"])).toBe(expectedRank);
});

const blankFields = { last: "Alvarez", phone: null, email: null, school: null, archived: false };
const rosa = { ...blankFields, first: "Rosa", phone: "+16155550142", email: "rosa@example.org" };
const sofia = { ...blankFields, first: "Sofia", school: "Oak Hill" };
const eli = { ...blankFields, first: "Eli", archived: true };

test.each([
  ["rosa alvarez", undefined],
  ["555-0142", "Rosa: (615) 555-0142"],
  ["rosa@", "Rosa: rosa@example.org"],
  ["alvarez oak", "Sofia: Oak Hill"],
  ["eli", "Also on record: Eli Alvarez"],
])("a search for %j is described as %j", (search, expected) => {
  expect(describeMatch([rosa, sofia, eli], { search, archived: false, country: "US" })).toBe(expected);
});
