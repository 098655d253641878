import { readFile } from "node:fs/promises";
import { untidyList } from "@lambkin/server/test/imports/index";
import { kid, parent } from "@lambkin/server/test/ministry";
import { strFromU8, unzipSync } from "fflate";
import { button, choose, expect, heading, shown, test } from "../support/fixtures";
import { blockApi } from "../support/network";
import { answerQuestions, chooseFile } from "../support/upkeep";

const everyone = async ({ admin }) => (await admin.syncDirectory()).items.flatMap((family) => family.people);

async function download(page, label) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()]);
  return readFile(await file.path());
}

test("a new ministry moves in from an untidy list, and leaves with it", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/families");
  await button(page, "Import a spreadsheet").click();
  expect(String(await download(page, "Download a template"))).toContain("Parent 1 phone");

  await chooseFile(page, untidyList);
  await expect(button(page, "Preview families")).toBeDisabled();
  await answerQuestions(page);
  await button(page, "Preview families").click();
  await expect(page.getByRole("group", { name: "Whitaker family" })).toContainText(
    /Joanna.*Pete.*Nell.*Peanuts.*Otis/,
  );
  await page.getByRole("tab", { name: "2 warnings" }).click();
  await expect(shown(page, "“teens” under “Grade”")).toBeVisible();
  expect(await everyone(ministry)).toEqual([]);

  await button(page, "Import 8 people").click();
  await button(page, "See families").click();
  await expect(page.getByRole("button", { name: /^Raman/ })).toContainText("Pickup alert");

  await button(page, "Import and upkeep").click();
  await page.getByRole("button", { name: /^Export everything/ }).click();
  const zip = unzipSync(await download(page, "Export everything"));
  expect(strFromU8(zip["people.csv"])).toContain("Nell,Whitaker,kid,2018-03-04");
});

test("leaving an import asks before discarding its answers", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/import");
  await chooseFile(page, untidyList);
  await page.getByRole("radio", { name: "Day first" }).click();
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(page.getByRole("radio", { name: "Day first" })).toBeChecked();
});

test("two kids picked by hand merge after a notice of what is discarded", async ({ open, ministry }) => {
  await ministry.addFamily([parent("Rosa"), kid("Amelia")], { address: "48 Orchard Lane" });
  await ministry.addFamily([kid("Millie")], { address: "9 Elm Street" });
  const page = await open(ministry.adminEmail, "/settings/duplicates");
  await button(page, "Pick two by hand").click();
  for (const name of [/^Amelia/, /^Millie/]) await page.getByRole("checkbox", { name }).click();
  await expect(shown(page, "The other family's address won't be kept.")).toBeVisible();
  await button(page, "Merge").click();
  await button(page, "Merge them").click();
  await expect(heading(page, "No likely duplicates")).toBeVisible();
  expect(await everyone(ministry)).toMatchObject([{ first: "Rosa" }, { first: "Amelia" }]);
});

test("duplicates are merged side by side or told apart", async ({ open, ministry }) => {
  const [birthdate, phone] = ["2018-03-04", "615-555-0142"];
  await ministry.addFamily([
    parent("Rosa", { phone }),
    kid("Mia", { birthdate, grade: 2, allergies: "Eggs" }),
  ]);
  await ministry.addKid("Mia", { birthdate, grade: 3, allergies: "Peanuts" });
  await ministry.addFamily([parent("Elena", { phone })]);

  const page = await open(ministry.adminEmail, "/settings/duplicates");
  await page.getByRole("button", { name: /^Mia Alvarez/ }).click();
  await page.getByRole("radio", { name: "Grade 3" }).click();
  await button(page, "Merge").click();
  await button(page, "Merge them").click();
  await page.getByRole("button", { name: /same phone/ }).click();
  await button(page, "Not the same").click();
  await expect(heading(page, "No likely duplicates")).toBeVisible();
  expect((await everyone(ministry)).filter((it) => it.kind === "kid")).toMatchObject([
    { grade: 3, allergies: "Eggs\nPeanuts" },
  ]);
});

test("a kid moves to another family while offline", async ({ open, ministry }) => {
  const { familyId } = await ministry.addKid("Ruby", { last: "Chen" });
  const [, mia] = (await ministry.addFamily()).people;
  const page = await open(ministry.adminEmail, `/families/people/${mia.id}`);
  await button(page, "More").click();
  await blockApi(page);
  await button(page, "Move to another family").click();
  await page.getByRole("button", { name: /^Chen/ }).click();
  await button(page, "Move").click();
  await expect(shown(page, "Ruby Chen")).toBeVisible();

  await page.unrouteAll();
  await expect.poll(async () => (await ministry.admin.getFamily({ id: familyId })).people).toHaveLength(2);
});

test("a new school year has a preview, an exception and an undo", async ({ open, ministry }) => {
  await ministry.addFamily([kid("Kai", { grade: 0 }), kid("Mia", { grade: 3 }), kid("Eli", { grade: 5 })]);
  const grades = async () =>
    (await everyone(ministry)).map(({ grade, archived }) => (archived ? "archived" : grade));
  const page = await open(ministry.adminEmail, "/settings/school-year");
  await choose(page, "Your ministry's last grade", "Grade 5");
  await page.getByRole("button", { name: /^K to Grade 1/ }).click();
  await page.getByRole("checkbox", { name: /^Kai/ }).click();
  await button(page, "Done").click();
  await button(page, "Move 2 kids up").click();
  await button(page, "Move up").click();
  await expect(heading(page, "Grades have moved up")).toBeVisible();
  expect(await grades()).toEqual([0, 4, "archived"]);

  await button(page, "Undo").click();
  await button(page, "Undo it").click();
  await expect(button(page, "Move 3 kids up")).toBeVisible();
  expect(await grades()).toEqual([0, 3, 5]);
});
