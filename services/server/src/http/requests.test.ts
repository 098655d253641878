import { randomUUID as uuid } from "node:crypto";
import { expect, test, vi } from "vitest";
import { kid, newMinistry, parent } from "../../test/ministry";
import { useSite } from "../../test/site";
import { listenAs } from "../../test/socket";

const site = useSite();

test("a write sent many times under one key happens once", async () => {
  const { admin } = await newMinistry(site);
  const [room, key] = [{ id: uuid(), name: "Loft" }, uuid()];
  await Promise.all(Array.from({ length: 8 }, () => admin.addRoom(room, key)));
  await admin.updateRoom({ id: room.id, name: "Attic" }, "rename");
  await admin.updateRoom({ id: room.id, name: "Den" });
  await admin.updateRoom({ id: room.id, name: "Attic" }, "rename");
  expect((await admin.getSetup()).rooms).toMatchObject([{ name: "Den" }]);
});

test("a refused write leaves nothing behind, not even its key", async () => {
  const { admin, addEventType } = await newMinistry(site);
  const room = { id: uuid(), name: "Loft" };
  const times = { startsAt: "2026-03-01T15:00:00Z", endsAt: "2026-03-01T16:00:00Z" };
  const event = { id: uuid(), eventTypeId: (await addEventType()).id, roomIds: [room.id], ...times };
  await expect(admin.addEvent(event, "key")).rejects.toMatchObject({ status: 404 });
  await expect(admin.getEvent({ eventId: event.id })).rejects.toMatchObject({ status: 404 });
  await admin.addRoom(room);
  await admin.addEvent(event, "key");
  expect((await admin.getEvent({ eventId: event.id })).roomIds).toEqual([room.id]);
});

test("a deleted family's details are in no table, replays included, and not in the log", async () => {
  const ministry = await newMinistry(site);
  const { admin } = ministry;
  const child = kid("Zebedee", { last: "Zebulon", allergies: "Zebra milk" });
  const adult = parent("Zebina", { last: "Zebulon", email: "zebina@example.org" });
  const family = { id: uuid(), address: "1 Zebra Lane", people: [adult, child] };
  const event = await ministry.addEvent({ startsAt: "2026-03-01T15:00:00Z" });
  await admin.addFamily(family, uuid());
  await admin.checkIn(
    { id: uuid(), eventId: event.id, kids: [{ personId: child.id, roomId: event.roomIds[0] }] },
    uuid(),
  );
  await admin.deleteFamily({ id: family.id }, uuid());

  const tables = await site.query("select tablename from pg_tables where schemaname = 'public'");
  const rows = await site.query(
    tables.map(({ tablename }) => `select t::text from ${tablename} t`).join(" union all "),
  );
  expect(JSON.stringify([rows, site.logLines])).not.toMatch(/zebedee|zebulon|zebina|zebra /i);
});

test("bad input is explained field by field", async () => {
  const ministry = await newMinistry(site);
  const people = [
    parent(" ", { phone: "555-0142", email: "rosa@" }),
    kid("M\0a", { grade: 13, birthdate: "2199-01-01" }),
  ];
  const { status, fields } = await ministry.addFamily(people).catch((error) => error);
  expect(status).toBe(422);
  expect(fields).toEqual({
    "people.0.first": "Enter a first name.",
    "people.0.phone": "Enter the whole phone number, with its area code.",
    "people.0.email": "Enter an email like name@example.org.",
    "people.1.first": "This holds a character that can't be saved.",
    "people.1.grade": "Choose a grade from Pre-K to 12.",
    "people.1.birthdate": "A birthdate can't be in the future.",
  });
});

test.each([
  ["broken JSON", "{", 400],
  ["a bare list", "[]", 400],
  ["a body over 1 MB", JSON.stringify({ name: "x".repeat(1_100_000) }), 413],
])("%s gets a problem, not a fault", async (_name, body, status) => {
  const { admin } = await newMinistry(site);
  const headers = { authorization: `Bearer ${admin.token}`, "content-type": "application/json" };
  const response = await fetch(`${site.url}/api/v1/rooms`, { method: "POST", headers, body });
  expect(response.headers.get("content-type")).toContain("application/problem+json");
  expect(await response.json()).toMatchObject({ status });
});

test("a change reaches the ministry's own sockets and no others", async () => {
  const [ours, theirs] = [await newMinistry(site), await newMinistry(site)];
  const [near, far] = [await listenAs(site, ours.admin), await listenAs(site, theirs.admin)];
  await ours.addRoom();
  await theirs.addFamily();
  await vi.waitUntil(() => near.changes.length > 0 && far.changes.length > 0, 10_000);
  expect(near.changes).toEqual([{ topics: ["setup"] }]);
  expect(far.changes).toEqual([{ topics: ["families"] }]);
});

test("after its database connections are cut, the server answers again and tells devices to refetch", async () => {
  const { admin } = await newMinistry(site);
  const socket = await listenAs(site, admin);
  await site.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
  await vi.waitUntil(() => socket.readies === 2, 10_000);
  expect(await admin.health()).toEqual({ ok: true });
});

test("the OpenAPI description comes from the route table", async () => {
  const { paths } = await site.nobody.openApi();
  const checkIn = paths["/events/{eventId}/check-ins"].post;
  expect(checkIn.parameters).toMatchObject([{ name: "eventId", in: "path" }]);
  expect(checkIn.requestBody.content["application/json"].schema.required).toEqual(["id", "kids"]);
});
