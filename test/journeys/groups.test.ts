import { readFileSync } from "node:fs";
import { kid, parent } from "@lambkin/server/test/ministry";
import { parse } from "csv-parse/sync";
import { button, choose, expect, field, heading, shown, test } from "../support/fixtures";
import { blockApi } from "../support/network";

const wide = { viewport: { width: 1280, height: 800 } };
const box = (page, name) => page.getByRole("checkbox", { name });
const tab = (page, name) => page.getByRole("tab", { name });
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

async function addCamp(ministry, kids, ...titles) {
  const { id: groupId } = await ministry.add("addGroup", { name: "Camp", kind: "managed", audience: "kids" });
  await ministry.admin.changeGroupMembers({ groupId, add: kids.map(({ id }) => id) });
  const items = [];
  for (const title of titles) items.push(await ministry.add("addChecklistItem", { groupId, title }));
  return { groupId, items };
}

test("acceptance 07: a kid whose grade changes to 3 appears in the grade 3 group's preview", async ({
  open,
  ministry,
}) => {
  const [, mia] = (
    await ministry.addFamily([parent(), kid("Mia", { grade: 2 }), kid("Eli", { grade: 3 }), kid("Zoë")])
  ).people;
  const page = await open(ministry.adminEmail, "/groups");
  await button(page, "New group").click();
  await page.getByRole("button", { name: "Smart group" }).click();
  await field(page, "Name").fill("grade 3");
  await button(page, "Add a rule").click();
  await button(page, "Grade").click();
  await choose(page, "Grade", "Grade 3");
  await button(page, "Save group").click();
  await expect(shown(page, "Kids who are in Grade 3 only.")).toBeVisible();

  await button(page, "Edit rules").click();
  const preview = page.getByRole("group", { name: "Preview" });
  await expect(preview).toContainText("1 kid right now");
  await expect(preview).not.toContainText("Mia");
  await ministry.admin.updatePerson({ id: mia.id, grade: 3 });
  await expect(preview).toContainText("Mia Alvarez");
  await expect(preview).toContainText("2 kids right now");

  await page.getByRole("radio", { name: "Parents" }).click();
  await expect(preview).toContainText("Rosa Alvarez");
  await button(page, "Save group").click();
  await expect(shown(page, "Smart · 1 parent")).toBeVisible();
});

test("a starter group follows check-ins by itself, and can be deleted", async ({ open, ministry }) => {
  const [mia, { id: eventTypeId }] = [await ministry.addKid(), await ministry.addEventType()];
  for (const days of [14, 7])
    await ministry.checkIn(await ministry.addEvent({ eventTypeId, startsAt: daysAgo(days) }), [mia]);
  const page = await open(ministry.adminEmail, "/groups", wide);
  await button(page, "New group").click();
  await page.getByRole("button", { name: "Regulars" }).click();
  await expect(shown(page, "0 kids right now")).toBeVisible();
  await choose(page, "Times", "2");
  await expect(shown(page, "1 kid right now")).toBeVisible();
  await choose(page, "Times", "3");
  await button(page, "Save group").click();
  await expect(heading(page, "Nobody right now")).toBeVisible();

  await ministry.checkIn(await ministry.addEvent({ eventTypeId }), [mia]);
  await expect(shown(page, "Mia Alvarez")).toBeVisible();

  await button(page, "More").click();
  await button(page, "Delete group").click();
  await button(page, "Delete").click();
  await expect(heading(page, "Make your first group")).toBeVisible();
});

test("acceptance 08: a tick in a managed group shows on another staff device", async ({ open, ministry }) => {
  await ministry.addFamily([kid("Mia"), kid("Eli"), kid("Zoë")]);
  const page = await open(ministry.adminEmail, "/groups");
  await button(page, "New group").click();
  await page.getByRole("button", { name: "Managed group" }).click();
  await field(page, "Name").fill("Camp");
  await button(page, "Save").click();
  await button(page, "Add kids").click();
  for (const [search, name] of Object.entries({ mi: "Mia", zoe: "Zoë" })) {
    await field(page, "Search kids").fill(search);
    await box(page, name).click();
  }
  await button(page, "Add 2").click();
  await tab(page, "Checklist").click();
  await button(page, "Add an item").click();
  await field(page, "Item").fill("Form");
  await button(page, "Save").click();

  const other = await open((await ministry.addStaff()).email, "/groups", wide);
  await tab(other, "Checklist").click();
  await expect(box(other, "Mia Alvarez: Form")).not.toBeChecked();
  await expect(button(other, "Add an item")).toHaveCount(0);

  await box(page, "Mia").click();
  await expect(box(page, "Mia")).toContainText("Hannah Reed · just now");
  await expect(box(other, "Mia Alvarez: Form")).toBeChecked();

  await button(page, "Edit Form").click();
  await field(page, "Item").fill("Waiver");
  await button(page, "Save").click();
  await other.reload();
  await expect(box(other, "Mia Alvarez: Waiver")).toBeChecked();
  await expect(other.getByRole("radio", { name: "Waiver: 1 of 2" })).toBeVisible();
});

test("ticks made offline arrive later, and the parents of who is left can be texted", async ({
  open,
  ministry,
}) => {
  const [mia, micah] = [kid("Mia"), kid("Micah", { last: "Okafor" })];
  await ministry.addFamily([parent("Rosa", { phone: "615 555 0142" }), mia]);
  await ministry.addFamily([parent("Ada", { last: "Okafor", phone: "615 555 0177" }), micah]);
  const { groupId } = await addCamp(ministry, [mia, micah], "Form");
  const sam = await ministry.addStaff({ canText: true });
  const page = await open(sam.email, `/groups/${groupId}`);
  await tab(page, "Checklist").click();
  await expect(box(page, "Mia")).toBeVisible();

  await blockApi(page);
  await box(page, "Mia").click();
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await page.reload();
  await expect(box(page, "Mia")).toContainText("Sam Lee");
  await box(page, "Only who's left").click();
  await expect(box(page, "Mia")).toHaveCount(0);
  await page.unrouteAll();
  await expect
    .poll(async () => (await ministry.admin.listTicks({ groupId })).items)
    .toMatchObject([{ personId: mia.id, updatedBy: sam.id }]);

  await button(page, "Text parents of the 1 kid left").click();
  await expect(shown(page, "Ada Okafor")).toBeVisible();
  await expect(shown(page, "Rosa")).toHaveCount(0);
});

test("a new checklist item scrolls into view on a phone", async ({ open, ministry }) => {
  const { groupId } = await addCamp(ministry, [await ministry.addKid()], "Form", "Fee", "T-shirt", "Bus");
  const page = await open(ministry.adminEmail, `/groups/${groupId}?tab=checklist`);
  await button(page, "Add an item").click();
  await field(page, "Item").fill("Lunch");
  await button(page, "Save").click();
  await expect(page.getByRole("radio", { name: "Lunch", checked: true })).toBeInViewport();
});

test("the report, read back by another parser, equals the screen", async ({ open, ministry }) => {
  const kids = [
    kid("Zoë", { last: "Núñez", grade: 0, allergies: 'Nuts, "all"\nEpiPen' }),
    kid("Eli", { allergies: "=1+1" }),
  ];
  await ministry.addFamily([parent("Rosa", { phone: "615 555 0142" }), ...kids, kid("Mia")]);
  await ministry.checkIn(await ministry.addEvent({ startsAt: daysAgo(7) }), [kids[1]]);
  const { groupId, items } = await addCamp(ministry, kids, "Paid, in full");
  await ministry.admin.setTick({ itemId: items[0].id, personId: kids[0].id, done: true });

  const page = await open(ministry.adminEmail, `/groups/${groupId}`, wide);
  await button(page, "Export report").click();
  for (const column of [/^Age$/, /^Parents$/, "Attended"]) await box(page, column).click();
  const downloading = page.waitForEvent("download");
  await button(page, "Share 2 rows as CSV").click();
  const [header, ...rows] = parse(readFileSync(await (await downloading).path()), { bom: true });
  expect([header, ...rows]).toEqual([
    ["First name", "Last name", "Grade", "Parents' phones", "Allergies", "Attended", "Paid, in full"],
    ["Eli", "Alvarez", "", "Rosa (615) 555-0142", "'=1+1", "1", "No"],
    ["Zoë", "Núñez", "K", "Rosa (615) 555-0142", 'Nuts, "all"\nEpiPen', "0", "Yes"],
  ]);

  await tab(page, "Checklist").click();
  const cells = box(page, "Paid, in full");
  await expect(cells).toHaveCount(rows.length);
  for (const [place, row] of rows.entries()) {
    await expect(cells.nth(place)).toHaveAccessibleName(`${row[0]} ${row[1]}: Paid, in full`);
    await expect(cells.nth(place)).toBeChecked({ checked: row.at(-1) === "Yes" });
  }
});
