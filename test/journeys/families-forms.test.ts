import { kid, newEmail, parent } from "@lambkin/server/test/ministry";
import { clickButtons, fillFields, getChip, getGroup, getRow, listFamilies } from "../support/families";
import { button, expect, field, heading, test } from "../support/fixtures";
import { site } from "../support/site";

const wideScreen = { viewport: { width: 1280, height: 800 } };

test("acceptance 01: a new account adds a family, and the kid shows an allergy badge", async ({ open }) => {
  const email = newEmail("hannah");
  const page = await open(null);
  await fillFields(page, { Email: email });
  await button(page, "Send code").click();
  await expect(heading(page, "Check your email")).toBeVisible();
  await fillFields(page, { Code: (await site.mailsTo(email))[0].subject.match(/\d{6}/)[0] });
  await button(page, "Create a ministry").click();
  await fillFields(page, { "Ministry name": "Grace Kids", "Your name": "Hannah Reed" });
  await button(page, "Create ministry").click();

  await page.getByRole("link", { name: "Families" }).click();
  await expect(heading(page, "Add your first family")).toBeVisible();
  await button(page, "Add family").click();
  await fillFields(getGroup(page, "Parent 1"), {
    "First name": "Rosa",
    "Last name": "Alvarez",
    Phone: "615.555.0142",
  });
  await button(page, "Add another parent").click();
  await fillFields(getGroup(page, "Parent 2"), { "First name": "Daniel" });
  await fillFields(getGroup(page, "Kid 1"), { "First name": "Sofia" });
  await getChip(page, "Peanuts").click();
  await button(page, "Save family").click();

  await expect(getGroup(page, "Sofia Alvarez")).toContainText("Allergy: Peanuts");
  await expect(getRow(page, "Rosa")).toContainText("(615) 555-0142");
  await button(page, "Back").click();
  await expect(getRow(page, "Alvarez")).toContainText(/Rosa, Daniel · Sofia.*Allergy: Peanuts/);
});

test("each invalid field shows its own error, and the other values are kept", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/families/new");
  const [parentCard, kidCard] = [getGroup(page, "Parent 1"), getGroup(page, "Kid 1")];
  await fillFields(parentCard, {
    "First name": "Claire",
    "Last name": "Bennett",
    Phone: "555-0142",
    Email: "claire@",
  });
  await fillFields(kidCard, { Birthdate: "2199-01-01" });
  await button(page, "Save family").click();

  await expect(parentCard.getByRole("alert")).toHaveText([/area code/, /an email like/]);
  await expect(kidCard.getByRole("alert")).toHaveText([/first name/, /in the future/]);
  await expect(field(parentCard, "First name")).toHaveValue("Claire");
});

test("a likely duplicate is pointed out, and can still be saved and invited", async ({ open, ministry }) => {
  await ministry.addFamily([parent("Rosa", { phone: "(615) 555-0142" })]);
  const page = await open(ministry.adminEmail, "/families/new", wideScreen);
  await button(page, "Remove Kid 1").click();
  const parentCard = getGroup(page, "Parent 1");
  await fillFields(parentCard, {
    "First name": "Claire",
    "Last name": "Bennett",
    Phone: "+1 615 555 0142",
    Email: newEmail("claire"),
  });
  await expect(parentCard).toContainText("Rosa Alvarez, in the Alvarez family, has the same phone.");

  await parentCard.getByRole("switch", { name: "Parent portal" }).click();
  await clickButtons(page, "Save family", "Save anyway");
  await expect(heading(page, "Bennett family")).toBeVisible();
  await expect
    .poll(async () => (await listFamilies(ministry)).flatMap((family) => family.people))
    .toContainEqual(expect.objectContaining({ first: "Claire", portal: "invited" }));
});

test("a parent's surname does not replace one that was typed for a kid", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/families/new");
  const kidSurname = field(getGroup(page, "Kid 1"), "Last name");
  await kidSurname.fill("Lee");
  await field(getGroup(page, "Parent 1"), "Last name").pressSequentially("Lee-Park");
  await expect(kidSurname).toHaveValue("Lee");
});

test("a new kid is offered the family's surname, a grade and a school", async ({ open, ministry }) => {
  const { id } = await ministry.addFamily([kid("Sofia", { school: "Oak Hill" })]);
  const page = await open(ministry.adminEmail, `/families/${id}`);
  await button(page, "Add a person").click();
  await fillFields(page, { "First name": "Owen", Birthdate: `${new Date().getFullYear() - 9}-03-01` });
  await getRow(page, "Grade [34], going by age").click();
  await button(page, "Oak Hill").click();
  // A mistaken tap on Parent must not clear the kid's fields.
  for (const name of ["Parent", "Kid"]) await page.getByRole("tab", { name }).click();
  await button(page, "Save").click();
  await expect(getGroup(page, "Owen Alvarez")).toContainText(/Grade [34] · Oak Hill/);
});

test("the address and emergency contact are edited beside the list", async ({ open, ministry }) => {
  const { id } = await ministry.addFamily();
  const page = await open(ministry.adminEmail, "/families", wideScreen);
  await button(page, "Add an emergency contact").click();
  await fillFields(page.getByRole("dialog"), {
    Address: "9 Cedar Row",
    "Emergency contact": "Elena Ruiz",
    "Emergency phone": "6155550109",
  });
  await button(page, "Save").click();
  await expect(getGroup(page, "Emergency contact")).toContainText("Elena Ruiz(615) 555-0109");
  await expect
    .poll(() => ministry.admin.getFamily({ id }))
    .toMatchObject({ address: "9 Cedar Row", emergencyPhone: "+16155550109" });
});

test("a form that is open beside the list keeps its text when the tablet is rotated", async ({
  open,
  ministry,
}) => {
  const { id } = await ministry.addFamily();
  const page = await open(ministry.adminEmail, "/families", wideScreen);
  await button(page, "Add an emergency contact").click();
  await fillFields(page.getByRole("dialog"), { Address: "9 Cedar Row" });
  await page.setViewportSize({ width: 800, height: 1280 });
  await expect(page.getByText("Lambkin", { exact: true })).toHaveCount(0);

  await button(page, "Save").click();
  await expect.poll(() => ministry.admin.getFamily({ id })).toMatchObject({ address: "9 Cedar Row" });
});

test("a person's card that is left blank is not saved", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/families/new");
  await fillFields(getGroup(page, "Kid 1"), { "First name": "Micah", "Last name": "Okafor" });
  await button(page, "Save family").click();
  await expect.poll(() => listFamilies(ministry)).toMatchObject([{ people: [{ first: "Micah" }] }]);
});
