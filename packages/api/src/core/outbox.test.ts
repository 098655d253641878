import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Refused, Unreachable } from "./failures";
import { Outbox } from "./outbox";
import { Shelf } from "./shelf";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Like a phone's, it passes text through UTF-8. */
function newStorage(values = new Map()) {
  return {
    values,
    get: async (key) => values.get(key)?.toString() ?? null,
    set: async (key, value) => void values.set(key, Buffer.from(value)),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
    exclusively: (_name, work) => work(),
  };
}

const entry = (order, records = [], input = {}) => ({
  format: 1,
  id: `e${order}`,
  order,
  route: "addRoom",
  input,
  records,
});
const refusal = (status) => new Refused("addRoom", { status, code: "any", detail: "No." });

async function openOutbox(storage, answer = async () => {}) {
  const sent = [];
  const outbox = new Outbox(storage, "me/outbox/", {
    send: answer,
    onSent: async (it) => void sent.push(it),
    onRefused: () => {},
  });
  await outbox.load();
  const run = async (ms = 0) => {
    outbox.drain();
    await vi.advanceTimersByTimeAsync(ms);
    return sent.map((it) => it.id);
  };
  return { outbox, sent, run };
}

test("entries outlast a restart, an upload's bytes included, and go in order", async () => {
  const storage = newStorage();
  const bytes = Uint8Array.from({ length: 400_000 }, (_, at) => at % 251);
  const { outbox } = await openOutbox(storage);
  for (const it of [entry(10), entry(9, [], { bytes })]) await outbox.put(it);

  const { sent, run } = await openOutbox(storage);
  expect(await run()).toEqual(["e9", "e10"]);
  expect(Buffer.compare(sent[0].input.bytes, bytes)).toBe(0);
  expect(storage.values.size).toBe(0);
});

test.each([new Unreachable("addRoom"), ...[401, 429, 503].map(refusal)])(
  "%s keeps the entry, and it is tried again",
  async (failure) => {
    const { outbox, run } = await openOutbox(newStorage(), vi.fn().mockRejectedValueOnce(failure));
    for (const it of [entry(1), entry(2)]) await outbox.put(it);
    expect(await run()).toEqual([]);
    await vi.advanceTimersByTimeAsync(1_000);
    expect(outbox.entries.getState()).toEqual([]);
  },
);

test("a refused entry stays with its reason, and holds up only those that name its record", async () => {
  const { outbox, run } = await openOutbox(newStorage(), vi.fn().mockRejectedValueOnce(refusal(422)));
  for (const it of [entry(1, ["loft"]), entry(2, ["picnic"], { roomIds: ["loft"] }), entry(3, ["den"])])
    await outbox.put(it);
  expect(await run()).toEqual(["e3"]);
  expect(outbox.entries.getState()).toMatchObject([{ refusal: { detail: "No." } }, { id: "e2" }]);

  await outbox.remove("e1");
  expect(await run()).toEqual(["e3", "e2"]);
});

test("a large value is stored in pieces under 500 KB, and a write cut short leaves the old one whole", async () => {
  const storage = newStorage();
  const [shelf, text] = [new Shelf(storage, "me/"), "ë😀".repeat(400_000)];
  await shelf.write("families", text);
  expect(Math.max(...[...storage.values.values()].map((piece) => piece.length))).toBeLessThan(500_000);

  vi.spyOn(storage, "set").mockResolvedValueOnce().mockRejectedValueOnce(new Error("disk full"));
  await expect(shelf.write("families", `${text}!`)).rejects.toThrow("disk full");
  expect((await shelf.readAll()).families === text).toBe(true);
});

test("a refusal does not restore an entry that was removed while in flight", async () => {
  const { outbox, run } = await openOutbox(newStorage(), async ({ id }) => {
    await outbox.remove(id);
    throw refusal(409);
  });
  await outbox.put(entry(1));
  await run();
  expect(outbox.entries.getState()).toEqual([]);
});
