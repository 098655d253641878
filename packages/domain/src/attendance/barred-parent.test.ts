import { expect, test } from "vitest";
import { findBarredParent } from "./barred-parent";

const family = [
  { id: "kid", kind: "kid", first: "Marc", last: "Dubois" },
  { id: "elise", kind: "parent", first: "Elise", last: "Dubois" },
  { id: "marc", kind: "parent", first: "Marc", last: "Dubois" },
];

test.each([
  ["marc  dubois", "marc"],
  ["Marc", "marc"],
  ["Marc Paul Dubois", "marc"],
  ["Marc Dubois (dad)", "marc"],
  ["Marc Dawson", undefined],
  ["Henri Dubois", undefined],
  ["", undefined],
])("a bar on %j applies to the parent %j", (barredName, expectedId) => {
  expect(findBarredParent(barredName, family)?.id).toBe(expectedId);
});
