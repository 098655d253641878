import { expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../test/memory-storage";
import { Shelf } from "./shelf";

const twoPieceText = "x".repeat(200_000);

test("a large value is stored in pieces under 500 KB, and a write cut short leaves the old one whole", async () => {
  const storage = createMemoryStorage();
  const [shelf, text] = [new Shelf(storage, "me/"), "ë😀".repeat(400_000)];
  await shelf.write("families", text);
  expect(Math.max(...[...storage.values.values()].map((piece) => piece.length))).toBeLessThan(500_000);

  vi.spyOn(storage, "set").mockResolvedValueOnce().mockRejectedValueOnce(new Error("disk full"));
  await expect(shelf.write("families", `${text}!`)).rejects.toThrow("disk full");
  expect((await shelf.readAll()).families === text).toBe(true);
});

test("a write that runs out of storage leaves no pieces", async () => {
  const storage = createMemoryStorage();
  const { set } = storage;
  vi.spyOn(storage, "set").mockImplementationOnce(set).mockRejectedValueOnce(new Error("disk full"));
  await expect(new Shelf(storage, "me/").write("families", twoPieceText)).rejects.toThrow("disk full");
  expect(storage.values.size).toBe(0);
});

test("two tabs that write one value together leave one head and its two pieces", async () => {
  const storage = createMemoryStorage();
  const shelves = [new Shelf(storage, "me/"), new Shelf(storage, "me/")];
  await Promise.all(shelves.map((shelf) => shelf.write("families", twoPieceText)));
  expect(storage.values.size).toBe(3);
});
