import { expect, test } from "vitest";
import { newEmail, newMinistry, parent } from "../../test/ministry";
import { addPortalParent, joinPortal, newMessage } from "../../test/portal";
import { useSite } from "../../test/site";

const site = useSite();

const bodiesFor = async ({ client }, input) =>
  (await client.getMyThread(input)).items.map(({ body }) => body);

async function addSpouse(ministry, { familyId }, email = newEmail()) {
  const spouse = parent("Dan", { email, familyId });
  await ministry.admin.addPerson(spouse);
  return joinPortal(ministry, spouse);
}

test("two parents of one family can't read, write in or mark each other's thread", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  const dan = await addSpouse(ministry, rosa);
  const hers = { parentId: rosa.id };
  const { id } = await ministry.add("messageParent", { body: "For Rosa", ...hers });

  await dan.client.messageStaff(newMessage("From Dan", hers));
  await dan.client.markMyThreadRead({ throughId: id, ...hers });
  await expect(dan.client.getThread(hers)).rejects.toMatchObject({ status: 403 });
  expect(await bodiesFor(dan, hers)).toEqual(["From Dan"]);
  expect((await rosa.client.getMyThread()).items).toMatchObject([{ body: "For Rosa", readAt: null }]);
});

test("a thread follows its parent to a new email, and not the old email to another parent", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  await rosa.client.messageStaff(newMessage("In confidence"));
  const email = newEmail();
  await ministry.admin.updatePerson({ id: rosa.id, email });

  expect(await bodiesFor(await addSpouse(ministry, rosa, rosa.email))).toEqual([]);
  expect(await bodiesFor(await joinPortal(ministry, { ...rosa, email }))).toEqual(["In confidence"]);
});

test("threads are listed by their last message, and reading marks only what was on screen", async () => {
  const ministry = await newMinistry(site);
  const [rosa, ada] = [await addPortalParent(ministry), await addPortalParent(ministry, "Ada")];
  const seen = newMessage("One");
  await rosa.client.messageStaff(seen);
  await ada.client.messageStaff(newMessage("Two"));
  await rosa.client.messageStaff(newMessage("Three"));
  expect(await ministry.admin.listThreads()).toMatchObject({
    items: [
      { parentId: rosa.id, unread: 2, last: { body: "Three" } },
      { parentId: ada.id, unread: 1, last: { body: "Two" } },
    ],
    more: false,
  });

  await ministry.admin.markThreadRead({ parentId: rosa.id, throughId: seen.id });
  expect(await ministry.admin.listThreads({ limit: 1 })).toMatchObject({
    items: [{ unread: 1 }],
    more: true,
    unread: 2,
  });
  expect((await rosa.client.getMyThread()).items).toMatchObject([
    { readAt: null },
    { readAt: expect.any(String) },
  ]);
});

test("staff are told when a parent isn't there to get a message", async () => {
  const ministry = await newMinistry(site);
  const [{ id: parentId }] = (await ministry.addFamily()).people;
  await expect(ministry.admin.messageParent(newMessage("Hello", { parentId }))).rejects.toMatchObject({
    detail: expect.stringContaining("isn't on the portal"),
  });
});
