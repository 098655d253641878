import { logins, shoot } from "../support/shoot";

shoot("settings", ({ open }) => open(logins.admin, "/settings"));
shoot("settings-rooms", ({ open }) => open(logins.admin, "/settings/rooms"));

shoot("settings-room", async ({ open }) => {
  const page = await open(logins.admin, "/settings/rooms");
  await page.getByRole("button", { name: "Nursery" }).click();
  return page;
});
