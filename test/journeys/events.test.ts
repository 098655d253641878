import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { blockApi } from "../support/network";

const march = { from: "2027-03-01", to: "2027-03-31" };
const day = (page, name) => page.getByRole("button", { name: new RegExp(`March ${name}`) });

async function change(page, event, how) {
  await button(page, `Change ${event}`).click();
  await button(page, how).click();
}

test("two weekly services are planned, then edited, cancelled, restored and deleted", async ({
  open,
  ministry,
}) => {
  const [loft] = [await ministry.addRoom({ name: "Loft" }), await ministry.addRoom({ name: "Hall" })];
  await ministry.addEvent({ startsAt: "2027-02-28T14:30:00Z", roomIds: [loft.id] });
  const list = async () => (await ministry.admin.listEvents(march)).items;
  const page = await open(ministry.adminEmail, "/events?date=2027-02-07");
  await button(page, "Next month").click();
  await button(page, "New event").click();

  await expect(field(page, "Service time")).toHaveValue("08:30");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["Loft"]);
  await page.getByRole("checkbox", { name: "Loft" }).click();
  await field(page, "Length, in minutes").fill("0");
  await button(page, "Add another service").click();
  await button(page, "Create event").click();
  await expect(page.getByRole("alert")).toContainText([
    "Enter a time.",
    "after the start",
    "at least one room",
  ]);

  await field(page, "Service time 2").fill("11:00");
  await field(page, "Length, in minutes").fill("75");
  await page.getByRole("checkbox", { name: "Hall" }).click();
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await field(page, "Until").fill(march.to);
  await expect(shown(page, "4 Sundays, 8 events in all")).toBeVisible();
  await button(page, "Create event").click();

  await day(page, "14, 2 events").click();
  await change(page, "Sunday · 8:30 AM", "Edit event");
  await page.getByRole("radio", { name: "This and following" }).click();
  await field(page, "Service time").fill("09:00");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await waitForIdle(page);
  const early = (await list()).filter((_event, position) => position % 2 === 0);
  expect(early.map(({ startsAt }) => startsAt.slice(8, 16))).toEqual([
    "07T14:30",
    "14T14:00",
    "21T14:00",
    "28T14:00",
  ]);

  await change(page, "Sunday · 11:00 AM", "Cancel event");
  await button(page, "Cancel this event").click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  await change(page, "Sunday · 11:00 AM", "Restore event");
  await button(page, "Restore this event").click();
  await expect(shown(page, /^Cancelled$/)).toHaveCount(0);

  await ministry.checkIn(early[2], [await ministry.addKid()]);
  await change(page, "Sunday · 9:00 AM", "Delete event");
  await expect(shown(page, "1 event will go. No attendance has been taken.")).toBeVisible();
  await page.getByRole("radio", { name: "This and following" }).click();
  await expect(shown(page, "3 events will go, with 1 kid check-in")).toBeVisible();
  await button(page, "Delete these events").click();
  await expect(day(page, "28, 1 event")).toBeVisible();
  await expect.poll(list).toHaveLength(5);
});

test("an event made offline shows on the calendar, opens, and arrives once", async ({ open, ministry }) => {
  await Promise.all([ministry.addEventType("Club"), ministry.addRoom()]);
  const page = await open(ministry.adminEmail, "/events?date=2027-03-10");
  await expect(shown(page, "No events on this day")).toBeVisible();
  await blockApi(page);

  await button(page, "Add one").click();
  await field(page, "Service time").fill("19:00");
  await page.getByRole("switch", { name: "Repeat weekly" }).dblclick();
  await button(page, "Create event").click();
  await expect(day(page, "10, 1 event")).toBeVisible();
  await page.getByRole("button", { name: /^Club · 7:00 PM/ }).click();
  await expect(heading(page, "Events")).toHaveCount(0);
  await expect(shown(page, "Room A").first()).toBeVisible();

  await page.unrouteAll();
  await expect
    .poll(async () => (await ministry.admin.listEvents(march)).items)
    .toMatchObject([{ date: "2027-03-10", startsAt: "2027-03-11T01:00:00.000Z" }]);
});

test("a weekly plan warns where a later week is already on the calendar", async ({ open, ministry }) => {
  await ministry.addEvent({ startsAt: "2027-04-04T14:00:00Z" });
  const page = await open(ministry.adminEmail, "/events/new?date=2027-03-07");
  await page.getByRole("switch", { name: "Repeat weekly" }).click();
  await expect(shown(page, "Sunday · 9:00 AM is already on the calendar for Apr 4.")).toBeVisible();
});

test("cancelling an event says how much attendance will stop counting", async ({ open, ministry }) => {
  await ministry.checkIn(await ministry.addEvent({ startsAt: "2025-03-02T15:00:00Z" }), [
    await ministry.addKid(),
  ]);
  const page = await open(ministry.adminEmail, "/events?date=2025-03-02");
  await change(page, "Sunday · 9:00 AM", "Cancel event");
  await expect(shown(page, "1 kid check-in will stop counting toward streaks.")).toBeVisible();
});

test("Home shows a new event whose attendance was requested before the event was saved", async ({
  open,
  ministry,
}) => {
  await ministry.addEventType();
  await ministry.addRoom();
  const page = await open(ministry.adminEmail);
  const attendanceNotFound = page.waitForResponse(
    (response) => response.url().endsWith("/attendance") && response.status() === 404,
  );
  await page.route("**/event-plans", (route) => attendanceNotFound.then(() => route.continue()));
  await page.getByRole("button", { name: "Plan an event" }).click();
  await button(page, "Create event").click();
  await heading(page, "Events").waitFor();
  await page.getByRole("link", { name: "Home" }).click();
  await expect(page.getByRole("group", { name: "Sunday · 9:00 AM" })).toContainText("Room A");
});
