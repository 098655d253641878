import { expect, test } from "vitest";
import { gravestVerdict, pickupListsOf, releaseVerdict } from ".";

const adult = (id, first, last, fields = {}) => ({
  id,
  first,
  last,
  kind: "parent",
  archived: false,
  ...fields,
});
const listed = (id, kind, name, parentId = null) => ({ id, kind, name, note: null, parentId });

const family = [
  adult("elise", "Elise", "Dubois"),
  adult("marc", "Marc", "Lefèvre"),
  adult("gone", "Paul", "Dubois", { archived: true }),
  adult("zoe", "Zoë", "Dubois", { kind: "kid" }),
];
const guarded = pickupListsOf(
  {
    pickups: [
      listed("1", "barred", "Marc Dubois", "marc"),
      listed("2", "allowed", "Marc Dubois Sr"),
      listed("3", "allowed", "marc dubois"),
    ],
  },
  family,
);
const plain = pickupListsOf({ pickups: [] }, family);
const stay = { claimCodes: ["4827"], twoTags: false, checkoutAt: null };

test("an adult on both lists may not collect, and neither may an archived parent", () => {
  expect(guarded.allowed.map(({ name }) => name)).toEqual(["Elise Dubois", "Marc Dubois Sr"]);
});

test.each([
  ["the right code", stay, plain, { claimCode: "4827" }, "released"],
  ["a wrong code", stay, plain, { claimCode: "4828" }, "mismatch"],
  [
    "a used code",
    { ...stay, checkoutAt: "2027-01-10T16:00:00.000Z" },
    plain,
    { claimCode: "4827" },
    "mismatch",
  ],
  ["no code", stay, plain, {}, "needs_adult"],
  ["a check-in with no code", { ...stay, claimCodes: [] }, plain, { claimCode: "4827" }, "needs_adult"],
  ["a check-in never heard of", undefined, plain, { claimCode: "4827" }, "needs_adult"],
  ["two tags", { ...stay, twoTags: true }, plain, { claimCode: "4827" }, "needs_adult"],
  ["a pickup alert", stay, guarded, { claimCode: "4827" }, "needs_adult"],
  ["a listed namesake", stay, guarded, { adult: { id: "2", name: "Marc Dubois Sr" } }, "released"],
  ["another typed name", stay, guarded, { adult: { name: "Anne Dubois" } }, "released"],
])("%s", (_name, held, lists, claim, verdict) => {
  expect(releaseVerdict(held, lists, claim)).toBe(verdict);
});

test.each(["Marc", "DUBOIS, Marc J.", "marc lefevre"])(
  "typing %s does not get a barred adult through",
  (name) => {
    expect(releaseVerdict(stay, guarded, { claimCode: "4827", adult: { name } })).toBe("barred");
  },
);

const getAllowedNames = (barredName) =>
  pickupListsOf({ pickups: [listed("1", "barred", barredName)] }, family).allowed.map(({ name }) => name);

test.each(["Marc Lefevre (dad)", "Marc Paul Lefèvre", "Lefevre, Marc", "Marc Lefèvre Jr.", "Marc"])(
  "a bar typed as %s excludes the parent of that name",
  (barredName) => {
    expect(getAllowedNames(barredName)).toEqual(["Elise Dubois"]);
  },
);

test.each(["Lefèvre", "Anne Lefèvre", "Marc Hale"])("a bar typed as %s excludes no parent", (barredName) => {
  expect(getAllowedNames(barredName)).toEqual(["Elise Dubois", "Marc Lefèvre"]);
});

test("a typed name with a different middle name still matches a barred adult", () => {
  const lists = pickupListsOf({ pickups: [listed("1", "barred", "Victor James Hale")] }, family);
  expect(releaseVerdict(stay, lists, { adult: { name: "Victor J. Hale" } })).toBe("barred");
});

test("one sibling's refusal holds them all", () => {
  expect(gravestVerdict(["released", "barred", "needs_adult"])).toBe("barred");
});
