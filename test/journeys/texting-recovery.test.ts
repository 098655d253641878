import { randomUUID as uuid } from "node:crypto";
import { button, expect, field, shown, test } from "../support/fixtures";
import { addThreeFamilies, answerComposer, getTextLog, startButton, writeText } from "../support/texting";

async function draftToThreeFamilies({ open, ministry }, body) {
  await addThreeFamilies(ministry);
  const page = await open(ministry.adminEmail, "/messages");
  await writeText(page, /Every family.*3 kids/, body);
  return page;
}

/** Logs a run of one text. */
async function logTextToAda({ admin }, label) {
  const people = (await admin.syncDirectory()).items.flatMap((family) => family.people);
  const ada = people.find(({ first }) => first === "Ada");
  const recipients = [{ id: uuid(), parentId: ada.id, kidIds: [] }];
  const at = new Date().toISOString();
  await admin.logText({ runId: uuid(), label, body: "Hello", outcome: "sent", at, recipients });
}

test("a typo noticed during a run is fixed for the rest, and nobody is texted twice", async ({
  open,
  ministry,
}) => {
  const page = await draftToThreeFamilies({ open, ministry }, "{kid_first} sings at 5");
  await startButton(page).click();
  await answerComposer(page);
  await button(page, "Next").click();
  await answerComposer(page, "Cancel");
  await button(page, "Stop").click();
  await button(page, "Edit the rest").click();

  await expect(field(page, "Text")).toHaveValue("{kid_first} sings at 5");
  await field(page, "Text").fill("{kid_first} sings at 6");
  await button(page, "Text 2 parents, one by one").click();
  await answerComposer(page);
  await button(page, "Next").click();
  await answerComposer(page);
  await button(page, "Done").click();

  await expect(button(page, "New text")).toBeVisible();
  await expect(button(page, "Resume")).toHaveCount(0);
  await expect
    .poll(() => getTextLog(ministry))
    .toEqual([
      "Ben sings at 5: sent",
      "Dot sings at 5: cancelled",
      "Dot sings at 6: sent",
      "Zoë sings at 6: sent",
    ]);
});

test("parents texted from another device during drafting are deselected in one tap", async ({
  open,
  ministry,
}) => {
  const page = await draftToThreeFamilies({ open, ministry }, "Hi {parent_first}");
  await logTextToAda(ministry, "Choir");
  await expect(shown(page, "1 texted in the last 24 hours")).toBeVisible();
  await button(page, "Untick").click();
  await button(page, "Text 2 parents, one by one").click();
  expect(await answerComposer(page)).toEqual(["To: +16155550112", "Hi Claire"]);
});

test("a body over the limit is kept whole and can't be sent", async ({ open, ministry }) => {
  const body = "a".repeat(2_001);
  const page = await draftToThreeFamilies({ open, ministry }, body);
  await expect(page.getByRole("alert")).toContainText("Keep this to 2,000 characters.");
  await expect(field(page, "Text")).toHaveValue(body);
  await expect(startButton(page)).toBeDisabled();
});

test("signing out asks before it discards an incomplete run", async ({ open, ministry }) => {
  const page = await draftToThreeFamilies({ open, ministry }, "Hi {parent_first}");
  await startButton(page).click();
  await answerComposer(page);
  await page.goto(new URL("/settings", page.url()).href);
  await page.getByRole("button", { name: /Sign out$/ }).click();
  await expect(page.getByRole("dialog", { name: "Discard your unsent texts?" })).toContainText(
    "Every family",
  );
});

test("the cached log stays visible when loading older texts fails", async ({ open, ministry }) => {
  await addThreeFamilies(ministry);
  for (let index = 0; index <= 10; index++) await logTextToAda(ministry, `Run ${index}.`);
  const page = await open(ministry.adminEmail, "/messages");
  // The connection drops at the request for the second page.
  let isOffline = false;
  await page.route("**/api/**", (route) => {
    isOffline ||= route.request().url().includes("runs=20");
    return isOffline ? route.abort() : route.continue();
  });
  await button(page, "Show older texts").click();
  await expect(button(page, "Show older texts")).toHaveCount(0);
  await expect(shown(page, "Run 1.")).toBeVisible();
});

test("a second tab continues a run from where the first has reached", async ({ open, ministry }) => {
  const firstTab = await draftToThreeFamilies({ open, ministry }, "Hi {parent_first}");
  await startButton(firstTab).click();
  await answerComposer(firstTab);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(firstTab.url());
  await expect(shown(secondTab, "2 of 3")).toBeVisible();

  await button(firstTab, "Next").click();
  await answerComposer(firstTab);
  await expect(shown(secondTab, "3 of 3")).toBeVisible();
  await button(secondTab, "Next").click();
  expect(await answerComposer(secondTab)).toEqual(["To: +16155550113", "Hi Linh"]);
});
