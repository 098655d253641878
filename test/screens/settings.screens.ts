import { button, expect, field, shown } from "../support/fixtures";
import { disconnectNetwork } from "../support/network";
import { logins, shoot } from "../support/shoot";

const openAndClick =
  (path, ...buttonNames) =>
  async ({ open }) => {
    const page = await open(logins.admin, path);
    for (const name of buttonNames) await page.getByRole("button", { name }).click();
    return page;
  };

shoot("settings", openAndClick("/settings"));
shoot("settings-volunteer", ({ open }) => open(logins.volunteer, "/settings"));
shoot("settings-profile", openAndClick("/settings", /^Hannah Reed/));
shoot("settings-ministry", openAndClick("/settings/ministry"));
shoot("settings-ministry-delete", openAndClick("/settings/ministry", "Delete this ministry"));
shoot("settings-rooms", openAndClick("/settings/rooms"));
shoot("settings-room", openAndClick("/settings/rooms", "Nursery"));
shoot("settings-room-in-use", openAndClick("/settings/rooms", "Nursery", "Delete room"));
shoot("settings-room-order", openAndClick("/settings/rooms", "Change the order"));
shoot("settings-event-type", openAndClick("/settings/event-types", "Sunday"));
shoot("settings-tags", openAndClick("/settings/tags"));
shoot("settings-staff", openAndClick("/settings/staff"));
shoot("settings-staff-invite", openAndClick("/settings/staff", /^Invite$/));
shoot("settings-staff-member", openAndClick("/settings/staff", "Noel Park"));

shoot("unsent-changes", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/tags");
  await button(page, "Add a tag").click();
  await disconnectNetwork(page);
  await field(page, "Name").fill("Choir");
  await button(page, "Save").click();
  await ministry.addTag("Choir");
  await page.context().setOffline(false);
  await shown(page, "needs a look").click();
  await expect(page.getByRole("status")).toHaveCount(0);
  return page;
});
