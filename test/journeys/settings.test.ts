import { newEmail } from "@lambkin/server/test/ministry";
import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { signInOnScreen } from "../support/production";
import { site } from "../support/site";

test("someone waiting for an invite gets one, sees only a volunteer's settings, and is out once disabled", async ({
  open,
  ministry,
}) => {
  const email = newEmail("sam");
  const sam = await open(null);
  await signInOnScreen(sam, site, email);
  await button(sam, "I'm waiting for an invite").click();

  const admin = await open(ministry.adminEmail);
  await admin.getByRole("button", { name: "Invite your team" }).click();
  await button(admin, "Invite").click();
  await field(admin, "Name").fill("Sam Lee");
  await button(admin, "Send invitation").click();
  await expect(admin.getByRole("alert")).toContainText("Enter an email");
  await field(admin, "Email").fill(email.toUpperCase());
  await button(admin, "Send invitation").click();

  await sam.getByRole("button", { name: "Grace Kids Volunteer" }).click();
  await button(sam, "Settings").click();
  await expect(shown(sam, email)).toBeVisible();
  await expect(shown(sam, "Event types")).toHaveCount(0);

  await admin.getByRole("group", { name: "Serving · 2" }).getByRole("button", { name: "Sam Lee" }).click();
  await button(admin, "Disable").click();
  await button(admin.getByRole("dialog", { name: "Disable Sam Lee?" }), "Disable").click();
  await expect(field(sam, "Email")).toHaveValue(email);
});

test("an admin reorders and archives rooms, renames the ministry, can't leave it adminless, and deletes it", async ({
  open,
  ministry,
}) => {
  const [nursery] = [await ministry.addRoom({ name: "Nursery" }), await ministry.addRoom({ name: "Loft" })];
  await ministry.addEvent({ roomIds: [nursery.id] });
  const page = await open(ministry.adminEmail, "/settings");

  await page.getByRole("button", { name: "Rooms 2 rooms" }).click();
  await button(page, "Change the order").click();
  await button(page, "Move Loft up").click();
  await button(page, "Close").click();
  await page.getByRole("button", { name: "Nursery" }).click();
  await button(page, "Delete room").click();
  await expect(shown(page, "It's used by 1 event.")).toBeVisible();
  await button(page, "Archive").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect((await ministry.admin.getSetup()).rooms).toMatchObject([
    { name: "Loft" },
    { name: "Nursery", archived: true },
  ]);

  await page.goBack();
  await page.getByRole("button", { name: /^Grace Kids/ }).click();
  await field(page, "Name").fill("Hope Kids");
  await button(page, "Save").click();
  await button(page, "Delete my account").click();
  await button(page.getByRole("dialog"), "Delete my account").click();
  await expect(shown(page, "Hope Kids needs an admin")).toBeVisible();

  await page.getByRole("button", { name: /^Hope Kids/ }).click();
  await button(page, "Delete this ministry").click();
  await field(page, "Ministry name").fill("Hope Kids");
  await button(page, "Delete everything").click();
  await expect(heading(page, "Welcome to Lambkin")).toBeVisible();
});

test("signing out with a change unsent asks first, and the device then stays signed out", async ({
  open,
  ministry,
}) => {
  const page = await open(ministry.adminEmail, "/settings");
  await page.getByRole("button", { name: /^Hannah Reed/ }).click();
  await page.context().setOffline(true);
  await field(page, "Name").fill("Hannah Cole");
  await button(page, "Save").click();
  await expect(page.getByRole("button", { name: /^Hannah Cole/ })).toBeVisible();

  await button(page, "Sign out").click();
  await expect(heading(page, "Discard 1 unsent change?")).toBeVisible();
  await button(page, "Discard").click();
  await expect(heading(page, "Welcome to Lambkin")).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(heading(page, "Welcome to Lambkin")).toBeVisible();
  expect((await ministry.admin.getSetup()).staff).toMatchObject([{ name: "Hannah Reed" }]);
});
