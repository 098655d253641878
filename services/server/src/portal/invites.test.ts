import { expect, test, vi } from "vitest";
import { kid, newEmail, newMinistry, parent } from "../../test/ministry";
import { addPortalParent, joinPortal } from "../../test/portal";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();

const mailTo = (email) =>
  vi.waitUntil(() => site.mails.find((mail) => mail.to === email), { timeout: 20_000 });
const standings = async ({ admin }, { id }) =>
  (await admin.getFamily({ id })).people.map((person) => person.portal);

test("an invitation is mailed with typed text kept as text, and the record shows invited, then joined", async () => {
  const ministry = await newMinistry(site, { name: "<b>Kids</b> & Co\r\nBcc: x@example.org" });
  const rosa = parent("Rosa", { email: newEmail("rosa") });
  const family = await ministry.addFamily([rosa]);
  await ministry.admin.setPortalAccess({ id: rosa.id, on: true });

  const { subject, html, text } = await mailTo(rosa.email);
  expect(subject).toBe("<b>Kids</b> & Co Bcc: x@example.org invites you to its parent portal");
  expect(html).toContain("&lt;b&gt;Kids&lt;/b&gt; &amp; Co");
  expect(html).not.toContain("<b>");
  expect(text).toContain("https://kids.example.org");

  expect(await standings(ministry, family)).toEqual(["invited"]);
  await ministry.signIn(rosa.email);
  expect(await standings(ministry, family)).toEqual(["joined"]);
});

test("the portal needs a parent with an email that no other parent signs in with", async () => {
  const ministry = await newMinistry(site);
  const { email } = await addPortalParent(ministry);
  const others = [parent("Dan", { email }), parent("Marc"), kid("Eli", { email: newEmail() })];
  await ministry.addFamily(others);
  for (const { id } of others) {
    await expect(ministry.admin.setPortalAccess({ id, on: true })).rejects.toMatchObject({
      fields: { email: expect.stringMatching(/already on the portal|who have an email/) },
    });
  }
});

test("inviting many passes over the barred, the emailless, a shared email and those already in", async () => {
  const ministry = await newMinistry(site);
  const email = newEmail();
  const people = [
    parent("Ada", { email }),
    parent("Sam", { email }),
    parent("Marc"),
    parent("Rick", { email: newEmail() }),
    kid(),
  ];
  const family = await ministry.addFamily(people);
  await ministry.add("addPickupAdult", {
    kidId: people[4].id,
    kind: "barred",
    name: "Rick",
    parentId: people[3].id,
  });

  const parentIds = [...people, await addPortalParent(ministry)].map(({ id }) => id);
  expect(await ministry.admin.inviteToPortal({ parentIds })).toEqual({ invited: 1 });
  expect(await ministry.admin.inviteToPortal({ parentIds })).toEqual({ invited: 0 });
  expect(await standings(ministry, family)).toEqual(["invited", "off", "off", "off", "off"]);
});

const endings = {
  "turning it off": ({ admin }, { id }) => admin.setPortalAccess({ id, on: false }),
  "a new email": ({ admin }, { id }) => admin.updatePerson({ id, email: newEmail() }),
  "archiving the parent": ({ admin }, { id }) => admin.archivePerson({ id, archived: true }),
  "archiving the family": ({ admin }, { familyId }) => admin.archiveFamily({ id: familyId, archived: true }),
  "deleting the parent": ({ admin }, { id }) => admin.deletePerson({ id }),
  "deleting the family": ({ admin }, { familyId }) => admin.deleteFamily({ id: familyId }),
  "a bar": ({ add }, { id, kid }) =>
    add("addPickupAdult", { kidId: kid.id, kind: "barred", name: "Rosa", parentId: id }),
};

test.each(Object.keys(endings))("%s ends access at once, on an open socket too", async (ending) => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  const heard = await listenAs(site, rosa.client);
  await endings[ending](ministry, rosa);
  await expect(rosa.client.listMyAnnouncements()).rejects.toMatchObject({ status: 401 });
  await vi.waitUntil(() => heard.closed, { timeout: 20_000 });
});

test("a volunteer who is a parent gains and loses the portal, and their role stays as it was", async () => {
  const ministry = await newMinistry(site);
  const { client, email } = await ministry.addStaff();
  const [sam] = (await ministry.addFamily([parent("Samuel", { email })])).people;
  const current = async () => (await client.getAccount()).current;

  await joinPortal(ministry, sam);
  expect(await current()).toMatchObject({
    member: { name: "Sam Lee", role: "staff" },
    grants: ["account", "parent", "staff"],
  });
  await ministry.admin.setPortalAccess({ id: sam.id, on: false });
  expect((await current()).grants).toEqual(["account", "staff"]);
});
