import { expect, test, vi } from "vitest";
import { Refused } from "../core/failures";
import { loadDirectory, trackChangedFamilies } from "./directory-sync";

const emptyPage = { items: [], removedIds: [], revision: 7, epoch: "first", more: false };
const serverFamily = { id: "alvarez", address: "New address" };
const staleFamily = { id: "alvarez", address: "Old address" };

/** The cache after a replayed write has put `staleFamily` in place of `items`. */
function createStaleCopy(items) {
  const { addFamily } = trackChangedFamilies({ addFamily: (copy, family) => ({ ...copy, items: [family] }) });
  return addFamily({ items, revision: 7, epoch: "first" }, staleFamily);
}

const createLine = (handlers) => ({ call: async (route) => handlers[route]() });

test("a family that a replayed write overwrote is fetched again", async () => {
  const line = createLine({ syncDirectory: () => emptyPage, getFamily: () => serverFamily });
  expect(await loadDirectory(line, createStaleCopy([serverFamily]))).toMatchObject({
    items: [serverFamily],
    unconfirmedIds: [],
  });
});

test("a deleted family that a replayed write added is removed", async () => {
  const line = createLine({
    syncDirectory: () => emptyPage,
    getFamily: () => Promise.reject(new Refused("getFamily", { status: 404, code: "not_found" })),
  });
  expect((await loadDirectory(line, createStaleCopy([]))).items).toEqual([]);
});

test("a family in the page of changes needs no request of its own", async () => {
  const getFamily = vi.fn();
  const line = createLine({
    syncDirectory: () => ({ ...emptyPage, items: [serverFamily], revision: 8 }),
    getFamily,
  });
  expect((await loadDirectory(line, createStaleCopy([serverFamily]))).items).toEqual([serverFamily]);
  expect(getFamily).not.toHaveBeenCalled();
});
