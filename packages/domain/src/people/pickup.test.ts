import { expect, test } from "vitest";
import { findPickupEntry } from ".";

test("a pickup entry is found by name, without regard to case, accents or spacing", () => {
  const entry = { kind: "barred", name: "Rick Álvarez", parentId: null };
  expect(findPickupEntry({ pickups: [entry] }, "barred", { name: " rick  alvarez" })).toBe(entry);
  expect(findPickupEntry({ pickups: [entry] }, "allowed", { name: "Rick Álvarez" })).toBeUndefined();
  expect(findPickupEntry({ pickups: [entry] }, "barred", { name: "Gran", parentId: null })).toBeUndefined();
});

test("a pickup entry is found by parentId after the parent is renamed", () => {
  const entry = { kind: "barred", name: "Rick Álvarez", parentId: "rick" };
  expect(findPickupEntry({ pickups: [entry] }, "barred", { name: "Rick Ruiz", parentId: "rick" })).toBe(
    entry,
  );
});
