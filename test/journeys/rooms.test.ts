import { kid } from "@lambkin/server/test/ministry";
import { minutesAgo, sundayMorning } from "@lambkin/server/test/sunday";
import { button, expect, heading, shown, test } from "../support/fixtures";
import { disconnectNetwork } from "../support/network";
import { group, openRoom, radio, tick } from "../support/rooms";
import { site } from "../support/site";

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
  await expect(button(page, "I'm serving here")).toHaveCount(0);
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
  await button(page, "Event log · 2").click();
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
  await disconnectNetwork(page);

  await page.getByRole("button", { name: /^Room A/ }).click();
  await button(page, "Roll call").click();
  await expect(page.getByRole("button", { name: /^Call / })).toHaveText([/Rosa Alvarez\(615\) 555-0142/]);
  await tick(page, "Mia Alvarez").click();
  await page.getByRole("tab", { name: "All rooms" }).click();
  await expect(shown(page, "1 of 2 accounted for")).toBeVisible();
  await button(page, "Who's left?").click();
  await expect(page.getByRole("checkbox")).toHaveText([/Eli Alvarez/]);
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
  await disconnectNetwork(page);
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

test("siblings who are ticked before the first response share one code", async ({ open }) => {
  const sunday = await sundayMorning(site);
  const page = await openRoom(open, sunday);
  await button(page, "Check in").click();
  const tickSiblingFirst = (route) =>
    tick(page, "Eli Alvarez")
      .click()
      .then(() => route.continue());
  await page.route("**/check-ins", tickSiblingFirst, { times: 1 });
  await tick(page, "Mia Alvarez").click();

  await expect.poll(sunday.rows).toHaveLength(2);
  const [first, second] = await sunday.rows();
  expect(second.checkInId).toBe(first.checkInId);
});
