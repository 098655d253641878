import { expect, test } from "vitest";
import { newMinistry } from "../../test/ministry";
import { addPortalParent, announce, newMessage } from "../../test/portal";
import { useSite } from "../../test/site";

const site = useSite();

test("a room with events says so and is not deleted; an unused one is", async () => {
  const { admin, addRoom, addEvent } = await newMinistry(site);
  const [used, unused] = [await addRoom(), await addRoom()];
  await addEvent({ roomIds: [used.id] });
  await admin.deleteRoom({ id: unused.id });
  await expect(admin.deleteRoom({ id: used.id })).rejects.toMatchObject({
    detail: "This is used by 1 event. Archive it instead.",
  });
  expect((await admin.getSetup()).rooms).toMatchObject([{ id: used.id }]);
});

test("an archived room leaves coming events that have another, and stays in past ones", async () => {
  const { admin, addRoom, addEvent } = await newMinistry(site);
  const [closing, staying] = [(await addRoom()).id, (await addRoom()).id];
  const events = [
    await addEvent({ roomIds: [closing, staying], startsAt: "2020-01-05T15:00:00Z" }),
    await addEvent({ roomIds: [closing, staying], startsAt: "2120-01-05T15:00:00Z" }),
    await addEvent({ roomIds: [closing], startsAt: "2120-01-05T15:00:00Z" }),
  ];
  await admin.updateRoom({ id: closing, archived: true });
  const holdsIt = async ({ id }) => (await admin.getEvent({ eventId: id })).roomIds.includes(closing);
  expect(await Promise.all(events.map(holdsIt))).toEqual([true, false, true]);
});

test("rooms keep the order that they are given, and a new one goes last", async () => {
  const { admin, addRoom } = await newMinistry(site);
  const [a, b, c] = [
    await addRoom({ name: "A" }),
    await addRoom({ name: "B" }),
    await addRoom({ name: "C" }),
  ];
  await admin.orderRooms({ ids: [c.id, a.id, b.id] });
  await addRoom({ name: "D" });
  expect((await admin.getSetup()).rooms.map((room) => room.name)).toEqual(["C", "A", "B", "D"]);
});

test("a tag says what uses it, and deleting it reaches devices' copies of its kids", async () => {
  const { admin, addTag, addKid, addRoom } = await newMinistry(site);
  const { id } = await addTag("Choir");
  await expect(addTag("choir")).rejects.toMatchObject({
    fields: { name: "There is already a tag with this name." },
  });
  await Promise.all([
    addKid("Mia", { tagIds: [id] }),
    addKid("Eli", { tagIds: [id] }),
    addRoom({ tagIds: [id] }),
  ]);
  expect((await admin.listUses({ id })).items).toEqual(["2 kids", "1 room"]);

  const { revision: since } = await admin.syncDirectory();
  await admin.deleteTag({ id });
  expect((await admin.syncDirectory({ since })).items.map((family) => family.people[0].tagIds)).toEqual([
    [],
    [],
  ]);
});

test("deleting a ministry requires its name", async () => {
  const { admin } = await newMinistry(site);
  await expect(admin.deleteMinistry({ name: "Grace" })).rejects.toMatchObject({ status: 422 });
  expect((await admin.getAccount()).current.ministry.name).toBe("Grace Kids");
});

test("deleting a ministry removes its rows from every table", async () => {
  const ministry = await newMinistry(site);
  const rosa = await addPortalParent(ministry);
  await ministry.checkIn(await ministry.addEvent(), [rosa.kid]);
  await announce(ministry);
  await rosa.client.messageStaff(newMessage());
  await rosa.client.setPushAddress({ address: { platform: "android", token: "abc" } });

  await ministry.admin.deleteMinistry({ name: "grace kids" });
  const tables = await site.query(
    "select table_name from information_schema.columns where column_name = 'ministry_id'",
  );
  for (const { table_name: table } of tables) {
    expect(await site.query(`select from ${table} where ministry_id = $1`, [ministry.id]), table).toEqual([]);
  }
});
