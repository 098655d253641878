import { kid, parent } from "@lambkin/server/test/ministry";
import { clickButtons, fillFields, getChip, getGroup, listFamilies } from "../support/families";
import { button, expect, shown, test } from "../support/fixtures";

async function addFamilyWithPickup(ministry, pickupEntry) {
  const family = await ministry.addFamily([parent("Rosa"), parent("Rick"), kid("Sofia"), kid("Mateo")]);
  const [, rick, sofia] = family.people;
  await ministry.add("addPickupAdult", { kidId: sofia.id, ...pickupEntry });
  return { rick, familyPath: `/families/${family.id}`, kidPath: `/families/people/${sofia.id}` };
}

test("a parent is barred from two kids, and the bar outlives the parent's record", async ({
  open,
  ministry,
}) => {
  const { kidPath } = await addFamilyWithPickup(ministry, { kind: "allowed", name: "Rick Alvarez" });
  const page = await open(ministry.adminEmail, kidPath);
  await button(page, "Add an adult").click();
  await page.getByRole("tab", { name: "Must not collect" }).click();
  await fillFields(page, { "Adult's full name": "Rick" });
  await expect(shown(page, "This applies to Rick Alvarez, the parent.")).toBeVisible();
  await page.getByRole("radio", { name: "Rick Alvarez" }).click();
  await getChip(page, "Mateo").click();
  await clickButtons(page, "Save", "Open family");
  await expect(shown(page, "Rick must not collect Sofia and Mateo.")).toBeVisible();
  await expect(getGroup(page, "Sofia Alvarez")).not.toContainText("May also collect");

  await clickButtons(page, "Edit parents", "Archive or delete Rick", "Delete", "Delete for good");
  await expect(shown(page, "Deleted Rick Alvarez")).toBeVisible();
  await expect(shown(page, "Must not collect: Rick Alvarez")).toHaveCount(2);
});

test("an adult can be allowed to collect only after their bar is removed", async ({ open, ministry }) => {
  const { kidPath } = await addFamilyWithPickup(ministry, { kind: "barred", name: "Elena Ruiz" });
  const page = await open(ministry.adminEmail, kidPath);
  async function allowElena() {
    await button(page, "Add an adult").click();
    await fillFields(page, { "Adult's full name": "Elena Ruiz", Note: "Grandmother" });
    await button(page, "Save").click();
  }

  await allowElena();
  await expect(page.getByRole("alert")).toContainText('already listed under "Must not collect"');
  await clickButtons(page, "Close", "Discard", "Take Elena Ruiz off the list", "Take off");
  await allowElena();
  await expect(getGroup(page, "Pickup")).toContainText("Elena RuizMay also collectGrandmother");
});

test("a new kid starts with a sibling's barred adult", async ({ open, ministry }) => {
  const { rick, familyPath } = await addFamilyWithPickup(ministry, { kind: "barred", name: "Rick Alvarez" });
  const page = await open(ministry.adminEmail, familyPath);
  await button(page, "Add a person").click();
  await fillFields(page, { "First name": "Wren" });
  await expect(page.getByRole("switch", { name: "Rick Alvarez must not collect" })).toBeChecked();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await listFamilies(ministry))[0].people.at(-1))
    .toMatchObject({ first: "Wren", pickups: [{ kind: "barred", parentId: rick.id }] });
});

test("a bar on a name like a parent's asks whether the parent is meant", async ({ open, ministry }) => {
  const { kidPath } = await addFamilyWithPickup(ministry, { kind: "allowed", name: "Elena Ruiz" });
  const page = await open(ministry.adminEmail, kidPath);
  await button(page, "Add an adult").click();
  await page.getByRole("tab", { name: "Must not collect" }).click();
  await fillFields(page, { "Adult's full name": "Ricardo Alvarez" });
  await button(page, "Save").click();
  await expect(page.getByRole("dialog", { name: "Do you mean a parent on record?" })).toContainText(
    "Rick Alvarez would still",
  );

  await button(page, "No, someone else").click();
  await expect(getGroup(page, "Pickup")).toContainText("Ricardo Alvarez");
});
