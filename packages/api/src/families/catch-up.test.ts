import { expect, test } from "vitest";
import { catchUp } from "./catch-up";

const cachedCopy = { epoch: "first", revision: 7, items: [{ id: "alvarez" }, { id: "brown" }] };
const createPage = (fields) => ({
  epoch: "first",
  revision: 7,
  items: [],
  removedIds: [],
  more: false,
  ...fields,
});

test("returns the same object when nothing changed", async () => {
  expect(await catchUp(async () => createPage(), cachedCopy)).toBe(cachedCopy);
});

test("applies updates and removals across pages", async () => {
  const pagesBySince = {
    7: createPage({ revision: 8, removedIds: ["brown"], more: true }),
    8: createPage({ revision: 9, items: [{ id: "alvarez", address: "12 Elm St" }] }),
  };
  expect(await catchUp(async (since) => pagesBySince[since], cachedCopy)).toEqual({
    epoch: "first",
    revision: 9,
    items: [{ id: "alvarez", address: "12 Elm St" }],
  });
});

test("discards the cached copy when the server's epoch changes", async () => {
  const pagesBySince = {
    7: createPage({ epoch: "restored" }),
    0: createPage({ epoch: "restored", revision: 3, items: [{ id: "alvarez" }] }),
  };
  expect(await catchUp(async (since) => pagesBySince[since], cachedCopy)).toEqual({
    epoch: "restored",
    revision: 3,
    items: [{ id: "alvarez" }],
  });
});
