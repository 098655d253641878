import { kid, newEmail, parent } from "@lambkin/server/test/ministry";
import { addGradeGroup, addPortalParent, announce, joinPortal } from "@lambkin/server/test/portal";
import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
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
  await outside.goto(inside.url());
  await expect(heading(outside, "Not available")).toBeVisible();
  expect((await site.mailsTo(ada.email)).map(({ subject }) => subject)).toEqual([
    expect.stringContaining("invites you"),
  ]);
});

test("an invited parent follows a notice mail through sign-in, and is out once the switch is off", async ({
  open,
  ministry,
}) => {
  const rosa = parent("Rosa", { email: newEmail("rosa") });
  await ministry.addFamily([rosa, kid()]);
  const admin = await open(ministry.adminEmail, `/families/people/${rosa.id}`);
  const portal = admin.getByRole("switch", { name: "Parent portal" });
  await portal.click();
  await expect(portal).toContainText("Invited");

  const mailed = async (pattern) => {
    const find = async () =>
      (await site.mailsTo(rosa.email)).map(({ text }) => pattern.exec(text)?.[0]).find(Boolean);
    await expect.poll(find).toBeTruthy();
    return find();
  };
  await announce(ministry);
  const page = await open(null, await mailed(/\/announcements\/\S+/));
  await field(page, "Email").fill(rosa.email);
  await button(page, "Send code").click();
  await field(page, "Code").fill(await mailed(/^\d{6}$/m));
  await expect(heading(page, "Picnic on Sunday")).toBeVisible();
  await expect(portal).toContainText("Joined");

  await portal.click();
  await button(admin, "Turn off").click();
  await expect(button(page, "Send code")).toBeVisible();
});

test("a conversation is live, with unread counts and read marks, and a reply waits offline", async ({
  open,
  ministry,
}) => {
  const rosa = await addPortalParent(ministry);
  const [page, admin] = [
    await open(rosa.email, "/conversation"),
    await open(ministry.adminEmail, "/messages"),
  ];
  await write(page, "Is there club tonight?");
  await expect(bubble(page, "club tonight")).toContainText("Sent");

  await expect(tab(admin, "Messages")).toContainText("1");
  await admin.getByRole("tab", { name: "Portal · 1" }).click();
  await admin.getByRole("radio", { name: "Conversations · 1" }).click();
  await admin.getByRole("button", { name: "Rosa Alvarez" }).click();
  await expect(bubble(page, "club tonight")).toContainText("Read");
  await write(admin, "Yes, at 6:30.");
  await expect(bubble(page, "Yes, at 6:30.")).toContainText("Hannah Reed");
  await expect(bubble(admin, "Yes, at 6:30.")).toContainText("Read");

  await page.route("**/api/**", (request) => request.abort());
  await write(page, "See you there");
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await page.reload();
  await expect(bubble(page, "See you there")).toContainText("Waiting to send");
  await page.unrouteAll();
  await expect(bubble(page, "See you there")).toContainText("Read");
  await expect(bubble(admin, "See you there")).toHaveCount(1);
});

test("an announcement written offline is kept, sent later, and can be withdrawn from an open portal", async ({
  open,
  ministry,
}) => {
  const page = await open((await addPortalParent(ministry)).email);
  const admin = await open(ministry.adminEmail, "/messages/announcements/new");
  const send = () =>
    button(admin, "Send announcement")
      .click()
      .then(() => button(admin, "Send now").click());
  await expect(shown(admin, "Reaches 1 of 1 parent")).toBeVisible();
  await admin.route("**/api/**", (request) => request.abort());
  await field(admin, "Title").fill("Snow day");
  await field(admin, "Announcement").fill("No club tonight.");
  await send();
  await expect(admin.getByRole("alert")).toContainText("You're offline");

  await admin.unrouteAll();
  await admin.reload();
  await send();
  await page.getByRole("button", { name: "Snow day" }).click();
  await button(admin, "Withdraw").click();
  await button(admin, "Withdraw it").click();
  await expect(heading(page, "Not available")).toBeVisible();
});

test("a volunteer who is a parent switches sides, and a tapped push switches for them", async ({
  open,
  ministry,
}) => {
  const { email, client } = await ministry.addStaff();
  const [sam] = (await ministry.addFamily([parent("Sam", { email }), kid()])).people;
  await joinPortal(ministry, sam);
  const page = await open(email, "/settings");
  await page.getByRole("button", { name: "Switch to the parent portal" }).click();
  await expect(page.getByRole("navigation").getByRole("link")).toContainText(["News", "Messages", "Account"]);
  await tab(page, "Account").click();
  await expect(shown(page, "Notifications are on")).toBeVisible();
  await page.getByRole("switch", { name: "Email me" }).click();
  await expect.poll(async () => (await client.getNoticeSettings()).mail).toBe(false);
  await page.getByRole("button", { name: "Switch to the team's app" }).click();
  await expect(tab(page, "Families")).toBeVisible();

  await ministry.add("messageParent", { parentId: sam.id, body: "Mia left her coat." });
  const pushes = await pushesOn(page);
  await pushes.getByRole("button", { name: "You have a new message" }).click();
  await button(pushes, "Close").click();
  await expect(bubble(page, "Mia left her coat.")).toBeVisible();
});
