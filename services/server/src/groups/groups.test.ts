import { randomUUID as uuid } from "node:crypto";
import { dateIn, instantIn, peopleInGroup, shiftDate } from "@lambkin/domain";
import { expect, test } from "vitest";
import { kid, newMinistry, parent } from "../../test/ministry";
import { useSite } from "../../test/site";

const site = useSite();

const addGroup = (ministry, fields) =>
  ministry.add("addGroup", {
    name: "Camp",
    kind: fields?.rules ? "smart" : "managed",
    audience: "kids",
    ...fields,
  });
const thirdGrade = [{ kind: "grade", from: 3, to: 3 }];

/** Computes membership as a device does, from `listGroups` and the directory. */
async function fetchMembership({ admin, timezone }, { id }) {
  const group = (await admin.listGroups()).items.find((item) => item.id === id);
  const { items: families } = await admin.syncDirectory({ since: 0 });
  return peopleInGroup(group, families, dateIn(timezone, new Date()));
}

/** Each kid is named by their weeks, oldest first: 9 or 1 for the 9:00 or the 11:00 service, and 0 for a miss. */
async function withHistory(...patterns) {
  const ministry = await newMinistry(site);
  const [{ id: eventTypeId }, room] = [await ministry.addEventType(), await ministry.addRoom()];
  const kids = await Promise.all(patterns.map((pattern) => ministry.addKid(pattern)));
  const addEvent = (startsAt) => ministry.addEvent({ eventTypeId, roomIds: [room.id], startsAt });
  for (const week of [...patterns[0]].keys()) {
    const date = shiftDate(dateIn(ministry.timezone, new Date()), { weeks: week - patterns[0].length });
    for (const [mark, time] of Object.entries({ 9: "09:00", 1: "11:00" })) {
      const event = await addEvent(instantIn(ministry.timezone, date, time));
      const came = kids.filter(({ first }) => first[week] === mark);
      if (came.length > 0) await ministry.checkIn(event, came);
    }
  }
  const namesOf = (ids) => kids.filter(({ id }) => ids.includes(id)).map(({ first }) => first);
  return { ministry, eventTypeId, kids, addEvent, namesOf };
}

test("attendance rules count gatherings, whichever service a kid came to", async () => {
  const { ministry, eventTypeId, namesOf } = await withHistory(
    "999999",
    "000191",
    "919000",
    "900001",
    "000000",
  );
  const attended = (bound, times, last) => ({ kind: "attended", eventTypeId, bound, times, last });
  const matching = async (...rules) =>
    namesOf((await ministry.admin.matchAttendance({ rules: JSON.stringify(rules) })).kidIds);

  expect(await matching(attended("least", 3, 3))).toEqual(["999999", "000191"]);
  expect(await matching(attended("least", 3, 6))).toEqual(["999999", "000191", "919000"]);
  expect(await matching(attended("most", 1, 4))).toEqual(["919000", "900001", "000000"]);
  expect(await matching(attended("most", 1, 4), attended("least", 1, 1))).toEqual(["900001"]);
  expect(await matching({ kind: "drifting", eventTypeId })).toEqual(["919000"]);
});

test("an attendance rule counts gatherings that are a year apart", async () => {
  const ministry = await newMinistry(site);
  const [{ id: eventTypeId }, mia] = [await ministry.addEventType(), await ministry.addKid()];
  for (const startsAt of ["2023-07-02T15:00:00.000Z", "2024-07-07T15:00:00.000Z"])
    await ministry.checkIn(await ministry.addEvent({ eventTypeId, startsAt }), [mia]);

  const rules = JSON.stringify([{ kind: "attended", eventTypeId, bound: "least", times: 2, last: 2 }]);
  expect(await ministry.admin.matchAttendance({ rules })).toEqual({ kidIds: [mia.id] });
});

test("a drifting kid leaves the group with their next check-in", async () => {
  const { ministry, eventTypeId, kids, addEvent, namesOf } = await withHistory("999000", "999999");
  const group = await addGroup(ministry, { rules: [{ kind: "drifting", eventTypeId }] });
  const today = await addEvent();
  expect(namesOf((await fetchMembership(ministry, group)).kidIds)).toEqual(["999000"]);
  await ministry.checkIn(today, [kids[0]]);
  expect((await fetchMembership(ministry, group)).kidIds).toEqual([]);
});

test("a group reaches neither a barred parent nor an archived family", async () => {
  const ministry = await newMinistry(site);
  const [rosa, rick, mia] = [parent("Rosa"), parent("Rick"), kid("Mia", { grade: 3 })];
  await ministry.addFamily([rosa, rick, mia, kid("Eli", { grade: 1 })]);
  await ministry.add("addPickupAdult", { kidId: mia.id, kind: "barred", name: "Rick", parentId: rick.id });
  const moved = await ministry.addFamily([parent("Ada"), kid("Micah", { grade: 3 })]);
  await ministry.admin.archiveFamily({ id: moved.id, archived: true });

  const group = await addGroup(ministry, { audience: "parents", rules: thirdGrade });
  expect(await fetchMembership(ministry, group)).toEqual({ kidIds: [mia.id], parentIds: [rosa.id] });
});

test("a managed group takes many at once, follows a merge, and passes over who doesn't belong", async () => {
  const ministry = await newMinistry(site);
  const [rosa, mia, eli, zoe] = (await ministry.addFamily([parent(), kid("Mia"), kid("Eli"), kid("Zoë")]))
    .people;
  const [oldZoe, stranger] = [uuid(), await (await newMinistry(site)).addKid()];
  await site.query("insert into merged_people (old_id, ministry_id, kept_id) values ($1, $2, $3)", [
    oldZoe,
    ministry.id,
    zoe.id,
  ]);
  const { id: groupId } = await addGroup(ministry);

  await ministry.admin.changeGroupMembers({ groupId, add: [mia.id, eli.id, rosa.id, stranger.id, uuid()] });
  await ministry.admin.changeGroupMembers({ groupId, add: [mia.id, oldZoe], remove: [eli.id] });
  const [{ pickedIds }] = (await ministry.admin.listGroups()).items;
  expect(pickedIds.sort()).toEqual([mia.id, zoe.id].sort());
});

test("rules and members that make no sense are refused with a reason", async () => {
  const ministry = await newMinistry(site);
  const { admin } = ministry;
  const [smart, managed] = [await addGroup(ministry, { rules: [] }), await addGroup(ministry)];
  const theirTag = await (await newMinistry(site)).addTag();
  const tooOften = {
    kind: "attended",
    eventTypeId: (await ministry.addEventType()).id,
    bound: "least",
    times: 5,
    last: 4,
  };
  const withRules = (...rules) => admin.updateGroup({ id: smart.id, rules });

  await expect(withRules({ kind: "grade", from: 3, to: 1 })).rejects.toThrow("can't be below the start");
  await expect(withRules(tooOften)).rejects.toThrow("more than the gatherings counted");
  await expect(withRules(...Array(21).fill(thirdGrade[0]))).rejects.toThrow("at most 20 rules");
  await expect(withRules({ kind: "tag", tagId: theirTag.id })).rejects.toThrow("no longer here");
  await expect(admin.updateGroup({ id: managed.id, rules: thirdGrade })).rejects.toThrow(
    "Only a smart group",
  );
  await expect(admin.updateGroup({ id: managed.id, audience: "parents" })).rejects.toThrow("stays for kids");
  await expect(admin.changeGroupMembers({ groupId: smart.id })).rejects.toThrow("follow its rules");
  await expect(admin.matchAttendance({ rules: "[{" })).rejects.toMatchObject({ status: 422 });
});

async function withChecklist() {
  const ministry = await newMinistry(site);
  const mia = await ministry.addKid("Mia", { grade: 3 });
  const group = await addGroup(ministry, { rules: thirdGrade });
  const item = await ministry.add("addChecklistItem", { groupId: group.id, title: "Bible" });
  const ticks = async () => (await ministry.admin.listTicks({ groupId: group.id })).items;
  return { ministry, mia, group, ticks, box: { itemId: item.id, personId: mia.id } };
}

test("a kid who leaves a smart group and returns keeps their ticks", async () => {
  const { ministry, mia, group, ticks, box } = await withChecklist();
  await ministry.admin.setTick({ ...box, done: true });
  await ministry.admin.updatePerson({ id: mia.id, grade: 4 });
  expect((await fetchMembership(ministry, group)).kidIds).toEqual([]);
  await ministry.admin.updatePerson({ id: mia.id, grade: 3 });
  expect((await fetchMembership(ministry, group)).kidIds).toEqual([mia.id]);
  expect(await ticks()).toMatchObject([box]);
});

test("the latest tap wins, whenever it syncs, and a fast clock locks nobody out", async () => {
  const { ministry, ticks, box } = await withChecklist();
  const sam = await ministry.addStaff();
  await sam.client.setTick({ ...box, done: true, at: "2024-03-03T15:05:00.000Z" });
  await ministry.admin.setTick({ ...box, done: false, at: "2024-03-03T15:00:00.000Z" });
  expect(await ticks()).toEqual([{ ...box, updatedBy: sam.id, updatedAt: "2024-03-03T15:05:00.000Z" }]);

  await sam.client.setTick({ ...box, done: true, at: "2199-01-01T00:00:00.000Z" });
  await ministry.admin.setTick({ ...box, done: false });
  expect(await ticks()).toEqual([]);
});

test("deleting a person removes their attendance, moments, connections, ticks and places in groups", async () => {
  const { ministry, mia, box } = await withChecklist();
  const [eli, sam, camp] = [
    await ministry.addKid("Eli"),
    await ministry.addStaff(),
    await addGroup(ministry),
  ];
  await ministry.checkIn(await ministry.addEvent({ startsAt: "2024-03-03T15:00:00.000Z" }), [mia, eli]);
  for (const { id } of [mia, eli]) {
    await ministry.admin.setTick({ ...box, personId: id, done: true });
    await ministry.admin.changeGroupMembers({ groupId: camp.id, add: [id] });
    await ministry.admin.saveConnection({ kidId: id, memberId: sam.id });
    await ministry.add("addMoment", { kidId: id, type: "other", body: "Sang", happenedOn: "2024-03-03" });
  }

  await ministry.admin.deletePerson({ id: mia.id });
  const columns = {
    attendance: "person_id",
    checklist_ticks: "person_id",
    group_members: "person_id",
    moments: "kid_id",
    connections: "kid_id",
  };
  for (const [table, column] of Object.entries(columns)) {
    const rows = await site.query(`select ${column} as id from ${table} where ministry_id = $1`, [
      ministry.id,
    ]);
    expect(rows, table).toEqual([{ id: eli.id }]);
  }
});
