import { button, field } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";

const phone = { viewport: { width: 360, height: 800 } };
const wide = { viewport: { width: 1280, height: 800 } };

const clickByRole = (page, role, namePrefix) =>
  page
    .getByRole(role, { name: new RegExp(`^${namePrefix}`) })
    .last()
    .click();

async function openGroup(open, name, options = phone) {
  const page = await open(logins.admin, "/groups", options);
  await field(page, "Search groups").fill(name);
  await clickByRole(page, "button", name);
  return page;
}

shoot("groups", ({ open }) => open(logins.admin, "/groups"));
shoot("groups-empty", ({ open, ministry }) => open(ministry.adminEmail, "/groups"));
shoot("group", ({ open }) => openGroup(open, "Kids with allergies"));

shoot("groups-new", async ({ open }) => {
  const page = await open(logins.admin, "/groups");
  await button(page, "New group").click();
  return page;
});

shoot("group-editor", async ({ open }) => {
  const page = await open(logins.admin, "/groups/new?starter=Regulars");
  await button(page, "Add a rule").click();
  await button(page, "Grade").click();
  return page;
});

shoot("group-picker", async ({ open }) => {
  const page = await openGroup(open, "Summer camp");
  await button(page, "Add or remove").click();
  return page;
});

shoot("group-report", async ({ open }) => {
  const page = await openGroup(open, "Summer camp");
  await button(page, "Export report").click();
  await clickByRole(page, "checkbox", "Attended");
  return page;
});

shoot("group-checklist", async ({ open }) => {
  const page = await openGroup(open, "Summer camp");
  await clickByRole(page, "tab", "Checklist");
  return page;
});

shoot("groups-grid", async ({ open }) => {
  const page = await openGroup(open, "Summer camp", wide);
  await button(page, "Clear search").click();
  await clickByRole(page, "tab", "Checklist");
  return page;
});

shoot("group-long-names", async ({ open, ministry }) => {
  const kid = await ministry.addKid("Maximiliana-Josephine", {
    last: "Featherstonehaugh-Oyelaran",
    allergies: "Eggs",
  });
  const name = "Wednesday night fourth and fifth grade summer camp volunteers' kids";
  const { id: groupId } = await ministry.add("addGroup", { name, kind: "smart", audience: "kids" });
  const titles = [
    "Medical release form, signed by both parents and returned to the church office",
    "Transportation",
    "Fee",
  ];
  for (const title of titles) {
    const item = await ministry.add("addChecklistItem", { groupId, title });
    await ministry.admin.setTick({ itemId: item.id, personId: kid.id, done: true });
  }
  return open(ministry.adminEmail, `/groups/${groupId}?tab=checklist`);
});
