import { logins, shoot } from "../support/shoot";

shoot("home", ({ open }) => open(logins.admin));
shoot("home-volunteer", ({ open }) => open(logins.volunteer));
shoot(
  "home-new-ministry",
  async ({ open, ministry }) => (await ministry.addRoom()) && open(ministry.adminEmail),
);
