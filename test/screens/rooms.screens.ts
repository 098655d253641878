import { dateIn, shiftDate } from "@lambkin/domain";
import { clientFor } from "@lambkin/server/test/client";
import { kid, parent } from "@lambkin/server/test/ministry";
import { minutesAgo, sundayMorning } from "@lambkin/server/test/sunday";
import { button, expect, field, shown } from "../support/fixtures";
import { disconnectNetwork } from "../support/network";
import { logins, shoot } from "../support/shoot";
import { site } from "../support/site";

/** The demo's event that is open now, and its room for grades 1 to 3. */
async function demoPaths() {
  const admin = clientFor(site.url, await site.signIn(logins.admin));
  const [now, today] = [new Date().toISOString(), dateIn("UTC", new Date())];
  const { items } = await admin.listEvents({
    from: shiftDate(today, { days: -2 }),
    to: shiftDate(today, { days: 1 }),
  });
  const event = `/events/${items.find(({ startsAt, endsAt }) => startsAt <= now && now < endsAt).id}`;
  const { rooms } = await admin.getSetup();
  return {
    event,
    rollCall: `${event}/roll-call`,
    room: `${event}/rooms/${rooms.find((room) => room.minGrade === 1).id}`,
  };
}

function shootDemo(name, screen, act) {
  shoot(name, async ({ open }) => {
    const page = await open(logins.admin, (await demoPaths())[screen]);
    await act?.(page);
    return page;
  });
}

/** A morning on which everything went wrong. */
function shootTrouble(name, pathOf, act) {
  shoot(name, async ({ open }) => {
    const sunday = await sundayMorning(site);
    const { ministry, printed, checkOut, bar, mia, eli, marc, nook } = sunday;
    await bar(mia, { name: "Marc Alvarez", parentId: marc.id, note: "Court order on file." });
    await printed([mia, eli], { roomId: nook.id, claimCode: "1111", at: minutesAgo(14) });
    await printed([eli], { roomId: nook.id, claimCode: "2222" });
    await checkOut([mia], { claimCode: "3333" });
    const page = await open(ministry.adminEmail, pathOf(sunday));
    await act(page);
    return page;
  });
}
const inNook = ({ eventId, nook }) => `/events/${eventId}/rooms/${nook.id}`;

const enterCode = (code) => async (page) => {
  await button(page, "Scan or enter claim code").click();
  await field(page, "Claim code").fill(code);
};

shootDemo("event", "event");
shootDemo("room", "room");
shootDemo("room-kid", "room", (page) => page.getByRole("button", { name: /^Sofia Alvarez/ }).click());
shootDemo("room-staff", "room", (page) => button(page, "Change who is serving").click());
shootDemo("roll-call", "rollCall", (page) => page.getByRole("checkbox").first().click());
shoot("my-room", ({ open }) => open("noel@example.org", "/my-room"));
shoot("my-room-quiet-day", async ({ open, ministry }) => {
  await ministry.addEvent({ startsAt: minutesAgo(-3 * 24 * 60) });
  return open(ministry.adminEmail, "/my-room");
});
shoot("event-empty", async ({ open, ministry }) =>
  open(ministry.adminEmail, `/events/${(await ministry.addEvent()).id}`),
);

shoot("room-roll", async ({ open }) => {
  const sunday = await sundayMorning(site);
  await sunday.ministry.addKid("Zoë", { last: "Núñez", grade: 2, allergies: "Dairy" });
  const page = await open(sunday.ministry.adminEmail, inNook(sunday));
  await button(page, "Check in").click();
  await page.getByRole("checkbox", { name: "Mia" }).click();
  await expect(button(page, "Print tags")).toBeVisible();
  return page;
});

shootTrouble("room-offline", inNook, async (page) => {
  await expect(shown(page, "Two tags")).toBeVisible();
  await disconnectNetwork(page);
});
shootTrouble("check-out-mismatch", inNook, enterCode("6660"));
shootTrouble("check-out-name-the-adult", inNook, enterCode("1111"));
shootTrouble("check-out-unlisted", inNook, async (page) => {
  await enterCode("6660")(page);
  await button(page, "Find the kid by name").click();
  await button(page, "The kid isn't listed").click();
});
shootTrouble(
  "event-record",
  ({ eventId }) => `/events/${eventId}`,
  (page) => button(page, "Event log · 3").click(),
);

/** A kid with long names and every care note, checked in to a room with a long name. */
async function openWithLongNames(open, getPath) {
  const sunday = await sundayMorning(site);
  const { ministry, admin, nook } = sunday;
  await admin.updateRoom({ id: nook.id, name: "Fellowship Hall East, Upper Elementary Explorers" });
  const longName = { last: "Featherstonehaugh-Cholmondeley" };
  const careNotes = { allergies: "Tree nuts", specialNeeds: "Needs a quiet corner after loud songs." };
  const { people } = await ministry.addFamily([
    kid("Maximiliana Guadalupe", { ...longName, ...careNotes }),
    parent("Wilhelmina", longName),
  ]);
  const { claimCode } = await sunday.checkIn(people.slice(0, 1), { roomId: nook.id });
  return { page: await open(ministry.adminEmail, getPath(sunday)), claimCode };
}

shoot("event-long-names", async ({ open }) => {
  const { page } = await openWithLongNames(open, ({ eventId }) => `/events/${eventId}`);
  return page;
});
shoot("check-out-match", async ({ open }) => {
  const { page, claimCode } = await openWithLongNames(open, inNook);
  await enterCode(claimCode)(page);
  return page;
});
