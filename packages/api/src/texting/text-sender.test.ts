import { randomUUID as newId } from "node:crypto";
import { maxRecipientsPerLogRequest, positionOf } from "@lambkin/domain";
import { expect, test, vi } from "vitest";
import { TextSender } from "./text-sender";

const stepTo = (name) => ({ to: [{ phone: `+${name}`, parentId: name, kidIds: [] }], body: `Hi ${name}` });
const never = () => new Promise(() => {});

/** A phone whose storage and log outlast each launch of the app. The log, like the server's, keeps an id once. */
async function phoneWithRun() {
  let stored = "[]";
  const logged = new Map();
  const around = {
    newId,
    texting: { compose: vi.fn(async () => "sent") },
    runs: () => JSON.parse(stored),
    store: vi.fn(async (runs) => void (stored = JSON.stringify(runs))),
    async log({ recipients, body, outcome }) {
      if (recipients.length > maxRecipientsPerLogRequest) throw new Error("recipients exceeds the limit");
      for (const { id } of recipients) if (!logged.has(id)) logged.set(id, `${body}: ${outcome}`);
    },
  };
  const sender = new TextSender(around);
  const id = await sender.begin({ label: "Choir", steps: ["Rosa", "Ada", "Linh"].map(stepTo) });
  const run = () => around.runs().find((it) => it.id === id);
  return {
    ...{ id, sender, run, store: around.store, compose: around.texting.compose },
    relaunch: () => new TextSender(around),
    log: () => [...logged.values()],
    outcomes: () => run().steps.map((step) => step.outcome),
    /** Opens a text, and gives the function by which its composer answers. */
    leaveOpen: (index) =>
      new Promise((opened) => {
        around.texting.compose.mockImplementationOnce(() => new Promise(opened));
        void sender.open(id, index);
      }),
  };
}

test("each text opens only when asked, and is logged as the phone reported it", async () => {
  const { id, sender, compose, log, run } = await phoneWithRun();
  await sender.open(id, 0);
  expect(compose.mock.calls).toEqual([[["+Rosa"], "Hi Rosa"]]);
  await sender.skip(id, 1);
  await sender.reword(id, 2, "Get well, Linh");
  compose.mockResolvedValueOnce("cancelled");
  await sender.open(id, 2);
  expect(log()).toEqual(["Hi Rosa: sent", "Get well, Linh: cancelled"]);
  expect(positionOf(run())).toBeUndefined();
});

test("no composer opens unless its place was stored", async () => {
  const { id, sender, compose, store } = await phoneWithRun();
  store.mockRejectedValueOnce(new Error("Disk full"));
  await expect(sender.open(id, 0)).rejects.toThrow("Disk full");
  expect(compose).not.toHaveBeenCalled();
});

test("a failed write leaves the step pending, so that it can be retried", async () => {
  const { id, sender, store, outcomes } = await phoneWithRun();
  const updateMemory = store.getMockImplementation();
  store.mockImplementationOnce(async (runs) => {
    await updateMemory(runs);
    throw new Error("Disk full");
  });
  await expect(sender.open(id, 0)).rejects.toThrow("Disk full");
  await sender.open(id, 0);
  expect(outcomes()[0]).toBe("sent");
});

test("a group text with more recipients than one request allows is logged in full", async () => {
  const { sender, log } = await phoneWithRun();
  const recipientCount = maxRecipientsPerLogRequest + 1;
  const to = Array.from({ length: recipientCount }, (_, index) => stepTo(index).to[0]);
  await sender.open(await sender.begin({ label: "Everyone", steps: [{ to, body: "No club" }] }), 0);
  expect(log()).toHaveLength(recipientCount);
});

test("a run with a cancelled text is kept when another run begins", async () => {
  const { id, sender, compose, outcomes } = await phoneWithRun();
  compose.mockResolvedValueOnce("cancelled");
  for (const index of [0, 1, 2]) await sender.open(id, index);
  await sender.begin({ label: "Nursery", steps: [stepTo("Erin")] });
  expect(outcomes()).toEqual(["cancelled", "sent", "sent"]);
});

test("a double tap opens one composer", async () => {
  const { id, sender, compose } = await phoneWithRun();
  await Promise.all([sender.open(id, 0), sender.open(id, 0)]);
  expect(compose).toHaveBeenCalledOnce();
});

test.each([
  [true, 2, ["Hi Rosa: sent", "Hi Ada: opened"]],
  [false, 1, ["Hi Rosa: sent"]],
])(
  "after a kill the open text is in doubt; if it went (%s) the run goes on at %i",
  async (went, position, entries) => {
    const { id, sender, leaveOpen, relaunch, run, log } = await phoneWithRun();
    await sender.open(id, 0);
    await leaveOpen(1);

    const again = relaunch();
    expect([run().opening.index, again.composers.getState()[id]]).toEqual([1, undefined]);
    await again.resolveDoubt(id, went);
    expect([positionOf(run()), run().opening, log()]).toEqual([position, undefined, entries]);
  },
);

test("a kill between the log and the stored place logs the text once", async () => {
  const { id, leaveOpen, store, relaunch, log } = await phoneWithRun();
  const answer = await leaveOpen(0);
  store.mockImplementationOnce(never);
  answer("sent");
  await vi.waitFor(() => expect(store).toHaveBeenCalledTimes(3));
  await relaunch().resolveDoubt(id, true);
  expect(log()).toEqual(["Hi Rosa: sent"]);
});

test("Stop works while a composer is open, and its answer still counts", async () => {
  const { id, sender, leaveOpen, run, outcomes } = await phoneWithRun();
  const answer = await leaveOpen(0);
  await sender.stop(id);
  answer("sent");
  await vi.waitFor(() => expect(outcomes()).toEqual(["sent", undefined, undefined]));
  expect(run().stopped).toBe(true);
});

test("a late answer leaves the next composer's place alone", async () => {
  const { id, sender, leaveOpen, run, outcomes, log } = await phoneWithRun();
  const late = await leaveOpen(0);
  await sender.resolveDoubt(id, true);
  await leaveOpen(1);
  late("sent");
  await vi.waitFor(() => expect(outcomes()[0]).toBe("sent"));
  expect([run().opening.index, sender.composers.getState()[id], log()]).toEqual([
    1,
    "open",
    ["Hi Rosa: opened"],
  ]);
});

test("a text that failed stays next, and is not logged", async () => {
  const { id, sender, compose, run, log } = await phoneWithRun();
  compose.mockResolvedValueOnce("failed");
  await sender.open(id, 0);
  expect([positionOf(run()), sender.composers.getState()[id], log()]).toEqual([0, "failed", []]);
});

test("a second turn goes to the skipped and cancelled, never to someone already texted", async () => {
  const { id, sender, compose, outcomes } = await phoneWithRun();
  await sender.open(id, 0);
  compose.mockResolvedValue("cancelled");
  await sender.open(id, 0);
  await sender.open(id, 1);
  await sender.skip(id, 2);
  expect(outcomes()).toEqual(["sent", "cancelled", "skipped"]);
  await sender.resume(id);
  expect(outcomes()).toEqual(["sent", undefined, undefined]);
});

test("an urgent text in the middle of a run leaves that run where it was", async () => {
  const { id, sender, run, log } = await phoneWithRun();
  await sender.open(id, 0);
  const urgent = await sender.begin({ label: "Nursery", steps: [stepTo("Erin")] });
  await sender.open(urgent, 0);
  await sender.deleteRun(urgent);
  expect([positionOf(run()), log()]).toEqual([1, ["Hi Rosa: sent", "Hi Erin: sent"]]);
});
