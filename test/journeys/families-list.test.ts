import { kid, parent } from "@lambkin/server/test/ministry";
import { fillFields, getChip, getGroup, getRow } from "../support/families";
import { button, choose, expect, test } from "../support/fixtures";
import { blockApi } from "../support/network";

const searchFamilies = (page, text) => fillFields(page, { "Search families": text });
const getSampleRows = (page) => getRow(page, "(Núñez|O’Brien|Park)");

async function addSampleFamilies(ministry) {
  const choir = await ministry.addTag("Choir");
  await ministry.addFamily([
    parent("Inés", { last: "Núñez", phone: "+1 615 555 0142" }),
    kid("Lucía", { last: "Núñez", grade: 3, allergies: "Tree nuts. EpiPen in her blue bag." }),
  ]);
  await ministry.addKid("Finn", {
    last: "O’Brien",
    school: "Oak Hill",
    specialNeeds: "Hearing aid",
    tagIds: [choir.id],
  });
  const eli = await ministry.addKid("Eli", { last: "Park" });
  await ministry.admin.archivePerson({ id: eli.id, archived: true });
}

test("search works offline, by name, phone and school", async ({ open, ministry }) => {
  await addSampleFamilies(ministry);
  const page = await open(ministry.adminEmail, "/families");
  await expect(getSampleRows(page)).toHaveText([/Núñez/, /O’Brien/]);
  await blockApi(page);

  const expectedBySearch = {
    nunez: /Núñez/,
    OBRIEN: /O’Brien/,
    "555-0142": /Núñez.*Inés: \(615\) 555-0142/,
    "oak h": /O’Brien.*Finn: Oak Hill/,
  };
  for (const [search, expected] of Object.entries(expectedBySearch)) {
    await searchFamilies(page, search);
    await expect(getSampleRows(page)).toHaveText([expected]);
  }
  await searchFamilies(page, "park");
  await button(page, "Show 1 archived match").click();
  await expect(getSampleRows(page)).toHaveText([/Park/]);
});

test("each filter narrows the list", async ({ open, ministry }) => {
  await addSampleFamilies(ministry);
  const page = await open(ministry.adminEmail, "/families");
  for (const [applyFilter, expected] of [
    [() => getChip(page, "Allergies").click(), /Núñez/],
    [() => getChip(page, "Needs").click(), /O’Brien/],
    [() => choose(page, "Grade", "Grade 3"), /Núñez/],
    [() => choose(page, "Tag", "Choir"), /O’Brien/],
    [() => getChip(page, "Archived").click(), /Park/],
  ]) {
    await getChip(page, "All").click();
    await applyFilter();
    await expect(getSampleRows(page)).toHaveText([expected]);
  }
});

test("a search of a scrolled list shows the surname match first", async ({ open, ministry }) => {
  await ministry.addKid("Grace", { last: "Lee" });
  for (let index = 10; index < 40; index++) await ministry.addKid("Ashlee", { last: `Adams ${index}` });
  const page = await open(ministry.adminEmail, "/families");
  await getRow(page, "Adams 10").hover();
  await page.mouse.wheel(0, 1000);
  await expect(getRow(page, "Adams 23")).toBeInViewport();

  await searchFamilies(page, "lee");
  await expect(getRow(page, "Lee")).toBeInViewport();
});

test("a volunteer reads a never-opened family after an offline reload, with no edit controls", async ({
  open,
  ministry,
}) => {
  await addSampleFamilies(ministry);
  const page = await open((await ministry.addStaff()).email, "/families");
  await expect(getSampleRows(page)).toHaveCount(2);
  await page.waitForLoadState("networkidle");
  await blockApi(page);
  await page.reload();

  await getRow(page, "Núñez").click();
  await expect(getGroup(page, "Lucía Núñez")).toContainText("Tree nuts. EpiPen in her blue bag.");
  await expect(button(page, "Call Inés")).toBeVisible();
  await expect(getRow(page, "(Edit|Add|Archive|Text)")).toHaveCount(0);
});
