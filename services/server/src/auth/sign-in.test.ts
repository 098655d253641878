import { afterEach, expect, test, vi } from "vitest";
import { clientFor } from "../../test/client";
import { newEmail, newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();
const minute = 60_000;
const skipAhead = (ms) => vi.setSystemTime(Date.now() + ms);
afterEach(() => vi.useRealTimers());

async function mailedCode(email) {
  await site.nobody.requestCode({ email });
  return site.mails.findLast((mail) => /\d{6} is/.test(mail.subject)).subject.slice(0, 6);
}

async function signIn(email) {
  const { token } = await site.nobody.verifyCode({ email, code: await mailedCode(email) });
  return clientFor(site.url, token);
}

const otherThan = (code) => (code === "000000" ? "000001" : "000000");

test("a new user creates a ministry and is its admin with the same token", async () => {
  const user = await signIn(newEmail());
  expect((await user.getAccount()).current).toBeNull();
  await user.createMinistry({ name: "Hope Kids", timezone: "Europe/London", country: "GB", adminName: "Jo" });
  expect((await user.getAccount()).current).toMatchObject({
    ministry: { name: "Hope Kids" },
    member: { role: "admin" },
  });
});

test("an invited user lands in the ministry with the invite's role, whatever the case of their email", async () => {
  const ministry = await newMinistry(site);
  const { email } = await ministry.add("addStaff", { name: "Sam", email: newEmail(), role: "staff" });
  const { current } = await (await signIn(` ${email.toUpperCase()} `)).getAccount();
  expect(current).toMatchObject({ ministry: { id: ministry.id }, grants: ["account", "staff"] });
  await vi.waitUntil(
    () => site.mails.some((mail) => mail.to === email && mail.subject === "Join Grace Kids on Lambkin"),
    10_000,
  );
});

test("someone in two ministries chooses one", async () => {
  const [first, second] = [await newMinistry(site), await newMinistry(site)];
  await second.add("addStaff", { name: "Hannah", email: first.adminEmail, role: "staff" });
  const user = await signIn(first.adminEmail);
  await expect(user.getSetup()).rejects.toMatchObject({ status: 403 });
  await user.chooseMinistry({ ministryId: second.id });
  expect((await user.getAccount()).current.member.role).toBe("staff");
});

test("a code works once, and for ten minutes", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  await site.nobody.verifyCode({ email, code });
  await expect(site.nobody.verifyCode({ email, code })).rejects.toMatchObject({ code: "code_expired" });

  const late = await mailedCode(email);
  skipAhead(10 * minute);
  await expect(site.nobody.verifyCode({ email, code: late })).rejects.toMatchObject({ code: "code_expired" });
});

test("five wrong tries spend a code, even when they come all at once", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  const guess = () => site.nobody.verifyCode({ email, code: otherThan(code) }).catch((error) => error.code);
  const answers = await Promise.all(Array.from({ length: 9 }, guess));
  expect(answers.filter((answer) => answer === "wrong_code")).toHaveLength(5);
  await expect(site.nobody.verifyCode({ email, code })).rejects.toMatchObject({ status: 429 });
});

test("an email gets five codes an hour", async () => {
  const email = newEmail();
  for (let sent = 0; sent < 5; sent++) await mailedCode(email);
  await expect(mailedCode(email)).rejects.toMatchObject({ status: 429 });
  skipAhead(61 * minute);
  expect(await mailedCode(email)).toMatch(/^\d{6}$/);
});

test("a mail failure is said, and the log leaves the address out", async () => {
  const email = newEmail();
  vi.spyOn(site.mailer, "send").mockRejectedValueOnce(new Error(`550 no such user ${email}`));
  const refusal = await site.nobody.requestCode({ email }).catch((error) => error);
  expect(refusal).toMatchObject({ status: 503, detail: expect.stringContaining("couldn't send") });
  expect(site.logLines.join()).toContain(refusal.reference);
  expect(site.logLines.join()).not.toContain(email);
});

test("an unsent code counts toward the hourly limit if it was tried", async () => {
  const email = newEmail();
  for (let attempt = 0; attempt < 5; attempt++) {
    vi.spyOn(site.mailer, "send").mockImplementationOnce(({ subject }) =>
      site.nobody.verifyCode({ email, code: otherThan(subject.slice(0, 6)) }),
    );
    await expect(site.nobody.requestCode({ email })).rejects.toMatchObject({ status: 503 });
  }
  await expect(site.nobody.requestCode({ email })).rejects.toMatchObject({ status: 429 });
});

test("concurrent requests with the right code open one session", async () => {
  const email = newEmail();
  const code = await mailedCode(email);
  await Promise.allSettled(Array.from({ length: 5 }, () => site.nobody.verifyCode({ email, code })));
  expect(await site.query("select from sessions where email = $1", [email])).toHaveLength(1);
});

test("sign-out closes a socket that was opened before its session changed ministry", async () => {
  const { admin } = await newMinistry(site);
  const socket = await listenAs(site, admin);
  await admin.createMinistry({
    name: "Hope Kids",
    timezone: "Europe/London",
    country: "GB",
    adminName: "Jo",
  });
  await admin.signOut();
  await expect.poll(() => socket.closed, { timeout: 10_000 }).toBe(true);
});

test("a session without a ministry gets no socket", async () => {
  expect((await listenAs(site, await signIn(newEmail()))).closed).toBe(true);
});

test("a session ends after 90 days unused, and use keeps it alive", async () => {
  const { admin } = await newMinistry(site);
  for (let visit = 0; visit < 2; visit++) {
    skipAhead(89 * 24 * 60 * minute);
    await admin.getAccount();
  }
  skipAhead(90 * 24 * 60 * minute);
  await expect(admin.getAccount()).rejects.toMatchObject({ status: 401 });
});

test("signing out ends the token and its socket, and the database never held the token", async () => {
  const { admin } = await newMinistry(site);
  expect(JSON.stringify(await site.query("select * from sessions"))).not.toContain(admin.token);
  const socket = await listenAs(site, admin);
  await admin.signOut();
  await expect(admin.getAccount()).rejects.toMatchObject({ status: 401 });
  await vi.waitUntil(() => socket.closed, 10_000);
});

test("one address gets 300 sign-in calls in ten minutes, and other routes still answer", async () => {
  const statuses = [];
  for (let call = 0; call < 301; call++)
    statuses.push((await site.nobody.verifyCode({}).catch((error) => error)).status);
  expect([statuses[0], statuses.at(-1)]).toEqual([422, 429]);
  expect(await site.nobody.health()).toEqual({ ok: true });
});
