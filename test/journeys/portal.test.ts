import { buildStaffThreadPath } from "@lambkin/domain";
import { kid, newEmail, parent } from "@lambkin/server/test/ministry";
import {
  addGradeGroup,
  addPortalParent,
  announce,
  joinPortal,
  newMessage,
} from "@lambkin/server/test/portal";
import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { blockApi } from "../support/network";
import { signInOnScreen } from "../support/production";
import { site } from "../support/site";

const tab = (page, name) => page.getByRole("link", { name, exact: true });
const bubble = (page, text) => page.getByRole("listitem").filter({ hasText: text });

/** A parent's app, once it has registered for push. */
async function openWithPush(open, { email }) {
  const page = await open(email, "/account");
  await expect(shown(page, "Notifications are on")).toBeVisible();
  await tab(page, "News").click();
  return page;
}

/** Reloads the page and returns an array that collects the topics received on its socket. */
async function recordSocketTopics(page) {
  const topics = [];
  let isReady = false;
  page.on("websocket", (socket) =>
    socket.on("framereceived", ({ payload }) => {
      const message = JSON.parse(payload);
      if (message.type === "ready") isReady = true;
      if (message.type === "change") topics.push(...message.topics);
    }),
  );
  await page.reload();
  await expect.poll(() => isReady).toBe(true);
  return topics;
}

async function sendAnnouncement(page) {
  await button(page, "Send announcement").click();
  await button(page, "Send now").click();
}

async function addVolunteerParent(ministry) {
  const { email } = await ministry.addStaff();
  const family = await ministry.addFamily([parent("Sam", { email }), kid()]);
  return joinPortal(ministry, family.people[0]);
}

async function pushesOn(page) {
  await button(page, "Dev tools").click();
  await page.getByRole("radio", { name: "Pushes" }).click();
  return page.getByRole("dialog", { name: "Dev tools" });
}

async function write(page, message) {
  await field(page, "Message").fill(message);
  await button(page, "Send").click();
}

test("acceptance 12: a portal parent in the group gets a push and sees the announcement, and one outside doesn't", async ({
  open,
  ministry,
}) => {
  const [rosa, ada] = [
    await addPortalParent(ministry, "Rosa", { grade: 3 }),
    await addPortalParent(ministry, "Ada"),
  ];
  await ministry.addFamily([parent("Marc"), kid("Zoë", { grade: 3 })]);
  await addGradeGroup(ministry, 3);
  const [inside, outside] = [await openWithPush(open, rosa), await openWithPush(open, ada)];
  const outsideTopics = await recordSocketTopics(outside);

  const admin = await open(ministry.adminEmail, "/messages");
  await admin.getByRole("tab", { name: "Portal" }).click();
  await button(admin, "New announcement").click();
  await choose(admin, "To", "Grade 3");
  await expect(shown(admin, "Reaches 1 of 2 parents")).toBeVisible();
  await expect(admin.getByRole("group", { name: "Not on the portal" })).toContainText("Marc Alvarez");
  await field(admin, "Title").fill("Bible Sunday");
  await field(admin, "Announcement").fill("Come at <b>11</b>.");
  await button(admin, "Send announcement").click();
  await button(admin, "Send now").click();

  await expect(shown(inside, "1 new announcement")).toBeVisible();
  const pushes = await pushesOn(inside);
  await pushes.getByRole("button", { name: "You have a new announcement" }).click();
  await button(pushes, "Close").click();
  await expect(heading(inside, "Bible Sunday")).toBeVisible();
  await expect(shown(inside, "Come at <b>11</b>.")).toBeVisible();
  await expect(admin.getByRole("group", { name: "Have read it · 1" })).toContainText("Rosa Alvarez");

  await expect(shown(outside, "No announcements yet")).toBeVisible();
  await expect(await pushesOn(outside)).toContainText("No pushes yet");
  expect(outsideTopics).toEqual([]);
  await outside.goto(inside.url());
  await expect(heading(outside, "Not available")).toBeVisible();
  expect((await site.mailsTo(ada.email)).map(({ subject }) => subject)).toEqual([
    expect.stringContaining("invites you"),
  ]);
});

test("the portal switch shows Invited, then Joined after the first sign-in", async ({ open, ministry }) => {
  const rosa = parent("Rosa", { email: newEmail("rosa") });
  await ministry.addFamily([rosa, kid()]);
  const admin = await open(ministry.adminEmail, `/families/people/${rosa.id}`);
  const portalSwitch = admin.getByRole("switch", { name: "Parent portal" });
  await portalSwitch.click();
  await expect(portalSwitch).toContainText("Invited");
  await ministry.signIn(rosa.email);
  await expect(portalSwitch).toContainText("Joined");
});

test("turning the portal switch off signs out the parent's open app", async ({ open, ministry }) => {
  const rosa = await addPortalParent(ministry);
  const page = await open(rosa.email);
  await expect(shown(page, "No announcements yet")).toBeVisible();
  const admin = await open(ministry.adminEmail, `/families/people/${rosa.id}`);
  await admin.getByRole("switch", { name: "Parent portal" }).click();
  await button(admin, "Turn off").click();
  await expect(button(page, "Send code")).toBeVisible();
});

test("the link in a notice mail opens its announcement after sign-in", async ({ open, ministry }) => {
  const { email } = await addPortalParent(ministry);
  await announce(ministry);
  const findLinkPath = async () =>
    /\/announcements\/[\w-]+/.exec(JSON.stringify(await site.mailsTo(email)))?.[0];
  await expect.poll(findLinkPath).toBeDefined();

  const page = await open(null, await findLinkPath());
  await signInOnScreen(page, site, email);
  await expect(heading(page, "Picnic on Sunday")).toBeVisible();
});

test("the link in a mail to staff opens the conversation after sign-in", async ({ open, ministry }) => {
  const rosa = await addPortalParent(ministry);
  await rosa.client.messageStaff(newMessage("Grandma is collecting today."));
  const page = await open(null, buildStaffThreadPath(rosa.id));
  await signInOnScreen(page, site, ministry.adminEmail);
  await expect(bubble(page, "Grandma is collecting today.")).toBeVisible();
});

test("a parent's message counts as unread until staff open it", async ({ open, ministry }) => {
  const rosa = await addPortalParent(ministry);
  const page = await open(rosa.email, "/conversation");
  const admin = await open(ministry.adminEmail, "/messages");
  await write(page, "Is there club tonight?");
  await expect(bubble(page, "club tonight")).toContainText("Sent");

  await expect(tab(admin, "Messages")).toContainText("1");
  await admin.getByRole("tab", { name: "Portal · 1" }).click();
  await expect(admin.getByRole("radio", { name: "Conversations · 1" })).toBeChecked();
  await admin.getByRole("button", { name: "Rosa Alvarez" }).click();
  await expect(bubble(page, "club tonight")).toContainText("Read");
});

test("a reply written offline survives a reload and is sent once", async ({ open, ministry }) => {
  const rosa = await addPortalParent(ministry);
  await ministry.add("messageParent", { parentId: rosa.id, body: "Club is at 6:30." });
  const page = await open(rosa.email, "/conversation");
  await expect(bubble(page, "Club is at 6:30.")).toContainText("Hannah Reed");

  await blockApi(page);
  await write(page, "See you there");
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await page.reload();
  await expect(bubble(page, "See you there")).toContainText("Waiting to send");
  await page.unrouteAll();
  await expect(bubble(page, "See you there")).toContainText("Sent");
  expect((await ministry.admin.listThreads()).unread).toBe(1);
});

test("loading earlier messages keeps the scroll position", async ({ open, ministry }) => {
  const rosa = await addPortalParent(ministry);
  for (let index = 1; index <= 60; index++) await rosa.client.messageStaff(newMessage(`Note ${index}.`));
  const page = await open(rosa.email, "/conversation");
  await expect(bubble(page, "Note 60.")).toBeInViewport();
  await button(page, "Show earlier messages").click();
  await expect(bubble(page, "Note 1.")).toBeAttached();
  await expect(bubble(page, "Note 21.")).toBeInViewport();
});

test("retrying an announcement after a lost response and a reload sends it once", async ({
  open,
  ministry,
}) => {
  await addPortalParent(ministry);
  const admin = await open(ministry.adminEmail, "/messages/announcements/new");
  await expect(shown(admin, "Reaches 1 of 1 parent")).toBeVisible();
  await field(admin, "Title").fill("Snow day");
  await field(admin, "Announcement").fill("No club tonight.");
  await admin.route("**/api/v1/announcements", async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendAnnouncement(admin);
  await expect(admin.getByRole("alert")).toContainText("You're offline");

  await admin.unrouteAll();
  await waitForIdle(admin);
  await admin.reload();
  await sendAnnouncement(admin);
  await expect(heading(admin, "Snow day")).toBeVisible();
  expect((await ministry.admin.listAnnouncements()).items).toHaveLength(1);
});

test("a withdrawn announcement disappears from an open portal", async ({ open, ministry }) => {
  const { email } = await addPortalParent(ministry);
  const { id } = await announce(ministry);
  const page = await open(email, `/announcements/${id}`);
  await expect(heading(page, "Picnic on Sunday")).toBeVisible();
  await ministry.admin.withdrawAnnouncement({ id });
  await expect(heading(page, "Not available")).toBeVisible();
});

test("a volunteer who is a parent switches to the portal and back", async ({ open, ministry }) => {
  const { email } = await addVolunteerParent(ministry);
  const page = await open(email, "/settings");
  await page.getByRole("button", { name: "Switch to the parent portal" }).click();
  await expect(page.getByRole("navigation").getByRole("link")).toContainText(["News", "Messages", "Account"]);
  await tab(page, "Account").click();
  await page.getByRole("button", { name: "Switch to the team's app" }).click();
  await expect(tab(page, "Families")).toBeVisible();
});

test("a push tapped in the staff app opens the volunteer's own conversation", async ({ open, ministry }) => {
  const sam = await addVolunteerParent(ministry);
  const page = await open(null);
  const registration = page.waitForResponse("**/portal/notices/push");
  await page.goto(`${site.url}/?as=${sam.email}`);
  await registration;

  await ministry.add("messageParent", { parentId: sam.id, body: "Mia left her coat." });
  const pushes = await pushesOn(page);
  await pushes.getByRole("button", { name: "You have a new message" }).click();
  await button(pushes, "Close").click();
  await expect(bubble(page, "Mia left her coat.")).toBeVisible();
});
