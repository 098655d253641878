import { expect, test } from "vitest";
import { newMinistry } from "../../test/ministry";
import { addPortalParent, newMessage } from "../../test/portal";
import { useSite } from "../../test/site";

const site = useSite();

async function createThread() {
  const ministry = await newMinistry(site);
  return { ministry, admin: ministry.admin, rosa: await addPortalParent(ministry) };
}

/** Makes the delayed jobs due, and waits until every job has run. */
async function runDelayedJobs() {
  await site.query(`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where task_identifier = 'staff-notice'), run_at => now())`);
  await expect.poll(() => site.query("select from graphile_worker.jobs"), { timeout: 40_000 }).toEqual([]);
}

const listNotices = (email) =>
  site.mails.filter(({ to, subject }) => to === email && subject.startsWith("Unread message"));

test("an unread message brings admins a mail with its link, and with no name or text from it", async () => {
  const { ministry, rosa } = await createThread();
  await rosa.client.messageStaff(newMessage("Mia has a fever"));
  await runDelayedJobs();

  const notices = listNotices(ministry.adminEmail);
  expect(notices).toMatchObject([{ text: expect.stringContaining(`/messages/conversations/${rosa.id}`) }]);
  expect(JSON.stringify(notices)).not.toMatch(/Rosa|Mia|fever/);
});

test("the mail is delayed by 10 minutes", async () => {
  const { rosa } = await createThread();
  await rosa.client.messageStaff(newMessage());
  const jobs = await site.query(`select round(extract(epoch from run_at - created_at) / 60)::int as minutes
    from graphile_worker.jobs where task_identifier = 'staff-notice'`);
  expect(jobs).toEqual([{ minutes: 10 }]);
});

test("a message that is read in time brings no mail", async () => {
  const { ministry, admin, rosa } = await createThread();
  const message = newMessage();
  await rosa.client.messageStaff(message);
  await admin.markThreadRead({ parentId: rosa.id, throughId: message.id });
  await runDelayedJobs();
  expect(listNotices(ministry.adminEmail)).toEqual([]);
});

test("several messages in a row bring one mail", async () => {
  const { ministry, rosa } = await createThread();
  for (const body of ["One", "Two", "Three"]) await rosa.client.messageStaff(newMessage(body));
  await runDelayedJobs();
  expect(listNotices(ministry.adminEmail)).toHaveLength(1);
});

test("a message that follows one that was read in time brings one mail", async () => {
  const { ministry, admin, rosa } = await createThread();
  const message = newMessage();
  await rosa.client.messageStaff(message);
  await admin.markThreadRead({ parentId: rosa.id, throughId: message.id });
  await rosa.client.messageStaff(newMessage());
  await runDelayedJobs();
  expect(listNotices(ministry.adminEmail)).toHaveLength(1);
});

test("a volunteer is mailed only if they wrote in the thread and may still text", async () => {
  const { ministry, admin, rosa } = await createThread();
  const addTexter = () => ministry.addStaff({ canText: true });
  const [writer, formerTexter, other] = [await addTexter(), await addTexter(), await addTexter()];
  for (const { client } of [writer, formerTexter])
    await client.messageParent(newMessage("Hello", { parentId: rosa.id }));
  await admin.updateStaff({ id: formerTexter.id, canText: false });
  await rosa.client.messageStaff(newMessage());
  await runDelayedJobs();
  expect([writer, formerTexter, other].map(({ email }) => listNotices(email).length)).toEqual([1, 0, 0]);
});

test("an admin who turned the mail off gets none", async () => {
  const { ministry, admin, rosa } = await createThread();
  await admin.setNoticeMails({ audience: "staff", on: false });
  await rosa.client.messageStaff(newMessage());
  await runDelayedJobs();
  expect(listNotices(ministry.adminEmail)).toEqual([]);
});

test("turning off staff mail leaves the same member's parent mail on", async () => {
  const { admin } = await createThread();
  await admin.setNoticeMails({ audience: "staff", on: false });
  expect((await admin.getNoticeSettings()).mail).toEqual({ staff: false, parent: true });
});
