import { randomUUID as uuid } from "node:crypto";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { newEmail, newMinistry, parent as newParent } from "../../test/ministry";
import { addPortalParent, announce } from "../../test/portal";
import { useRelay } from "../../test/relay";
import { useSite } from "../../test/site";
import { createServer } from "../create-server";
import { GorushRelay } from "../push/gorush-relay";

const relay = await useRelay();
const pushRelay = new GorushRelay(relay.url);
const site = useSite({ pushRelay });

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const noJobs = (where) =>
  vi.waitUntil(
    async () => (await site.query(`select from graphile_worker.jobs where ${where}`)).length === 0,
    {
      timeout: 40_000,
    },
  );
const allDone = () => noJobs("true");
const allTried = () => noJobs("last_error is null or locked_at is not null");

const mailsTo = ({ email }) =>
  site.mails.filter((mail) => mail.to === email && mail.subject.startsWith("New "));
const noticesTo = (parent) => ({ pushes: relay.sentTo(parent.token).length, mails: mailsTo(parent).length });
const [onePush, oneMail, nothing] = [
  { pushes: 1, mails: 0 },
  { pushes: 0, mails: 1 },
  { pushes: 0, mails: 0 },
];

async function addParentWithPhone(ministry, address = { platform: "android" }) {
  const [parent, token] = [await addPortalParent(ministry), uuid()];
  await parent.client.setPushAddress({ address: { token, ...address } });
  return { ...parent, token };
}

test("a phone gets a push, anyone else a mail unless they turned it off, and neither tells of a child", async () => {
  const ministry = await newMinistry(site);
  const iphone = await addParentWithPhone(ministry, { platform: "ios", bundleId: "org.example.lambkin" });
  const android = await addParentWithPhone(ministry);
  const [byMail, quiet] = [await addPortalParent(ministry), await addPortalParent(ministry)];
  await quiet.client.setNoticeMails({ audience: "parent", on: false });
  const { id } = await announce(ministry, { title: "Mia's baptism", body: "Mia is ready." });
  await allDone();

  expect([iphone, android, byMail, quiet].map(noticesTo)).toEqual([onePush, onePush, oneMail, nothing]);
  const path = `/announcements/${id}`;
  const words = { title: "Grace Kids", message: "You have a new announcement." };
  expect(relay.sentTo(iphone.token)).toMatchObject([
    { ...words, platform: 1, topic: "org.example.lambkin", data: { body: { path } } },
  ]);
  expect(relay.sentTo(android.token)).toMatchObject([
    { ...words, platform: 2, data: { body: `{"path":"${path}"}` } },
  ]);
  // To Google a topic means "send this to everyone who subscribes to it".
  expect(relay.sentTo(android.token)[0]).not.toHaveProperty("topic");
  expect(mailsTo(byMail)[0].text).toContain(`https://kids.example.org${path}`);
  expect(JSON.stringify([relay.notifications, mailsTo(byMail)])).not.toContain("Mia");
});

test("a failed push turns into a mail, and only a dead token is forgotten", async () => {
  const ministry = await newMinistry(site);
  const [dead, unlucky, fine] = await Promise.all([1, 2, 3].map(() => addParentWithPhone(ministry)));
  relay.errors = { [dead.token]: "Requested entity was not found.", [unlucky.token]: "InternalServerError" };
  await announce(ministry);
  await allDone();

  expect([dead, unlucky, fine].map((parent) => mailsTo(parent).length)).toEqual([1, 1, 0]);
  const settings = await Promise.all([dead, unlucky].map(({ client }) => client.getNoticeSettings()));
  expect(settings.map(({ push }) => push)).toEqual(["off", "on"]);
});

test("where a relay masks tokens, every phone that might have been missed counts as missed", async () => {
  Object.assign(relay, { hidesTokens: true, errors: { a: "Unregistered" } });
  const phones = Object.entries({ a: "ios", b: "ios", c: "android" }).map(([token, platform]) => ({
    token,
    platform,
  }));
  const failures = await pushRelay.send({ title: "Grace Kids", message: "Hello", path: "/" }, phones);
  relay.hidesTokens = false;
  expect(failures).toEqual([
    { token: "a", dead: false },
    { token: "b", dead: false },
  ]);
});

test("pushes end with the session: at sign-out, at expiry, or when another parent takes the phone", async () => {
  const ministry = await newMinistry(site);
  const [signedOut, idle, lent] = await Promise.all([1, 2, 3].map(() => addParentWithPhone(ministry)));
  await signedOut.client.signOut();
  await site.query("update sessions set last_used_at = now() - interval '91 days' where email = $1", [
    idle.email,
  ]);
  await addParentWithPhone(await newMinistry(site), { platform: "android", token: lent.token });
  await announce(ministry);
  await allDone();
  expect([signedOut, idle, lent].map(noticesTo)).toEqual([oneMail, oneMail, oneMail]);
});

test("each message is pushed, but a run of unread ones is mailed once", async () => {
  const ministry = await newMinistry(site);
  const parents = [await addParentWithPhone(ministry), await addPortalParent(ministry)];
  for (const { id } of [...parents, ...parents])
    await ministry.add("messageParent", { parentId: id, body: "Hello" });
  await allDone();
  expect(parents.map(noticesTo)).toEqual([{ pushes: 2, mails: 0 }, oneMail]);
});

test("a stopped relay holds up no mail, and its pushes arrive afterwards unless they were withdrawn", async () => {
  const ministry = await newMinistry(site);
  const parents = [await addParentWithPhone(ministry), await addPortalParent(ministry)];
  await relay.stop();
  const [kept, mistake] = [await announce(ministry), await announce(ministry)];
  await allTried();
  expect(parents.map(noticesTo)).toEqual([nothing, { pushes: 0, mails: 2 }]);

  await ministry.admin.withdrawAnnouncement({ id: mistake.id });
  await relay.start();
  await allDone();
  expect(parents.map(noticesTo)).toEqual([onePush, { pushes: 0, mails: 2 }]);
  expect(relay.sentTo(parents[0].token)[0].data.body).toContain(kept.id);
});

test("a relay that stays down for half an hour gives way to mail", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addParentWithPhone(ministry);
  await relay.stop();
  vi.setSystemTime(Date.now() - 31 * 60_000);
  await announce(ministry);
  vi.useRealTimers();
  await allDone();
  await relay.start();
  expect(noticesTo(rosa)).toEqual(oneMail);
});

test("a push is sent ahead of a backlog of bulk invitations", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addParentWithPhone(ministry);
  const invitees = Array.from({ length: 20 }, () => newParent("Ada", { email: newEmail() }));
  await ministry.addFamily(invitees);
  await allDone();

  const pendingSends = [];
  const blockedMailer = vi
    .spyOn(site.mailer, "send")
    .mockImplementation(() => new Promise((resolve) => pendingSends.push(resolve)));
  onTestFinished(() => {
    blockedMailer.mockRestore();
    for (const completeSend of pendingSends) completeSend();
  });
  await ministry.admin.inviteToPortal({ parentIds: invitees.map(({ id }) => id) });
  await ministry.add("messageParent", { parentId: rosa.id, body: "Hello" });

  // Frees one worker. If it took another invitation, it would block again and never push.
  const completeFirstSend = await vi.waitUntil(() => pendingSends[0], 20_000);
  completeFirstSend();
  await expect.poll(() => noticesTo(rosa), { timeout: 20_000 }).toEqual(onePush);
});

const stopMail = () => vi.spyOn(site.mailer, "send").mockRejectedValue(new Error("connect ECONNREFUSED"));

test("a stopped mail server holds up no push, and its mails arrive afterwards", async () => {
  const ministry = await newMinistry(site);
  const parents = [await addParentWithPhone(ministry), await addPortalParent(ministry)];
  const stopped = stopMail();
  await announce(ministry);
  await allTried();
  expect(parents.map(noticesTo)).toEqual([onePush, nothing]);

  stopped.mockRestore();
  await allDone();
  expect(parents.map(noticesTo)).toEqual([onePush, oneMail]);
});

test("notices that are waiting when the server stops are sent by the next one", async () => {
  const ministry = await newMinistry(site);
  const parents = [await addParentWithPhone(ministry), await addPortalParent(ministry)];
  const stopped = stopMail();
  await relay.stop();
  await announce(ministry);
  await site.server.close();
  expect(parents.map(noticesTo)).toEqual([nothing, nothing]);

  stopped.mockRestore();
  await relay.start();
  const { databaseUrl, mailer, url: publicUrl } = site;
  site.server = await createServer({ databaseUrl, mailer, publicUrl, pushRelay, log: { level: "silent" } });
  await site.server.init();
  await allDone();
  expect(parents.map(noticesTo)).toEqual([onePush, oneMail]);
});
