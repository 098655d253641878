import { expect, test, vi } from "vitest";
import { kid, newEmail, newMinistry, parent } from "../../test/ministry";
import { addGradeGroup, addPortalParent, announce, joinPortal, newMessage } from "../../test/portal";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();

const titlesFor = async ({ client }) => (await client.listMyAnnouncements()).items.map(({ title }) => title);

test("a parent outside the group doesn't get it, is refused it by id, and hears nothing on the socket", async () => {
  const ministry = await newMinistry(site);
  const [rosa, ada] = [
    await addPortalParent(ministry, "Rosa", { grade: 3 }),
    await addPortalParent(ministry, "Ada"),
  ];
  const [inside, outside] = [await listenAs(site, rosa.client), await listenAs(site, ada.client)];
  const { id } = await announce(ministry, { groupId: (await addGradeGroup(ministry, 3)).id });

  expect([await titlesFor(rosa), await titlesFor(ada)]).toEqual([["Picnic on Sunday"], []]);
  expect(await rosa.client.getMyAnnouncement({ id })).not.toHaveProperty("groupName");
  await expect(ada.client.getMyAnnouncement({ id })).rejects.toMatchObject({ status: 404 });
  await expect(ada.client.markAnnouncementRead({ id })).rejects.toMatchObject({ status: 404 });

  // Changes arrive in order, so once this later one has, the announcement isn't still on its way.
  await ministry.admin.messageParent(newMessage("Hello", { parentId: ada.id }));
  await vi.waitUntil(() => outside.changes.length > 0 && inside.changes.length > 0, { timeout: 20_000 });
  expect([inside.changes, outside.changes]).toEqual([
    [{ topics: ["announcements"] }],
    [{ topics: ["threads"] }],
  ]);
});

test("recipients are fixed at sending: joining the portal later counts, and joining the group doesn't", async () => {
  const ministry = await newMinistry(site);
  const late = parent("Rosa", { email: newEmail() });
  await ministry.addFamily([late, kid("Mia", { grade: 3 })]);
  const ada = await addPortalParent(ministry, "Ada", { grade: 2 });
  await announce(ministry, { groupId: (await addGradeGroup(ministry, 3)).id });
  await ministry.admin.updatePerson({ id: ada.kid.id, grade: 3 });

  expect([await titlesFor(await joinPortal(ministry, late)), await titlesFor(ada)]).toEqual([
    ["Picnic on Sunday"],
    [],
  ]);
});

test("a parent who is barred later, and let in again, loses what came on that kid's account alone", async () => {
  const ministry = await newMinistry(site);
  const dan = await addPortalParent(ministry, "Dan", { grade: 3 });
  await ministry.admin.addPerson(kid("Eli", { familyId: dan.familyId }));
  const { id } = await announce(ministry, { title: "Trip", groupId: (await addGradeGroup(ministry, 3)).id });
  await announce(ministry);
  await ministry.add("addPickupAdult", { kidId: dan.kid.id, kind: "barred", name: "Dan", parentId: dan.id });

  const again = await joinPortal(ministry, dan);
  expect(await titlesFor(again)).toEqual(["Picnic on Sunday"]);
  await expect(again.client.getMyAnnouncement({ id })).rejects.toMatchObject({ status: 404 });
});

test("sending twice and reading twice each count once", async () => {
  const ministry = await newMinistry(site);
  const [rosa, ada] = [await addPortalParent(ministry), await addPortalParent(ministry, "Ada")];
  const { id } = await announce(ministry);
  await announce(ministry, { id });
  await Promise.all([1, 2, 3].map(() => rosa.client.markAnnouncementRead({ id })));

  expect((await ministry.admin.listAnnouncements()).items).toMatchObject([
    { recipientCount: 2, readCount: 1 },
  ]);
  expect(await ministry.admin.getAnnouncement({ id })).toMatchObject({
    readBy: [rosa.id],
    unreadBy: [ada.id],
  });
});

test("a deleted parent leaves an announcement's counts, even its only recipient", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  const { id } = await announce(ministry);
  await rosa.client.markAnnouncementRead({ id });
  await ministry.admin.deletePerson({ id: rosa.id });
  expect(await ministry.admin.getAnnouncement({ id })).toMatchObject({ recipientCount: 0, readCount: 0 });
});

test.each([
  { readerCount: 0, readCount: 0 },
  { readerCount: 1, readCount: 1 },
  { readerCount: 2, readCount: 1 },
])("two merged parents count once, where $readerCount had read it", async ({ readerCount, readCount }) => {
  const ministry = await newMinistry(site);
  const [other, kept] = [await addPortalParent(ministry), await addPortalParent(ministry)];
  const { id } = await announce(ministry);
  for (const { client } of [other, kept].slice(0, readerCount)) await client.markAnnouncementRead({ id });
  await ministry.admin.mergePeople({ id: kept.id, otherId: other.id });
  expect(await ministry.admin.getAnnouncement({ id })).toMatchObject({ recipientCount: 1, readCount });
});

test("a withdrawn announcement leaves the portal and stays in the staff's list", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  const { id } = await announce(ministry);
  await ministry.admin.withdrawAnnouncement({ id });

  expect(await titlesFor(rosa)).toEqual([]);
  await expect(rosa.client.getMyAnnouncement({ id })).rejects.toMatchObject({ status: 404 });
  expect((await ministry.admin.listAnnouncements()).items).toMatchObject([
    { id, withdrawnAt: expect.any(String) },
  ]);
});

test("one for nobody is refused, and one for a group that is gone never falls back to all parents", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  const { id: groupId } = await addGradeGroup(ministry, 5);
  await expect(announce(ministry, { groupId })).rejects.toMatchObject({
    fields: { groupId: expect.stringContaining("no parents") },
  });
  await ministry.admin.deleteGroup({ id: groupId });
  await expect(announce(ministry, { groupId })).rejects.toMatchObject({ status: 404 });
  expect(await titlesFor(rosa)).toEqual([]);
});
