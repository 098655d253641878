import { button, field } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";

const phone = { viewport: { width: 360, height: 800 } };
const tap = (page, name, role = "button") =>
  page
    .getByRole(role, { name: new RegExp(`^${name}`) })
    .last()
    .click();

async function openGroup(open, name, options = phone) {
  const page = await open(logins.admin, "/groups", options);
  await field(page, "Search groups").fill(name);
  await tap(page, name);
  return page;
}

const then =
  (reach, ...taps) =>
  async (given) => {
    const page = await reach(given);
    for (const step of taps) await tap(page, ...[step].flat());
    return page;
  };

const camp = ({ open }) => openGroup(open, "Summer camp");

shoot("groups", ({ open }) => open(logins.admin, "/groups"));
shoot("groups-empty", ({ open, ministry }) => open(ministry.adminEmail, "/groups"));
shoot(
  "groups-new",
  then(({ open }) => open(logins.admin, "/groups"), "New group"),
);
shoot("group", ({ open }) => openGroup(open, "Kids with allergies"));
shoot("group-picker", then(camp, "Add or remove"));
shoot("group-checklist", then(camp, ["Checklist", "tab"]));
shoot("group-report", then(camp, "Export report", ["Attended", "checkbox"]));

shoot("groups-grid", async ({ open }) => {
  const page = await openGroup(open, "Summer camp", { viewport: { width: 1280, height: 800 } });
  await button(page, "Clear search").click();
  await tap(page, "Checklist", "tab");
  return page;
});

shoot(
  "group-editor",
  then(({ open }) => open(logins.admin, "/groups/new?starter=Regulars"), "Add a rule", "Grade"),
);
