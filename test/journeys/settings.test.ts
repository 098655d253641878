import { newEmail } from "@lambkin/server/test/ministry";
import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { signInOnScreen } from "../support/production";
import { site } from "../support/site";

const getRooms = async ({ admin }) => (await admin.getSetup()).rooms;

test("a user who is waiting for an invitation receives it live and joins", async ({ open, ministry }) => {
  const email = newEmail("sam");
  const invitee = await open(null);
  await signInOnScreen(invitee, site, email);
  await button(invitee, "I'm waiting for an invite").click();

  const admin = await open(ministry.adminEmail, "/settings/staff");
  await button(admin, "Invite").click();
  await field(admin, "Name").fill("Sam Lee");
  await field(admin, "Email").fill(email.toUpperCase());
  await button(admin, "Send invitation").click();

  await invitee.getByRole("button", { name: "Grace Kids Volunteer" }).click();
  await expect(admin.getByRole("group", { name: "Serving · 2" })).toContainText("Sam Lee");
});

test("disabling a volunteer signs out their open app", async ({ open, ministry }) => {
  const { email } = await ministry.addStaff();
  const volunteer = await open(email, "/settings");
  await expect(shown(volunteer, email)).toBeVisible();

  const admin = await open(ministry.adminEmail, "/settings/staff");
  await admin.getByRole("button", { name: "Sam Lee" }).click();
  await button(admin, "Disable").click();
  await button(admin.getByRole("dialog", { name: "Disable Sam Lee?" }), "Disable").click();
  await expect(field(volunteer, "Email")).toHaveValue(email);
});

test("moving a room up saves the new order", async ({ open, ministry }) => {
  await ministry.addRoom({ name: "Nursery" });
  await ministry.addRoom({ name: "Loft" });
  const page = await open(ministry.adminEmail, "/settings/rooms");
  await button(page, "Change the order").click();
  await button(page, "Move Loft up").click();
  await expect.poll(() => getRooms(ministry)).toMatchObject([{ name: "Loft" }, { name: "Nursery" }]);
});

test("deleting a room in use names its uses and archives it", async ({ open, ministry }) => {
  const room = await ministry.addRoom({ name: "Nursery" });
  await ministry.addEvent({ roomIds: [room.id] });
  const page = await open(ministry.adminEmail, "/settings/rooms");
  await page.getByRole("button", { name: "Nursery" }).click();
  await button(page, "Delete room").click();
  await expect(shown(page, "It's used by 1 event.")).toBeVisible();
  await button(page, "Archive").click();
  await expect.poll(() => getRooms(ministry)).toMatchObject([{ name: "Nursery", archived: true }]);
});

test("a new time zone is saved after a warning about event times", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/ministry");
  await page.getByRole("button", { name: /^Time zone/ }).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("Auckland");
  await page.getByRole("dialog").getByRole("radio", { name: "Auckland" }).click();
  await expect(shown(page, "Check your events afterwards.")).toBeVisible();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await ministry.admin.getAccount()).current.ministry.timezone)
    .toBe("Pacific/Auckland");
});

test("deleting the ministry returns its admin to sign-in", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/ministry");
  await button(page, "Delete this ministry").click();
  await field(page, "Ministry name").fill("Grace Kids");
  await button(page, "Delete everything").click();
  await expect(heading(page, "Welcome to Lambkin")).toBeVisible();
  await expect(ministry.admin.getSetup()).rejects.toMatchObject({ status: 401 });
});

test("an admin turns off mail about unread messages", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings");
  await page.getByRole("switch", { name: "Email me" }).click();
  await expect.poll(() => ministry.admin.getNoticeSettings()).toMatchObject({ mail: { staff: false } });
});
