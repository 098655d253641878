import { kid } from "@lambkin/server/test/ministry";
import { minutesAgo, sundayMorning } from "@lambkin/server/test/sunday";
import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { site } from "../support/site";

const group = (page, name) => page.getByRole("group", { name });
const tick = (page, name) => page.getByRole("checkbox", { name });
const radio = (page, name) => page.getByRole("radio", { name });
const openRoom = (open, { ministry, eventId, hall }) =>
  open(ministry.adminEmail, `/events/${eventId}/rooms/${hall.id}`);
const kindsOf = async (notes) => (await notes()).map((note) => note.kind);

/** As a keyboard-style scanner does: into whatever has the focus, and then Enter. */
async function scan(page, code) {
  await expect(field(page, "Claim code")).toBeFocused();
  await page.keyboard.type(`${code}\n`);
}

test("acceptance 04: with 2 staff and 9 kids, quick stats show 1 : 4.5 and the gender counts", async ({
  open,
  ministry,
}) => {
  const event = await ministry.addEvent();
  const kids = [..."fffffmmm", null].map((gender, number) => kid(`Kid ${number}`, { gender }));
  await ministry.addFamily(kids);
  await ministry.checkIn(event, kids);
  await ministry.addStaff({ name: "Tess Holloway", email: null });

  const page = await open(ministry.adminEmail, `/events/${event.id}`);
  await expect(group(page, /^Ratio$/)).toContainText("no staff");
  await button(page, "I'm serving here").click();
  await button(page, "Staff").click();
  await tick(page, "Tess Holloway").click();
  await button(page, "Close").click();

  await expect(group(page, /^(Kids|Staff|Ratio)$/)).toHaveText(["9Kids", "2Staff", "1 : 4.5Ratio"]);
  await expect(group(page, "Gender")).toHaveText("5 girls3 boys1 unknown");
  await page.goto(`${site.url}/my-room`);
  await expect(heading(page, "Room A")).toBeVisible();
});

test("the roll gives siblings one code and their tags, and a full room and an undo go on the record", async ({
  open,
}) => {
  const { ministry, eventId, nook, rows } = await sundayMorning(site);
  const page = await open(ministry.adminEmail, `/events/${eventId}`);
  await page.getByRole("tab", { name: "Nook" }).click();
  await button(page, "Check in").click();
  await tick(page, "Mia Alvarez").click();
  await expect(group(page, "Claim code")).toContainText("for Mia");
  await tick(page, "Eli Alvarez").click();
  await button(page, "Let in anyway").click();

  const [code] = (await rows())[0].claimCodes;
  await expect(group(page, "Claim code")).toContainText(`for Eli and Mia${code}`);
  await button(page, "Print tags").click();
  await expect
    .poll(() => page.evaluate("printerState.getState().jobs.flatMap((job) => job.tags)"))
    .toMatchObject([{ first: "Eli", room: "Nook" }, { first: "Mia" }, { kind: "claim", code }]);

  await tick(page, "Mia Alvarez").click();
  await button(page, "Done").click();
  await button(page, "Record · 2").click();
  await expect(shown(page, "Eli Alvarez was let into Nook when it was full")).toBeVisible();
  await expect(shown(page, "Mia Alvarez's check-in to Nook was undone")).toBeVisible();
  await expect(shown(page, code)).toHaveCount(0);
  expect(await rows()).toMatchObject([{ roomId: nook.id, overCapacity: true }]);
});

test("a room sees kids coming, notices one who is overdue, and moves one next door", async ({ open }) => {
  const sunday = await sundayMorning(site);
  const { admin, printed, rowOf, mia, eli, nook } = sunday;
  const page = await openRoom(open, sunday);
  await expect(heading(page, "No kids yet")).toBeVisible();
  await admin.updatePerson({ id: mia.id, allergies: { from: null, to: "Peanuts. EpiPen in her bag." } });
  await printed([mia], { claimCode: "1111" });
  await printed([eli], { claimCode: "2222", at: minutesAgo(11) });

  await expect(group(page, "Incoming · 2")).toContainText("Allergy: Peanuts. EpiPen in her bag.");
  await expect(shown(page, "Look for")).toHaveText(/Not here yet\. Look for Eli/);
  await button(page, "Arrived: Mia Alvarez").click();
  await group(page, "In the room · 1")
    .getByRole("button", { name: /^Mia Alvarez/ })
    .click();
  await button(page, "Move").click();
  await radio(page, "Nook").click();

  await expect(group(page, "In the room")).toHaveCount(0);
  await expect.poll(() => rowOf(mia)).toMatchObject({ roomId: nook.id, arrivedAt: expect.any(String) });
});

test("at the door, a wrong code frees nobody, siblings may leave apart, and a tag works once", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { checkIn, notes, mia, eli } = sunday;
  const { claimCode } = await checkIn([mia, eli]);
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, "6660");
  await expect(page.getByRole("alert")).toContainText("Nobody was released");

  await scan(page, claimCode);
  await expect(group(page, "May collect")).toContainText("Rosa Alvarez");
  await tick(page, "Eli Alvarez").click();
  await button(page, "Release Mia").click();
  await expect(shown(page, "In the room · 1")).toBeVisible();
  await scan(page, claimCode);
  await button(page, "Release Eli").click();
  await expect(shown(page, "Checked out · 2")).toBeVisible();

  await scan(page, claimCode);
  await expect(page.getByRole("alert")).toContainText("That tag was already used");
  await expect.poll(() => kindsOf(notes)).toEqual(["mismatch", "mismatch", "mismatch"]);
});

test("offline, a room still checks codes, refuses a barred adult, and leaves a record on the kid", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { checkIn, bar, notes, rowOf, mia, marc } = sunday;
  await bar(mia, { name: "Marc Alvarez", parentId: marc.id });
  const { claimCode } = await checkIn([mia]);
  const page = await openRoom(open, sunday);
  await expect(shown(page, "Must not collect: Marc Alvarez")).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, "This list is from")).toBeVisible();

  await button(page, "Check out: Mia Alvarez").click();
  await scan(page, "6660");
  await expect(page.getByRole("alert")).toContainText("doesn't match Mia's");
  await scan(page, claimCode);
  await button(page, "Release Mia").click();
  await expect(page.getByRole("alert")).toContainText("Say who is collecting");
  await radio(page, "Marc Alvarez").click();
  await button(page, "Turn away and record").click();
  await expect(page.getByRole("alert")).toContainText("Do not release");
  await radio(page, "Rosa Alvarez").click();
  await button(page, "Release Mia").click();
  await expect(group(page, "Checked out · 1")).toBeVisible();
  expect(await rowOf(mia)).toMatchObject({ status: "checked_in" });

  await page.context().setOffline(false);
  await expect.poll(() => kindsOf(notes)).toEqual(["mismatch", "barred_adult", "named_adult"]);
  await page.goto(`${site.url}/families/people/${mia.id}`);
  await expect(group(page, "Check-in record")).toContainText(
    "Marc Alvarez came for Mia Alvarez and was refused",
  );
  await expect(group(page, /^Attendance$/)).toContainText(/Room A · In .* · Out /);
});

test("a tag that the room has not heard of needs a named adult, and its late check-in brings nobody back", async ({
  open,
}) => {
  const sunday = await sundayMorning(site);
  const { printed, rows, notes, mia } = sunday;
  const page = await openRoom(open, sunday);
  await button(page, "Scan or enter claim code").click();
  await scan(page, "4827");
  await button(page, "Find the kid by name").click();
  await page.getByRole("button", { name: /^Mia Alvarez/ }).click();
  await expect(shown(page, "Can't verify: match the letters and name the adult")).toBeVisible();
  await radio(page, "Someone else").click();
  await field(page, "Adult's full name").fill("Elena Ruiz");
  await button(page, "Release Mia").click();
  await expect(shown(page, "Mia checked out.")).toBeVisible();

  await printed([mia], { claimCode: "4827", at: minutesAgo(45) });
  expect(await rows()).toMatchObject([{ status: "checked_out", claimCodes: ["4827"] }]);
  expect(await notes()).toMatchObject([{ kind: "named_adult", adultName: "Elena Ruiz" }]);
});

test("a roll call runs offline from today's overview alone, with parents' phones but never a barred one's", async ({
  open,
}) => {
  const { ministry, admin, checkIn, bar, mia, eli, rosa, marc, nook } = await sundayMorning(site);
  await admin.updatePerson({ id: rosa.id, phone: "615 555 0142" });
  await admin.updatePerson({ id: marc.id, phone: "615 555 0177" });
  await bar(mia, { name: "Marc Alvarez", parentId: marc.id });
  await checkIn([mia]);
  await checkIn([eli], { roomId: nook.id });
  const page = await open(ministry.adminEmail, "/my-room");
  await expect(shown(page, "2 kids")).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole("button", { name: /^Room A/ }).click();
  await button(page, "Roll call").click();
  await expect(page.getByRole("button", { name: /^Call / })).toHaveText([/Rosa Alvarez\(615\) 555-0142/]);
  await tick(page, "Mia Alvarez").click();
  await page.getByRole("tab", { name: "All rooms" }).click();
  await expect(shown(page, "1 of 2 accounted for")).toBeVisible();
  await tick(page, "Eli Alvarez").click();
  await expect(shown(page, "All 2 accounted for")).toBeVisible();
});

test("a past event takes attendance offline, and shows the kid as not checked out", async ({
  open,
  ministry,
}) => {
  const event = await ministry.addEvent({ startsAt: minutesAgo(7 * 24 * 60) });
  await ministry.addKid();
  const page = await open(ministry.adminEmail, `/events/${event.id}`);
  await expect(heading(page, "No attendance was taken")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Check in").click();
  await tick(page, "Mia Alvarez").click();
  await button(page, "Done").click();
  await expect(group(page, "Everyone who attended")).toContainText("1Kids");
  await expect(shown(page, "Not checked out")).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ministry.admin.listAttendance({ eventId: event.id })).items)
    .toMatchObject([{ checkinAt: event.startsAt, claimCodes: [] }]);
});
