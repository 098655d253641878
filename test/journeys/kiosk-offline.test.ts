import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
import {
  asLeader,
  checkIn,
  confirmKids,
  kidCard,
  lock,
  printedTags,
  sundayMorning,
  tablet,
} from "../support/kiosk";
import { disconnectNetwork, simulateCaptivePortal } from "../support/network";

const checkInCalls = "**/kiosk/events/*/check-ins";
const dayMs = 24 * 60 * 60 * 1000;

async function goOffline(kiosk) {
  await disconnectNetwork(kiosk);
  await expect(shown(kiosk, "Offline · tags still print")).toBeVisible();
}

async function comeBack(kiosk) {
  await kiosk.context().setOffline(false);
  await expect(shown(kiosk, /Offline|waiting/)).toHaveCount(0);
}

test("acceptance 11: an offline check-in prints, and syncs once when the network is back", async ({
  open,
  ministry,
}) => {
  const { mia, attendance } = await sundayMorning(ministry);
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  await goOffline(kiosk);
  await checkIn(kiosk, ["Mia"]);
  await expect(shown(kiosk, "1 waiting")).toBeVisible();
  await kiosk.keyboard.type("0142");
  await expect(kidCard(kiosk, "Mia")).toContainText("Already checked in");
  const tags = await printedTags(kiosk);
  expect(tags).toMatchObject([{ first: "Mia" }, { kind: "claim" }]);
  expect(await attendance()).toEqual([]);

  await comeBack(kiosk);
  expect(await attendance()).toMatchObject([
    { personId: mia.id, claimCodes: [tags[1].code], twoTags: false },
  ]);
});

test("a guest family registers and checks in behind a wifi login page", async ({ open, ministry }) => {
  const threes = await ministry.addRoom({ name: "Threes", minAgeMonths: 36, maxAgeMonths: 47 });
  const event = await ministry.addEvent({
    roomIds: [(await ministry.addRoom({ minGrade: 1 })).id, threes.id],
  });
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  await simulateCaptivePortal(kiosk);

  await button(kiosk, "We're new").click();
  await field(kiosk, "Your first name").fill("Jo");
  await field(kiosk, "Your last name").fill("Lund");
  await field(kiosk, "Your mobile phone").fill("615 555 0199");
  await field(kiosk, "Kid's first name").fill("Ivy");
  await choose(kiosk, "Age or grade", "3 years");
  await button(kiosk, "Next").click();
  await expect(kiosk.getByRole("alert").first()).toContainText("Choose yes or no.");
  await kiosk.getByRole("radio", { name: "Yes" }).click();
  await field(kiosk, "Allergic to").fill("Eggs");
  await button(kiosk, "Add another kid").click();
  await field(kidCard(kiosk, "Kid 2"), "Kid's first name").fill("Sam");
  await kidCard(kiosk, "Kid 2").getByRole("radio", { name: "No" }).click();
  await button(kiosk, "Next").click();

  await button(kidCard(kiosk, "Sam"), "Choose a room").click();
  await kiosk.getByRole("radio", { name: "Room A" }).click();
  await confirmKids(kiosk);
  await expect(shown(kiosk, "1 waiting")).toBeVisible();
  expect(await printedTags(kiosk)).toMatchObject([
    { first: "Ivy", last: "Lund", room: "Threes", allergies: "Eggs" },
    { first: "Sam", room: "Room A", allergies: null },
    { kind: "claim" },
  ]);

  await kiosk.unrouteAll();
  await comeBack(kiosk);
  const { items } = await ministry.admin.listAttendance({ eventId: event.id });
  expect(items).toMatchObject([{ firstTime: true }, { firstTime: true }]);
  expect((await ministry.admin.syncDirectory()).items).toMatchObject([
    { needsReview: true, people: [{ phone: "+16155550199" }, { allergies: "Eggs" }, { first: "Sam" }] },
  ]);
});

test("drill: a kiosk starts with no network a week later, and restarts with a queue", async ({
  open,
  ministry,
}) => {
  const { event, mia, attendance } = await sundayMorning(ministry);
  const nextWeek = new Date(Date.now() + 7 * dayMs);
  const { eventTypeId, roomIds } = event;
  const next = await ministry.addEvent({ eventTypeId, roomIds, startsAt: nextWeek.toISOString() });
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", { ...tablet, serviceWorkers: "allow" }));
  await expect.poll(() => kiosk.evaluate("navigator.serviceWorker.controller !== null")).toBe(true);
  await goOffline(kiosk);

  await kiosk.clock.setSystemTime(Date.now() + 3 * dayMs);
  await kiosk.reload();
  await expect(heading(kiosk, "Check-in is closed")).toBeVisible();
  await kiosk.clock.setSystemTime(nextWeek);
  await kiosk.reload();
  await checkIn(kiosk, ["Mia"]);
  await kiosk.reload();
  await expect(shown(kiosk, "1 waiting")).toBeVisible();

  await comeBack(kiosk);
  expect([await attendance(), await attendance(next.id)]).toMatchObject([[], [{ personId: mia.id }]]);
});

test("drill: a reply is lost after the commit, and a refusal arrives after the tags printed", async ({
  open,
  ministry,
}) => {
  const { event, mia, eli, attendance } = await sundayMorning(ministry, { capacity: 2 });
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  await kiosk.route(checkInCalls, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await checkIn(kiosk, ["Mia"]);
  await comeBack(kiosk);

  const zoe = await ministry.addKid("Zoë");
  let refusal;
  const turns = [];
  await kiosk.route(checkInCalls, async (route) => {
    if (route.request().postDataJSON().printed) return Promise.all(turns).then(() => route.continue());
    turns.push(ministry.checkIn(event, [zoe]).then(() => route.fetch()));
    refusal = await (await turns[0]).json();
    await expect.poll(() => printedTags(kiosk)).toHaveLength(4);
    await route.fulfill({ json: refusal });
  });
  await checkIn(kiosk, ["Eli"]);
  await comeBack(kiosk);
  // The late refusal must have been delivered before the assertions.
  await kiosk.unrouteAll({ behavior: "wait" });

  const tags = await printedTags(kiosk);
  expect(refusal.kids).toMatchObject([{ outcome: "room_full" }]);
  expect((await attendance()).filter((row) => row.via === "kiosk")).toMatchObject([
    { personId: mia.id, claimCodes: [tags[1].code], twoTags: false, overCapacity: false },
    { personId: eli.id, claimCodes: [tags[3].code], twoTags: false, overCapacity: true },
  ]);
});

test("drill: the app dies before printing, and is then revoked with that check-in still waiting", async ({
  open,
  ministry,
}) => {
  const { mia, attendance } = await sundayMorning(ministry);
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  // A request that neither answers nor times out holds the app between storing and printing.
  await kiosk.evaluate(
    "globalThis.fetch = (url) => new Promise(() => (globalThis.asked ||= url.endsWith('check-ins'))); 0",
  );
  await kiosk.keyboard.type("0142");
  await kidCard(kiosk, "Mia").getByRole("checkbox").click();
  await button(kiosk, "Check in Mia and print tags").click();
  await expect.poll(() => kiosk.evaluate("globalThis.asked")).toBe(true);
  expect(await printedTags(kiosk)).toEqual([]);
  await kiosk.route(checkInCalls, (route) => route.abort());
  await kiosk.reload();

  await asLeader(kiosk, "Reprint tags");
  await button(kiosk, "Reprint for Mia Alvarez").click();
  await expect.poll(() => printedTags(kiosk)).toHaveLength(2);
  const [, { code }] = await printedTags(kiosk);

  const office = await open(ministry.adminEmail, "/settings/kiosks");
  await button(office, "Revoke Lobby").click();
  await button(office, "Revoke").click();
  await expect(shown(kiosk, "sends the 1 check-in saved here")).toBeVisible();
  await kiosk.unrouteAll();
  await button(kiosk, "Sign in as an admin").click();
  await expect(field(kiosk, "Email")).toBeVisible();
  expect(await attendance()).toEqual([]);

  const { email } = await ministry.addStaff({ role: "admin" });
  await kiosk.goto(new URL(`/kiosk?as=${email}`, kiosk.url()).href);
  await expect(shown(kiosk, "A PIN is set")).toBeVisible();
  await button(kiosk, "Lock as a kiosk").click();
  await expect.poll(attendance).toMatchObject([{ personId: mia.id, claimCodes: [code], twoTags: false }]);
});

test("drill: two offline kiosks check in the same kid and different siblings, one of whom is collected first", async ({
  open,
  ministry,
}) => {
  const { event, room, rosa, mia, eli, attendance } = await sundayMorning(ministry);
  const {
    items: [family],
  } = await ministry.admin.syncDirectory();
  const ana = await ministry.add("addPerson", {
    familyId: family.id,
    kind: "kid",
    first: "Ana",
    last: "Alvarez",
  });
  const [east, west] = await Promise.all(
    [1, 2].map(() => open(ministry.adminEmail, "/kiosk", tablet).then(lock)),
  );
  await Promise.all([east, west].map(goOffline));
  await checkIn(east, ["Mia", "Eli"]);
  await checkIn(west, ["Mia", "Ana"]);
  await ministry.add("checkOut", {
    eventId: event.id,
    kids: [{ personId: ana.id, roomId: room.id }],
    adult: { id: rosa.id, name: "Rosa Alvarez" },
  });

  await comeBack(east);
  await comeBack(west);
  const [eastCode, westCode] = [(await printedTags(east))[2].code, (await printedTags(west))[2].code];
  expect(eastCode).not.toBe(westCode);
  const rows = await attendance();
  expect(rows).toHaveLength(3);
  expect([mia, eli, ana].map(({ id }) => rows.find((row) => row.personId === id))).toMatchObject([
    { status: "checked_in", twoTags: true },
    { status: "checked_in", twoTags: false, claimCodes: [eastCode] },
    { status: "checked_out" },
  ]);
});
