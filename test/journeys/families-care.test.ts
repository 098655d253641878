import { clickButtons, fillFields, getChip, getGroup, getRow, listFamilies } from "../support/families";
import { button, expect, shown, test } from "../support/fixtures";
import { blockApi } from "../support/network";

const getVersions = (page) => getGroup(page, "Allergies: two versions");
const getSavedAllergies = async (ministry) => (await listFamilies(ministry))[0].people[0].allergies;

async function openKidWithAllergy(open, ministry) {
  const { id } = await ministry.addKid("Sofia", { allergies: "Peanuts" });
  const { client } = await ministry.addStaff({ role: "admin" });
  return {
    page: await open(ministry.adminEmail, `/families/people/${id}`),
    editAsOtherAdmin: (to) => client.updatePerson({ id, allergies: { from: "Peanuts", to } }),
  };
}

test("a conflicting allergy edit is resolved in the open form", async ({ open, ministry }) => {
  const { page, editAsOtherAdmin } = await openKidWithAllergy(open, ministry);
  await button(page, "Edit Sofia").click();
  await fillFields(page, { Allergies: "Eggs" });
  await editAsOtherAdmin("Soy");
  await button(page, "Save").click();
  await expect(page.getByRole("alert").first()).toContainText("Someone else changed");
  await expect(getVersions(page)).toContainText(/Sam Lee.*Soy.*Yours.*Eggs/);

  await clickButtons(page, "Keep mine", "Save");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect.poll(() => getSavedAllergies(ministry)).toBe("Eggs");
});

test("an offline allergy edit that meets a newer one waits until a person resolves it", async ({
  open,
  ministry,
}) => {
  const { page, editAsOtherAdmin } = await openKidWithAllergy(open, ministry);
  await button(page, "Edit care notes").click();
  await blockApi(page);
  await getChip(page, "Dairy").click();
  await button(page, "Save").click();
  await expect(shown(page, "Saved when back online")).toBeVisible();
  await editAsOtherAdmin("Sesame");
  await page.unrouteAll();

  await expect(getVersions(getGroup(page, "Care notes"))).toContainText(/Sesame.*Yours.*Peanuts, Dairy/);
  expect(await getSavedAllergies(ministry)).toBe("Sesame");
  await getRow(page, "1 change needs a look").click();
  await button(getGroup(page, "Not saved"), "Keep both").click();
  await expect.poll(() => getSavedAllergies(ministry)).toBe("Sesame\nPeanuts, Dairy");

  await clickButtons(page, "Back", "Care note history");
  await expect(page.getByRole("dialog")).toContainText(/Hannah Reed.*Was: Sesame.*Sam Lee.*Was: Peanuts/s);
});
