import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { createMemoryStorage } from "../../test/memory-storage";
import { Client } from "./client";
import { Unreachable } from "./failures";
import { defineRead } from "./read-definitions";

vi.mock("expo-crypto", () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));
beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

defineRead("getSetup", {
  pending: {
    addTag() {
      throw new Error("pending rule failed");
    },
  },
});

const ministry = { id: "grace", timezone: "America/Chicago", country: "US" };
const session = {
  kind: "account",
  token: "token",
  account: { current: { ministry, member: { id: "hannah" } } },
};

function createServices() {
  return {
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    crashes: { record: vi.fn() },
    network: { onChange: () => () => {} },
    transport: { send: vi.fn(), listen: () => () => {} },
  };
}

async function startClient(services) {
  const client = new Client(services, () => {});
  await client.start();
  onTestFinished(() => client.stop());
  return client;
}

async function signIn(services) {
  const client = await startClient(services);
  await client.enter(session);
  return client.standing.getState().workspace;
}

/** Signs out offline in one tab, and returns the client of a second tab that was open at the time. */
async function signOutInOtherTab(services) {
  await signIn(services);
  const [firstTab, secondTab] = [await startClient(services), await startClient(services)];
  services.transport.send.mockRejectedValue(new Unreachable("signOut"));
  secondTab.standing.getState().workspace.line.note({ online: false });
  await vi.advanceTimersByTimeAsync(0);
  await firstTab.signOut();
  return secondTab;
}

test("a tab follows another tab's offline sign-out when it returns to the foreground", async () => {
  const tab = await signOutInOtherTab(createServices());
  tab.standing.getState().workspace.catchUp();
  await vi.advanceTimersByTimeAsync(0);
  expect(tab.standing.getState().session).toBeNull();
});

test("a tab follows another tab's offline sign-out when it reconnects", async () => {
  const services = createServices();
  const tab = await signOutInOtherTab(services);
  services.transport.send.mockResolvedValue();
  await vi.advanceTimersByTimeAsync(3_000);
  expect(tab.standing.getState().session).toBeNull();
});

test("the next start wipes the cache of an interrupted sign-out, and keeps its outbox", async () => {
  const services = createServices();
  for (const key of ["hannah/reads/1/families", "hannah/remembered/draft", "hannah/outbox/e1", "last-kiosk"])
    await services.storage.set(key, "{}");
  await startClient(services);
  expect(await services.storage.keys()).toEqual(["hannah/outbox/e1", "last-kiosk"]);
});

test("a read saved while the clock was a year ahead evicts no other read", async () => {
  const services = createServices();
  const { queries } = (await signIn(services)).reads;
  queries.setQueryData(["getSetup", {}], { rooms: [] });
  queries.setQueryData(["getSetup", { other: true }], {}, { updatedAt: Date.now() + 365 * 86_400_000 });
  await vi.advanceTimersByTimeAsync(0);

  const { workspace } = (await startClient(services)).standing.getState();
  expect(workspace.reads.queries.getQueryData(["getSetup", {}])).toEqual({ rooms: [] });
});

test("a sent entry leaves the outbox even if its pending rule throws", async () => {
  const workspace = await signIn(createServices());
  workspace.reads.queries.setQueryData(["getSetup", {}], { tags: [] });
  const tag = { id: crypto.randomUUID(), name: "Choir" };
  await workspace.queue(workspace.entryFor("addTag", tag, () => ({ label: "Add a tag", records: [] })));
  expect(workspace.outbox.entries.getState()).toEqual([]);
});
