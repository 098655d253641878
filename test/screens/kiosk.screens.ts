import { kioskCheckIn, pairKiosk } from "@lambkin/server/test/kiosk";
import { kid, parent } from "@lambkin/server/test/ministry";
import { button, field } from "../support/fixtures";
import { asLeader, checkIn, confirmKids, kidCard, lock, tablet } from "../support/kiosk";
import { disconnectNetwork } from "../support/network";
import { logins, shoot } from "../support/shoot";
import { site } from "../support/site";

shoot("kiosk-setup", ({ open }) => open(logins.admin, "/kiosk"));
shoot("kiosk-setup-empty", ({ open, ministry }) => open(ministry.adminEmail, "/kiosk"));
shoot("settings-printer", ({ open }) => open(logins.admin, "/settings/printer"));
shoot("settings-kiosk-pin", ({ open }) => open(logins.admin, "/settings/kiosk-pin"));
shoot("settings-kiosks", ({ open }) => open(logins.admin, "/settings/kiosks"));

shoot("home-stray-check-ins", async ({ open, ministry }) => {
  const kiosk = await pairKiosk(site, ministry);
  await kiosk.kioskCheckIn(kioskCheckIn(await ministry.addEvent(), [kid()], { printed: true }));
  const page = await open(ministry.adminEmail);
  await button(page, "Dismiss Mia Alvarez").waitFor();
  return page;
});

/** A locked kiosk, and a family on 0142 with a kid to check in, one whose room is full, and one who is in. */
function shootKiosk(name, reach = () => {}) {
  shoot(name, async ({ open, ministry }) => {
    const older = await ministry.addRoom({ name: "Grades 1–5", minGrade: 1, maxGrade: 5 });
    const younger = await ministry.addRoom({ name: "Pre-K and K", minGrade: -1, maxGrade: 0, capacity: 1 });
    const event = await ministry.addEvent({ roomIds: [younger.id, older.id] });
    const kids = Object.entries({ Ruby: 2, Theo: 0, Max: -1 }).map(([first, grade]) =>
      kid(first, { last: "Chen", grade }),
    );
    await ministry.addFamily([parent("Amy", { last: "Chen", phone: "615-555-0142" }), ...kids]);
    await ministry.addKid("Lily", { last: "Cherry" });
    await ministry.checkIn(event, [kids[2]]);

    const page = await lock(await open(ministry.adminEmail, "/kiosk", tablet));
    // No screen may clear itself while it is being pictured.
    await page.evaluate(
      "{ const set = setTimeout; globalThis.setTimeout = (run, ms) => (ms >= 10000 ? 0 : set(run, ms)); 0 }",
    );
    return (await reach(page, { open, ministry, event })) ?? page;
  });
}

shootKiosk("kiosk-welcome");

shootKiosk("kiosk-surname", async (page) => {
  await button(page, "Search by last name").click();
  await field(page, "Last name").fill("Ch");
});

shootKiosk("kiosk-kids", async (page) => {
  await disconnectNetwork(page);
  await page.keyboard.type("0142");
  await kidCard(page, "Ruby").getByRole("checkbox").click();
});

shootKiosk("kiosk-rooms", async (page) => {
  await page.keyboard.type("0142");
  await button(page, "Change room").click();
});

/** Adds a second family on 0142, with long names, and searches for those digits. */
async function searchSharedDigits(page, { ministry }) {
  const last = "Featherstonehaugh-Oyelaran";
  const gradeByName = { Bartholomew: 3, "Maximiliana-Josephine": 1, Christopher: 0, Anastasia: null };
  const kids = Object.entries(gradeByName).map(([first, grade]) => kid(first, { last, grade }));
  await ministry.addFamily([parent("Ada", { last, phone: "629-555-0142" }), ...kids]);

  // The last name search shows when the roster has synced.
  await button(page, "Search by last name").click();
  await field(page, "Last name").fill("Fe");
  await page.getByText(last).waitFor();
  await button(page, "Start over").click();
  await page.keyboard.type("0142");
}

shootKiosk("kiosk-families", searchSharedDigits);

shootKiosk("kiosk-long-names", async (page, fixtures) => {
  await searchSharedDigits(page, fixtures);
  await page.getByRole("button", { name: /^Featherstonehaugh/ }).click();
  await kidCard(page, "Maximiliana-Josephine").getByRole("checkbox").click();
});

shootKiosk("kiosk-service", async (page, { ministry, event: { eventTypeId, roomIds } }) => {
  await ministry.addEvent({
    eventTypeId,
    roomIds,
    startsAt: new Date(Date.now() + 45 * 60_000).toISOString(),
  });
  await page.getByText(/M and \d/).waitFor();
  await page.keyboard.type("0142");
});

shootKiosk("kiosk-done", async (page) => {
  await page.keyboard.type("0142");
  await confirmKids(page, ["Ruby"]);
});

shootKiosk("kiosk-code", async (page) => {
  await page.keyboard.type("0142");
  await confirmKids(page, ["Ruby"]);
  await button(page, "Tags didn't print?").click();
});

shootKiosk("kiosk-guest", (page) => button(page, "We're new").click());
shootKiosk("kiosk-pin", (page) => button(page, "Leaders").click());
shootKiosk("kiosk-menu", (page) => asLeader(page));
shootKiosk("kiosk-switch-event", (page) => asLeader(page, "Switch event"));
shootKiosk("kiosk-reprint", (page) => checkIn(page, ["Ruby"]).then(() => asLeader(page, "Reprint tags")));

shootKiosk("kiosk-closed", async (page, { ministry, event }) => {
  await ministry.admin.updateEvent({ eventId: event.id, cancelled: true });
  await page.getByText("Check-in is closed").waitFor();
});

shootKiosk("kiosk-revoked", async (page, { ministry: { admin } }) => {
  await admin.revokeKiosk((await admin.listKiosks()).items[0]);
  await button(page, "Sign in as an admin").waitFor();
});
