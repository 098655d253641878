import { kid, parent } from "@lambkin/server/test/ministry";
import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import {
  asLeader,
  checkIn,
  confirmKids,
  enterPin,
  kidCard,
  lock,
  pin,
  printedTags,
  sundayMorning,
  tablet,
  welcome,
} from "../support/kiosk";

/** Every value in the browser's databases, as text. */
const storedIn = (page) =>
  page
    .context()
    .storageState({ indexedDB: true })
    .then((state) => JSON.stringify(state));

test("acceptance 02: a family checks in by phone, two tags print, and the room sees the kid coming", async ({
  open,
  ministry,
}) => {
  const { event, room, mia, attendance } = await sundayMorning(ministry);
  const roomView = await open((await ministry.addStaff()).email, `/events/${event.id}/rooms/${room.id}`);
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));

  for (const digit of "014") await button(kiosk, digit).click();
  await expect(shown(kiosk, "Mia")).toHaveCount(0);
  await button(kiosk, "2").click();
  await expect(kidCard(kiosk, "Mia")).toContainText("Room A");
  await expect(kiosk.getByRole("main")).not.toContainText(/Peanuts|Headphones|Orchard|555/);
  await confirmKids(kiosk, ["Mia"]);

  await expect(roomView.getByRole("group", { name: /^Incoming/ })).toContainText("Mia Alvarez", {
    timeout: 5_000,
  });
  const [row] = await attendance();
  expect(row).toMatchObject({ personId: mia.id, via: "kiosk" });
  expect(await printedTags(kiosk)).toMatchObject([
    { kind: "name", first: "Mia", room: "Room A", allergies: "Peanuts" },
    { kind: "claim", code: row.claimCodes[0], kids: 1 },
  ]);
});

test("acceptance 03: a kid who is in can't be checked in again, even by a kiosk that hadn't heard", async ({
  open,
  ministry,
}) => {
  const { event, eli, attendance } = await sundayMorning(ministry);
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk"));
  await checkIn(kiosk, ["Mia"]);
  await kiosk.keyboard.type("0142");
  await expect(kidCard(kiosk, "Mia")).toContainText("Already checked in");
  await expect(kidCard(kiosk, "Mia")).not.toContainText("Room A");
  await expect(kidCard(kiosk, "Mia").getByRole("checkbox")).toHaveCount(0);

  await waitForIdle(kiosk);
  // After a request's timeout the kiosk counts as offline, and admits any kid that it believes is out.
  await kiosk.evaluate(() => void (AbortSignal.timeout = () => new AbortController().signal));
  await kiosk.route("**/kiosk/turnout", () => {});
  await ministry.checkIn(event, [eli]);
  await confirmKids(kiosk, ["Eli"]);
  await expect(kidCard(kiosk, "Eli")).toContainText("Already checked in");
  await expect(button(kiosk, "Tags didn't print?")).toHaveCount(0);
  expect(await printedTags(kiosk)).toMatchObject([{ first: "Mia" }, { kind: "claim" }]);
  expect(await attendance()).toMatchObject([{ twoTags: false }, { twoTags: false }]);
});

test("acceptance 05: with a tag filter, only the tagged kid is offered", async ({ open, ministry }) => {
  const { mia } = await sundayMorning(ministry);
  await ministry.admin.updatePerson({ id: mia.id, tagIds: [(await ministry.addTag("Choir")).id] });
  const kiosk = await open(ministry.adminEmail, "/kiosk", tablet);
  await kiosk.getByRole("checkbox", { name: "Choir" }).click();
  await lock(kiosk);

  await button(kiosk, "Search by last name").click();
  await field(kiosk, "Last name").fill("a");
  await expect(shown(kiosk, "Alvarez")).toHaveCount(0);
  await field(kiosk, "Last name").fill("al");
  await button(kiosk, "Alvarez Mia").click();
  await expect(kiosk.getByRole("checkbox")).toHaveText([/Mia/]);
  await expect(kiosk.getByRole("checkbox")).toBeChecked();
});

test("a kiosk follows changes made elsewhere, and stores nothing that it doesn't need", async ({
  open,
  ministry,
}) => {
  const { mia, event } = await sundayMorning(ministry);
  const happenedOn = (await ministry.admin.getEvent({ eventId: event.id })).date;
  await ministry.add("addMoment", { kidId: mia.id, type: "prayer", body: "For her grandmother", happenedOn });
  const kiosk = await open(ministry.adminEmail, "/moments", tablet);
  await expect.poll(() => storedIn(kiosk)).toMatch(/^(?=.*grandmother)(?=.*Orchard)/);
  await kiosk.getByRole("link", { name: "Kiosk" }).click();
  await lock(kiosk);

  await button(kiosk, "Search by last name").click();
  await field(kiosk, "Last name").fill("nunez");
  await ministry.admin.updatePerson({ id: mia.id, allergies: { from: "Peanuts", to: "Sesame" } });
  await ministry.addFamily([
    parent("Inés", { last: "Núñez", phone: "629-555-0142" }),
    kid("Zoë", { last: "Núñez" }),
  ]);
  await expect(button(kiosk, "Núñez Zoë")).toBeVisible({ timeout: 5_000 });

  await button(kiosk, "Start over").click();
  await kiosk.keyboard.type("0142");
  await button(kiosk, "Alvarez Mia and Eli").click();
  await confirmKids(kiosk, ["Mia", "Eli"]);
  expect(await printedTags(kiosk)).toMatchObject([
    { allergies: "Sesame" },
    { hasSpecialNeeds: true },
    { kids: 2 },
  ]);

  await button(kiosk, "Done").click();
  const stored = await storedIn(kiosk);
  expect(stored).toContain("Sesame");
  expect(stored).not.toMatch(/Orchard|6155550142|grandmother|Headphones|"lks_/);
  expect(stored).not.toContain(pin);

  await kiosk.goBack();
  await expect(welcome(kiosk)).toBeVisible();
  await kiosk.goto(new URL("/families", kiosk.url()).href);
  await expect(welcome(kiosk)).toBeVisible();
});

test("the PIN lets a leader admit to a full room, reprint and leave, and wrong tries are slowed", async ({
  open,
  ministry,
}) => {
  const { event, attendance } = await sundayMorning(ministry, { capacity: 1 });
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  await checkIn(kiosk, ["Mia"]);
  await kiosk.keyboard.type("0142");
  await expect(kidCard(kiosk, "Eli")).toContainText("Room full, see a leader");
  await asLeader(kiosk, "Admit to a full room");
  await expect(shown(kiosk, "Full rooms allowed")).toBeVisible();
  await confirmKids(kiosk, ["Eli"]);
  await button(kiosk, "Done").click();
  await expect.poll(attendance).toMatchObject([{ overCapacity: false }, { overCapacity: true }]);

  await asLeader(kiosk, "Reprint tags");
  await button(kiosk, "Reprint for Mia Alvarez").click();
  const notes = async () => (await ministry.admin.listAttendanceNotes({ eventId: event.id })).items;
  await expect.poll(notes).toMatchObject([{ kind: "reprint" }, { kind: "override" }]);
  const tags = await printedTags(kiosk);
  expect(tags.slice(4)).toMatchObject([{ first: "Mia", letters: tags[0].letters }, tags[1]]);
  await button(kiosk, "Close").click();

  await kiosk.clock.setFixedTime(Date.now());
  await button(kiosk, "Leaders").click();
  for (const wrong of ["1111", "2222", "3333"]) await enterPin(kiosk, wrong);
  await expect(shown(kiosk, "Wait 15 seconds")).toBeVisible();
  await kiosk.reload();
  await asLeader(kiosk);
  await expect(shown(kiosk, "Wait 15 seconds")).toBeVisible();

  await kiosk.clock.setFixedTime(Date.now() + 20_000);
  await kiosk.keyboard.type(`${pin}\n`);
  await kiosk.getByRole("button", { name: "Leave kiosk mode" }).click();
  await expect(field(kiosk, "Email")).toHaveValue(ministry.adminEmail);
  await expect.poll(async () => (await ministry.admin.listKiosks()).items).toEqual([]);
});

test("screens clear themselves, and when printing fails the code stays up for a minute", async ({
  open,
  ministry,
}) => {
  const { attendance } = await sundayMorning(ministry);
  const kiosk = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
  await kiosk.clock.install();
  await kiosk.keyboard.type("0142");
  await expect(heading(kiosk, "Who's here today?")).toBeVisible();
  await kiosk.clock.fastForward(60_000);
  await expect(welcome(kiosk)).toBeVisible();

  await kiosk.keyboard.type("0142");
  await confirmKids(kiosk, ["Mia"]);
  await expect(shown(kiosk, /next family in (10|\d) s/)).toBeVisible();
  await expect(shown(kiosk, "Your claim code")).toHaveCount(0);
  await kiosk.clock.fastForward(10_000);
  await expect(welcome(kiosk)).toBeVisible();

  await kiosk.evaluate("printerState.setState({ jammed: true })");
  await kiosk.keyboard.type("0142");
  await confirmKids(kiosk, ["Eli"]);
  await expect.poll(attendance).toHaveLength(2);
  const code = shown(kiosk, (await attendance())[1].claimCodes[0]);
  await expect(code).toBeVisible();
  await kiosk.clock.fastForward(20_000);
  await expect(code).toBeVisible();
  await kiosk.clock.fastForward(40_000);
  await expect(welcome(kiosk)).toBeVisible();
});
