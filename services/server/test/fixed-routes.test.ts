import { randomUUID as uuid } from "node:crypto";
import { expect, test } from "vitest";
import { useSite } from "./site";

// Operators' scripts depend on these paths and fields (docs/api.md), so nothing here comes from the route table.
const site = useSite();

async function sendRequest(token, method, path, body) {
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(`${site.url}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { "content-type": isFile ? "application/octet-stream" : "application/json" }),
    },
    body: isFile ? body : JSON.stringify(body),
  });
  return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
}

/** Signs in and creates a ministry. `call` returns the body of a 2xx response, and `send` any response. */
async function createAdmin() {
  const email = `${uuid()}@example.org`;
  expect((await sendRequest(null, "POST", "/auth/code", { email })).status).toBe(204);
  const [code] = site.mails.find((mail) => mail.to === email).subject.match(/\d{6}/);
  const { token } = (await sendRequest(null, "POST", "/auth/verify", { email, code })).body;

  const send = (method, path, body) => sendRequest(token, method, path, body);
  async function call(method, path, body) {
    const response = await send(method, path, body);
    expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
    return response.body;
  }
  const ministry = { name: "Grace Kids", timezone: "America/Chicago", country: "US", adminName: "Hannah" };
  await call("POST", "/ministries", ministry);
  return { send, call };
}

/** Two kids, and an event on Sunday 2026-03-01 whose only room holds one kid. */
async function createFixture() {
  const { send, call } = await createAdmin();
  const [roomId, eventTypeId, familyId, miaId, eliId, eventId] = Array.from({ length: 6 }, () => uuid());
  await call("POST", "/rooms", { id: roomId, name: "Loft", minGrade: 0, maxGrade: 5, capacity: 1 });
  await call("POST", "/event-types", { id: eventTypeId, name: "Sunday" });
  await call("POST", "/families", {
    id: familyId,
    address: "12 Elm St",
    emergencyName: "Ruth Ellison",
    emergencyPhone: "312.555.0199",
    people: [
      { id: uuid(), kind: "parent", first: "Rosa", last: "Alvarez", phone: "(312) 555-0142" },
      { id: miaId, kind: "kid", first: "Mia", last: "Alvarez" },
      { id: eliId, kind: "kid", first: "Eli", last: "Alvarez" },
    ],
  });
  const times = { startsAt: "2026-03-01T09:00:00-06:00", endsAt: "2026-03-01T16:30:00Z" };
  await call("POST", "/events", { id: eventId, eventTypeId, ...times, roomIds: [roomId] });
  const checkIn = (personId) =>
    send("POST", `/events/${eventId}/check-ins`, { id: uuid(), kids: [{ personId, roomId }] });
  return { call, checkIn, roomId, eventTypeId, familyId, miaId, eliId, eventId };
}

test("GET /health needs no token", async () => {
  expect((await sendRequest(null, "GET", "/health")).status).toBe(200);
});

test("GET /families/:id returns the family with its people", async () => {
  const { call, familyId } = await createFixture();
  const family = await call("GET", `/families/${familyId}`);
  expect(family).toMatchObject({ id: familyId, address: "12 Elm St", emergencyPhone: "+13125550199" });
  expect(family.people).toContainEqual(
    expect.objectContaining({ kind: "parent", first: "Rosa", last: "Alvarez", phone: "+13125550142" }),
  );
});

test.each(["", "?search=&cursor=", "?search=alva", "?search=0142"])(
  "GET /families%s lists it",
  async (query) => {
    const { call, familyId } = await createFixture();
    expect((await call("GET", `/families${query}`)).items).toMatchObject([{ id: familyId }]);
  },
);

test("a check-in returns a claim code and appears in the attendance", async () => {
  const { call, checkIn, eventId, miaId, roomId } = await createFixture();
  expect((await checkIn(miaId)).body.claimCode).toMatch(/^\d{4}$/);
  const { items } = await call("GET", `/events/${eventId}/attendance`);
  expect(items).toMatchObject([{ personId: miaId, roomId, status: "checked_in" }]);
});

test("a rejected check-in is a 409 with a stable code", async () => {
  const { checkIn, miaId, eliId } = await createFixture();
  await checkIn(miaId);
  expect(await checkIn(miaId)).toMatchObject({ status: 409, body: { code: "already_checked_in" } });
  expect(await checkIn(eliId)).toMatchObject({ status: 409, body: { code: "room_full" } });
});

test("GET /streaks counts an event until PATCH /events/:id cancels it", async () => {
  const { call, checkIn, eventId, eventTypeId, miaId } = await createFixture();
  async function getStreak() {
    const { items } = await call("GET", `/streaks?eventTypeId=${eventTypeId}&from=2026-03-01&to=2026-03-01`);
    return items.find(({ personId }) => personId === miaId);
  }
  await checkIn(miaId);
  expect(await getStreak()).toMatchObject({ current: 1, longest: 1 });
  await call("PATCH", `/events/${eventId}`, { cancelled: true });
  expect(await getStreak()).toMatchObject({ current: 0, longest: 0 });
});

test("POST /imports?commit=true saves families that nextCursor pages through", async () => {
  const { call } = await createAdmin();
  const rows = Array.from({ length: 250 }, (_, index) => `Mia,Surname${index},2`);
  await call("POST", "/imports?commit=true", Buffer.from(["First Name,Last Name,Grade", ...rows].join("\n")));

  const familyIds = new Set();
  let cursor = "";
  do {
    const page = await call("GET", `/families?cursor=${cursor}`);
    for (const { id } of page.items) familyIds.add(id);
    cursor = page.nextCursor;
  } while (cursor);
  expect(familyIds.size).toBe(250);
});

test("an import that needs a choice is a 422 that names the cause", async () => {
  const { send } = await createAdmin();
  const file = Buffer.from("First Name,Last Name,Birthdate\nMia,Alvarez,03/04/2019");
  expect(await send("POST", "/imports?commit=true", file)).toMatchObject({
    status: 422,
    body: { code: "choice_needed", fields: { dateOrder: expect.any(String) } },
  });
});
