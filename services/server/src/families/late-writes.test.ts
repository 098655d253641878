import { randomUUID as uuid } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { kid, newMinistry } from "../../test/ministry";
import { useSite } from "../../test/site";

// Each write here was queued offline, and arrives after another admin has changed what it names.

const site = useSite();
let ministry, admin;

beforeEach(async () => {
  ministry = await newMinistry(site);
  admin = ministry.admin;
});

const listPeople = async (id) => (await admin.getFamily({ id })).people;

async function mergeDuplicateKid() {
  const [kept, duplicate] = [await ministry.addKid(), await ministry.addKid()];
  await admin.mergePeople({ id: kept.id, otherId: duplicate.id });
  return { kept, duplicate };
}

async function addDeletedTag() {
  const tag = await ministry.addTag();
  await admin.deleteTag({ id: tag.id });
  return tag;
}

test.each(["deletePerson", "archivePerson"])(
  "%s on a merged duplicate is refused, and leaves the kept person",
  async (route) => {
    const { kept, duplicate } = await mergeDuplicateKid();
    await expect(admin[route]({ id: duplicate.id, archived: true })).rejects.toMatchObject({
      status: 409,
      detail: expect.stringContaining("merged into Mia Alvarez"),
    });
    expect(await listPeople(kept.familyId)).toMatchObject([{ id: kept.id, archived: false }]);
  },
);

test("deleteFamily is refused if the family has more people than the admin confirmed", async () => {
  const { familyId } = await ministry.addKid();
  await admin.addPerson(kid("Eli", { familyId }));
  await expect(admin.deleteFamily({ id: familyId, peopleCount: 1 })).rejects.toMatchObject({ status: 409 });
  expect(await listPeople(familyId)).toHaveLength(2);
});

test("a person who is archived again is still restored with their family", async () => {
  const { id, familyId } = await ministry.addKid();
  await admin.archiveFamily({ id: familyId, archived: true });
  await admin.archivePerson({ id, archived: true });
  await admin.archiveFamily({ id: familyId, archived: false });
  expect(await listPeople(familyId)).toMatchObject([{ archived: false }]);
});

test("addFamily saves a kid without a tag that has been deleted", async () => {
  const [choir, deletedTag, id] = [await ministry.addTag(), await addDeletedTag(), uuid()];
  await admin.addFamily({ id, people: [kid("Mia", { tagIds: [choir.id, deletedTag.id] })] });
  expect(await listPeople(id)).toMatchObject([{ tagIds: [choir.id] }]);
});

test("updatePerson saves an allergy although a tag in the same edit has been deleted", async () => {
  const [{ id, familyId }, deletedTag] = [await ministry.addKid(), await addDeletedTag()];
  await admin.updatePerson({ id, tagIds: [deletedTag.id], allergies: { from: null, to: "Eggs" } });
  expect(await listPeople(familyId)).toMatchObject([{ allergies: "Eggs", tagIds: [] }]);
});
