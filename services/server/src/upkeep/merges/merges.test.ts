import { randomUUID as uuid } from "node:crypto";
import { limits } from "@lambkin/domain";
import { getTableName } from "drizzle-orm";
import { range, snakeCase } from "es-toolkit";
import { expect, test } from "vitest";
import { kid, newMinistry, parent } from "../../../test/ministry";
import { plainPhoto } from "../../../test/pictures";
import { addPortalParent, announce, newMessage } from "../../../test/portal";
import { useSite } from "../../../test/site";
import { personReferences } from "./person-references";

const site = useSite();

const recordOf = async ({ admin }, { id }) =>
  (await admin.syncDirectory()).items.flatMap((it) => it.people).find((it) => it.id === id);
const addPhoto = async ({ admin }, of, ownerId) =>
  (await admin.setPhoto({ photoKey: uuid(), of, ownerId, bytes: await plainPhoto() })).photoKey;

test("a merge knows every foreign key to a person", async () => {
  const keys = await site.query(`select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'people'::regclass and attname <> 'ministry_id'`);
  const handled = personReferences.map(
    ({ column }) => `${getTableName(column.table)}.${snakeCase(column.name)}`,
  );
  expect(handled.sort()).toEqual(keys.map((it) => it.name).sort());
});

test("two kids become one with everything that either had", async () => {
  const ministry = await newMinistry(site);
  const { admin, add } = ministry;
  const [choir, camp] = [await ministry.addTag(), await ministry.addTag()];
  const kept = await ministry.addKid("Mia", { grade: 2, gender: "f", allergies: "Eggs", tagIds: [choir.id] });
  const other = await ministry.addKid("Amelia", {
    grade: 3,
    school: "Oak Hill",
    allergies: "Soy",
    tagIds: [choir.id, camp.id],
  });
  await admin.updateFamily({ id: other.familyId, address: "48 Orchard Lane" });
  await addPhoto(ministry, "person", kept.id);
  const [photoKey, familyPhoto] = [
    await addPhoto(ministry, "person", other.id),
    await addPhoto(ministry, "family", other.familyId),
  ];

  const [shared, own] = [await ministry.addEvent(), await ministry.addEvent()];
  const checkIn = await ministry.checkIn(own, [other]);
  const group = await add("addGroup", { name: "Camp", kind: "managed", audience: "kids" });
  const item = await add("addChecklistItem", { groupId: group.id, title: "Form" });
  const { id: memberId } = await ministry.addStaff({ email: null });
  await add("addPickupAdult", { kidId: other.id, kind: "barred", name: "Rick Dawson" });
  for (const { id, first } of [kept, other]) {
    await ministry.checkIn(shared, [{ id }]);
    await admin.changeGroupMembers({ groupId: group.id, add: [id] });
    await admin.setTick({ itemId: item.id, personId: id, done: id === other.id });
    await admin.saveConnection({ kidId: id, memberId, note: first });
    await add("addMoment", { kidId: id, type: "prayer", body: first, happenedOn: "2024-03-03" });
    await add("addPickupAdult", { kidId: id, kind: "allowed", name: "Gran" });
  }

  await admin.mergePeople({ id: kept.id, otherId: other.id, take: ["grade", "photo"] });

  const merged = {
    ...{
      id: kept.id,
      first: "Mia",
      grade: 3,
      gender: "f",
      school: "Oak Hill",
      allergies: "Eggs\nSoy",
      photoKey,
    },
    ...{ tagIds: [choir.id, camp.id].sort(), pickups: [{ name: "Rick Dawson" }, { name: "Gran" }] },
  };
  expect((await admin.syncDirectory()).items).toMatchObject([
    { address: "48 Orchard Lane", photoKey: familyPhoto, people: [merged] },
  ]);
  expect((await admin.listAttendance({ eventId: shared.id })).items).toMatchObject([
    { personId: kept.id, twoTags: true },
  ]);
  const rows = (query) => site.query(query, [kept.id]);
  expect(await rows("select body from moments where kid_id = $1")).toHaveLength(2);
  expect(await rows("select group_id from group_members where person_id = $1")).toHaveLength(1);
  expect(await rows("select done from checklist_ticks where person_id = $1")).toEqual([{ done: true }]);
  expect(await rows("select note from connections where kid_id = $1")).toEqual([{ note: "Mia\nAmelia" }]);

  // A device that was offline all along sends its check-in again, under the old id.
  await ministry.checkIn(own, [other], { id: checkIn.id });
  expect((await admin.listAttendance({ eventId: own.id })).items).toMatchObject([
    { personId: kept.id, twoTags: false },
  ]);
});

test("a kid who is in a room under the other record is still there, with the same claim code", async () => {
  const ministry = await newMinistry(site);
  const [kept, other, event] = [await ministry.addKid(), await ministry.addKid(), await ministry.addEvent()];
  const collect = ({ claimCode }) =>
    ministry.add("checkOut", {
      eventId: event.id,
      kids: [{ personId: kept.id, roomId: event.roomIds[0] }],
      claimCode,
    });
  const statuses = async () =>
    (await ministry.admin.listAttendance({ eventId: event.id })).items.map((it) => it.status);
  await collect(await ministry.checkIn(event, [kept]));
  const second = await ministry.checkIn(event, [other]);

  await ministry.admin.mergePeople({ id: kept.id, otherId: other.id });
  expect(await statuses()).toEqual(["checked_in"]);
  await collect(second);
  expect(await statuses()).toEqual(["checked_out"]);
});

test("late writes follow a chain of merges, and a repeated merge changes nothing", async () => {
  const ministry = await newMinistry(site);
  const [first, second, last] = [await ministry.addKid(), await ministry.addKid(), await ministry.addKid()];
  await ministry.admin.markDistinct({ id: first.id, otherId: second.id });
  for (const [kept, other] of [
    [second, first],
    [last, second],
    [second, first],
  ]) {
    await ministry.admin.mergePeople({ id: kept.id, otherId: other.id });
  }
  await ministry.admin.updatePerson({ id: first.id, grade: 4 });
  expect((await ministry.admin.syncDirectory()).items).toMatchObject([
    { people: [{ id: last.id, grade: 4 }] },
  ]);
});

test("a parent keeps their portal, thread and announcements, and can bring their family along", async () => {
  const ministry = await newMinistry(site);
  const family = await ministry.addFamily([parent("Rosa"), kid("Eli")]);
  const other = await addPortalParent(ministry);
  await other.client.messageStaff(newMessage("See you Sunday"));
  const announcement = await announce(ministry);

  await ministry.admin.mergePeople({ id: family.people[0].id, otherId: other.id, joinFamilies: true });
  expect((await ministry.admin.syncDirectory()).items).toMatchObject([
    { people: [{ email: other.email, portal: "joined" }, { first: "Eli" }, { first: "Mia" }] },
  ]);
  expect(JSON.stringify(await other.client.getMyThread())).toContain("See you Sunday");
  expect((await other.client.listMyAnnouncements()).items).toHaveLength(1);
  expect(
    await site.query("select recipient_count from announcements where id = $1", [announcement.id]),
  ).toEqual([{ recipient_count: 1 }]);
});

test("a bar follows a merged parent, and takes them off the portal", async () => {
  const ministry = await newMinistry(site);
  const [barred, eli] = (await ministry.addFamily([parent("Rosie"), kid("Eli")])).people;
  await ministry.add("addPickupAdult", { kidId: eli.id, kind: "barred", name: "Rosie", parentId: barred.id });
  const kept = await addPortalParent(ministry);

  await ministry.admin.mergePeople({ id: kept.id, otherId: barred.id });
  expect((await recordOf(ministry, eli)).pickups).toMatchObject([{ parentId: kept.id }]);
  await expect(kept.client.getMyThread()).rejects.toMatchObject({ status: 401 });
});

test("an archived kid who came back as a guest is active again", async () => {
  const ministry = await newMinistry(site);
  const [kept, guest] = [await ministry.addKid(), await ministry.addKid()];
  await ministry.admin.archiveFamily({ id: kept.familyId, archived: true });
  await ministry.admin.mergePeople({ id: kept.id, otherId: guest.id });
  expect(await ministry.admin.getFamily({ id: kept.familyId })).toMatchObject({
    archived: false,
    people: [{ archived: false }],
  });
});

test("refuses a kid with a parent, and notes too long to keep both", async () => {
  const { admin, addFamily } = await newMinistry(site);
  const wordy = (letter) => kid("Mia", { allergies: letter.repeat(limits.note) });
  const { id, people } = await addFamily([parent(), wordy("a"), wordy("b")]);
  await expect(admin.mergePeople({ id: people[0].id, otherId: people[1].id })).rejects.toThrow(
    /kid and a parent/,
  );
  await expect(admin.mergePeople({ id: people[1].id, otherId: people[2].id })).rejects.toThrow(/Shorten one/);
  expect((await admin.getFamily({ id })).people).toHaveLength(3);
});

test("a move takes a person to another family or a new one, links a bar by name, and respects the limit", async () => {
  const ministry = await newMinistry(site);
  const { admin, addFamily } = ministry;
  const [mia, alone] = [await ministry.addKid(), await addFamily([parent("Rick")])];
  const [rick] = alone.people;
  await ministry.add("addPickupAdult", { kidId: mia.id, kind: "barred", name: "Rick Alvarez" });

  await admin.movePerson({ id: rick.id, familyId: mia.familyId });
  expect((await recordOf(ministry, mia)).pickups).toMatchObject([{ parentId: rick.id }]);
  expect((await admin.syncDirectory()).removedIds).toEqual([alone.id]);

  const full = await addFamily(range(limits.peopleInFamily).map(() => kid()));
  await expect(admin.movePerson({ id: mia.id, familyId: full.id })).rejects.toThrow(/at most 30/);
  const familyId = uuid();
  await admin.movePerson({ id: mia.id, familyId, isNew: true });
  expect((await admin.getFamily({ id: familyId })).people).toMatchObject([{ id: mia.id }]);
});
