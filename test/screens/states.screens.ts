import { expect, shown } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";

const failureModes = {
  failed: {
    respond: (route) =>
      route.fulfill({
        status: 500,
        contentType: "application/problem+json",
        json: { status: 500, code: "server_error", detail: "Something went wrong on our side. Try again." },
      }),
    expectedText: "Something went wrong on our side",
  },
  offline: { respond: (route) => route.abort(), expectedText: "when you're back online" },
};

/** Every API route except the two that the app needs to show its navigation. */
const sectionRoutes = /\/api\/v1\/(?!me$|setup$)/;

/** Shoots `path` on a device with no cached data, where every read ends in `failureModes[mode]`. */
function shootFailure(name, path, mode) {
  shoot(`state-${name}-${mode}`, async ({ open }) => {
    const { respond, expectedText } = failureModes[mode];
    const page = await open(null);
    await page.route(sectionRoutes, respond);
    await page.goto(new URL(`${path}?as=${logins.admin}`, page.url()).href);
    await expect(shown(page, expectedText).first()).toBeVisible();
    return page;
  });
}

shootFailure("home", "/", "failed");
shootFailure("families", "/families", "failed");
shootFailure("kiosk-setup", "/kiosk", "failed");
shootFailure("events", "/events", "offline");
shootFailure("groups", "/groups", "offline");

shoot("state-event-not-found", ({ open }) => open(logins.admin, `/events/${crypto.randomUUID()}`));

shoot("state-families-empty-volunteer", async ({ open, ministry }) => {
  const volunteer = await ministry.addStaff();
  return open(volunteer.email, "/families");
});
