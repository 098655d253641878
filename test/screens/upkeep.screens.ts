import { sampleText, untidyList } from "@lambkin/server/test/imports/index";
import { kid, parent } from "@lambkin/server/test/ministry";
import { button, heading, shown } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";
import { answerQuestions, chooseFile } from "../support/upkeep";

async function withFile({ open, ministry }, contents = untidyList) {
  const page = await open(ministry.adminEmail, "/settings/import");
  await chooseFile(page, contents);
  return page;
}

async function atPreview(given) {
  const page = await withFile(given);
  await answerQuestions(page);
  await button(page, "Preview families").click();
  return page;
}

shoot("import-refused", async (given) => {
  const page = await withFile(given, Buffer.from("Name\nZoë Dubois", "latin1"));
  await page.getByRole("alert").waitFor();
  return page;
});

shoot("import-columns", async (given) => {
  const page = await withFile(given);
  await shown(page, "Matched columns").waitFor();
  return page;
});

shoot("import-form-responses", async (given) => {
  const page = await withFile(given, sampleText("irregular/google-form"));
  await shown(page, "Matched columns").waitFor();
  return page;
});

shoot("import-saving", async (given) => {
  const page = await atPreview(given);
  // The commit request is never answered, so the progress page stays up.
  await page.route(/\/imports\?.*commit=true/, () => undefined);
  await page.getByRole("button", { name: /^Import \d/ }).click();
  return page;
});

shoot("import-preview", atPreview);

shoot("import-done", async (given) => {
  const page = await atPreview(given);
  await page.getByRole("button", { name: /^Import \d/ }).click();
  await heading(page, "All moved in").waitFor();
  return page;
});

shoot("duplicates", ({ open }) => open(logins.admin, "/settings/duplicates"));
shoot("duplicates-empty", ({ open, ministry }) => open(ministry.adminEmail, "/settings/duplicates"));

shoot("duplicates-merge", async ({ open }) => {
  const page = await open(logins.admin, "/settings/duplicates");
  await page.getByRole("button", { name: /^Nia Barnes/ }).click();
  return page;
});

shoot("duplicates-merge-long-names", async ({ open, ministry }) => {
  const last = "Featherstonehaugh-Oyelaran";
  const parentIds = [];
  for (const [first, address] of [
    ["Maximiliana", "48 Orchard Lane"],
    ["Maxie", "9 Elm Street"],
  ]) {
    const contact = { last, phone: "615-555-0142", email: `${first}.${last}@example.org` };
    const family = await ministry.addFamily(
      [parent(first, contact), ...(first === "Maxie" ? [] : [kid("Bartholomew", { last })])],
      { address },
    );
    parentIds.push(family.people[0].id);
  }
  return open(ministry.adminEmail, `/settings/duplicates/${parentIds.join("/")}`);
});

shoot("move-person", async ({ open, ministry }) => {
  await ministry.addKid("Ruby", { last: "Chen" });
  const [, mia] = (await ministry.addFamily()).people;
  const page = await open(ministry.adminEmail, `/families/people/${mia.id}`);
  await button(page, "More").click();
  await button(page, "Move to another family").click();
  return page;
});

shoot("school-year", ({ open }) => open(logins.admin, "/settings/school-year"));

shoot("school-year-done", async ({ open, ministry }) => {
  for (const grade of [1, 3, 5]) await ministry.addKid("Mia", { grade });
  await ministry.add("promoteGrades", { topGrade: 5, agingOut: "archive" });
  return open(ministry.adminEmail, "/settings/school-year");
});

shoot("export", ({ open }) => open(logins.admin, "/settings/export"));
