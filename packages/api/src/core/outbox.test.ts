import { randomUUID as uuid } from "node:crypto";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../test/memory-storage";
import { Refused, Unreachable } from "./failures";
import { Outbox } from "./outbox";

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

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
  const storage = createMemoryStorage();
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
    const { outbox, run } = await openOutbox(createMemoryStorage(), vi.fn().mockRejectedValueOnce(failure));
    for (const it of [entry(1), entry(2)]) await outbox.put(it);
    expect(await run()).toEqual([]);
    await vi.advanceTimersByTimeAsync(1_000);
    expect(outbox.entries.getState()).toEqual([]);
  },
);

test("a refused entry stays with its reason, and holds up only those that name its record", async () => {
  const { outbox, run } = await openOutbox(
    createMemoryStorage(),
    vi.fn().mockRejectedValueOnce(refusal(422)),
  );
  for (const it of [entry(1, ["loft"]), entry(2, ["picnic"], { roomIds: ["loft"] }), entry(3, ["den"])])
    await outbox.put(it);
  expect(await run()).toEqual(["e3"]);
  expect(outbox.entries.getState()).toMatchObject([{ refusal: { detail: "No." } }, { id: "e2" }]);

  await outbox.remove("e1");
  expect(await run()).toEqual(["e3", "e2"]);
});

test("a refusal does not restore an entry that was removed while in flight", async () => {
  const { outbox, run } = await openOutbox(createMemoryStorage(), async ({ id }) => {
    await outbox.remove(id);
    throw refusal(409);
  });
  await outbox.put(entry(1));
  await run();
  expect(outbox.entries.getState()).toEqual([]);
});

const serverError = new Refused("addRoom", { status: 500, code: "server_error", detail: "Broken." });

/** An outbox whose first entry always fails with `error`. `inputs` become the entries e1, e2 and so on. */
async function openFailingOutbox(error, inputs) {
  const send = vi.fn(async ({ id }) => {
    if (id === "e1") throw error;
  });
  const { outbox, run } = await openOutbox(createMemoryStorage(), send);
  for (const [index, input] of inputs.entries()) await outbox.put(entry(index + 1, [], input));
  return { outbox, run, send };
}

test("an entry that always gets a 500 blocks only the entries that share an id with it", async () => {
  const [eventId, miaId, eliId] = [uuid(), uuid(), uuid()];
  const inputs = [miaId, miaId, eliId].map((personId) => ({ eventId, kids: [{ personId }] }));
  const { run } = await openFailingOutbox(serverError, inputs);
  expect(await run(60_000)).toEqual(["e3"]);
});

test("a deferred entry is sent once the server accepts it, before the entries that it blocked", async () => {
  const personId = uuid();
  const { run, send } = await openFailingOutbox(serverError, [{ personId }, { personId }]);
  await run(60_000);
  send.mockClear().mockResolvedValue();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(send.mock.calls.map(([{ id }]) => id)).toEqual(["e1", "e2"]);
});

test("an upload that always times out stops blocking the queue", async () => {
  const { run } = await openFailingOutbox(new Unreachable("setPhoto"), [{ bytes: new Uint8Array(1) }, {}]);
  expect(await run(60_000)).toEqual(["e2"]);
});

test.each([new Unreachable("addRoom"), refusal(503)])("%s never reorders the queue", async (error) => {
  const { run } = await openFailingOutbox(error, [{}, {}]);
  expect(await run(600_000)).toEqual([]);
});

test("an entry that does not fit in storage is rejected, and is not sent", async () => {
  const storage = createMemoryStorage();
  const { outbox, run } = await openOutbox(storage);
  vi.spyOn(storage, "set").mockRejectedValueOnce(new Error("disk full"));
  await expect(outbox.put(entry(1))).rejects.toThrow("disk full");
  expect(await run()).toEqual([]);
});

test("two tabs send a shared entry once", async () => {
  const [storage, send] = [createMemoryStorage(), vi.fn()];
  const tabs = [await openOutbox(storage, send), await openOutbox(storage, send)];
  await tabs[0].outbox.put(entry(1));
  await Promise.all(tabs.map(({ run }) => run()));
  expect(send).toHaveBeenCalledOnce();
});
