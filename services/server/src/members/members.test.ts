import { expect, test, vi } from "vitest";
import { newEmail, newMinistry } from "../../test/ministry";
import { callerAs } from "../../test/roles";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();
const idOf = async (client) => (await client.getAccount()).current.member.id;

test("a disabled member's next request and open socket are cut off, and enabling them doesn't revive the token", async () => {
  const ministry = await newMinistry(site);
  const sam = await ministry.addStaff();
  const socket = await listenAs(site, sam.client);
  await ministry.admin.updateStaff({ id: sam.id, disabled: true });
  await ministry.addFamily();
  await vi.waitUntil(() => socket.closed, 10_000);
  expect(socket.changes).toEqual([]);

  await ministry.admin.updateStaff({ id: sam.id, disabled: false });
  await expect(sam.client.getSetup()).rejects.toMatchObject({ status: 401 });
});

test("the last admin can't be demoted, disabled or deleted, and an invited one doesn't count", async () => {
  const { admin, add } = await newMinistry(site);
  await add("addStaff", { name: "Not yet", email: newEmail(), role: "admin" });
  const id = await idOf(admin);
  for (const leave of [
    () => admin.updateStaff({ id, role: "staff" }),
    () => admin.updateStaff({ id, disabled: true }),
    admin.deleteAccount,
  ]) {
    await expect(leave()).rejects.toMatchObject({ code: "last_admin" });
  }
  expect((await admin.getAccount()).current.grants).toContain("admin");
});

test("of two admins who demote each other at once, one remains", async () => {
  const ministry = await newMinistry(site);
  const [other, id] = [await ministry.addStaff({ role: "admin" }), await idOf(ministry.admin)];
  await Promise.allSettled([
    ministry.admin.updateStaff({ id: other.id, role: "staff" }),
    other.client.updateStaff({ id, role: "staff" }),
  ]);
  expect((await ministry.admin.getSetup()).staff.map((it) => it.role).sort()).toEqual(["admin", "staff"]);
});

test("a portal parent who serves has both kinds of access, and keeps the portal when their role is disabled", async () => {
  const ministry = await newMinistry(site);
  const rosa = await callerAs.parent(site, ministry);
  await ministry.addStaff({ email: (await rosa.getAccount()).email });
  expect((await rosa.getAccount()).current.grants).toEqual(["account", "parent", "staff"]);
  await ministry.admin.updateStaff({ id: await idOf(rosa), disabled: true });
  expect((await rosa.getAccount()).current.grants).toEqual(["account", "parent"]);
});

test("a cancelled invitation lets nobody in, leaves the list, and can be sent afresh", async () => {
  const ministry = await newMinistry(site);
  const { id, email } = await ministry.add("addStaff", { name: "Ann", email: newEmail(), role: "admin" });
  await ministry.admin.resendInvitation({ id });
  await vi.waitUntil(() => site.mails.filter((mail) => mail.to === email).length === 2, 10_000);

  await ministry.admin.updateStaff({ id, disabled: true });
  expect((await (await ministry.signIn(email)).getAccount()).memberships).toEqual([]);
  expect((await ministry.admin.listStaff()).items).toMatchObject([{ name: "Hannah Reed" }]);

  const again = await ministry.addStaff({ email });
  expect((await again.client.getAccount()).current.grants).toEqual(["account", "staff"]);
  await expect(ministry.addStaff({ email })).rejects.toMatchObject({ fields: { email: expect.any(String) } });
});

test("deleting an account removes its name and email from every ministry", async () => {
  const [first, second] = [await newMinistry(site), await newMinistry(site)];
  const { client, email } = await first.addStaff({ name: "Wilhelmina Quill" });
  await second.addStaff({ name: "Wilhelmina Quill", email });
  await client.deleteAccount();
  const kept = JSON.stringify([
    await site.query("select * from members"),
    await site.query("select * from sessions"),
  ]);
  expect(kept).not.toMatch(new RegExp(`Wilhelmina|${email}`));
  await expect(client.getAccount()).rejects.toMatchObject({ status: 401 });
});

test("signing out everywhere ends every session of the account", async () => {
  const { admin, adminEmail, signIn } = await newMinistry(site);
  const tablet = await signIn(adminEmail);
  await admin.signOutEverywhere();
  await expect(tablet.getAccount()).rejects.toMatchObject({ status: 401 });
});

test("a deleted account can't be re-enabled by a stale request", async () => {
  const ministry = await newMinistry(site);
  const { id, client } = await ministry.addStaff();
  await client.deleteAccount();
  await expect(ministry.admin.updateStaff({ id, disabled: false })).rejects.toMatchObject({ status: 404 });
});
