import { kid, parent } from "@lambkin/server/test/ministry";
import { devices } from "@playwright/test";
import { button, expect, field, heading, shown, test } from "../support/fixtures";
import { waitForIdle } from "../support/idle";
import { blockApi } from "../support/network";
import {
  addThreeFamilies,
  answerComposer,
  buildFamily,
  composerOf,
  getTextLog,
  pretendToBe,
  startButton,
  writeText,
} from "../support/texting";

test("acceptance 10: each composer has that parent's kid's name, and a parent with no phone is skipped", async ({
  open,
  ministry,
}) => {
  await ministry.addFamily([
    ...buildFamily("Alvarez", "Rosa", "42", "Mia", "Eli"),
    kid("Tomás", { grade: 1 }),
  ]);
  await ministry.addFamily(buildFamily("Bennett", "Claire", "43", "Owen"));
  await ministry.addFamily(buildFamily("Dubois", "Marc", null, "Zoë"));
  const rules = [{ kind: "grade", from: 3, to: 3 }];
  await ministry.add("addGroup", { name: "Grade 3 parents", kind: "smart", audience: "parents", rules });

  const page = await open(ministry.adminEmail, "/messages");
  await writeText(page, "Grade 3 parents", "We missed {kid_first}!");
  await expect(page.getByRole("group", { name: "Skipped" })).toContainText(/Marc Dubois\s*No phone/);
  await button(page, "Text 2 parents, one by one").click();
  expect(await answerComposer(page)).toEqual(["To: +16155550142", "We missed Mia and Eli!"]);
  await expect(shown(page, /^2 of 2$/)).toBeVisible();
  await button(page, "Next").click();
  expect(await answerComposer(page)).toEqual(["To: +16155550143", "We missed Owen!"]);

  await expect(shown(page, "2 of 2 texted")).toBeVisible();
  await button(page, "Done").click();
  await expect(page.getByRole("button", { name: /^Grade 3 parents/ })).toContainText("Sent · 2");
  await expect
    .poll(() => getTextLog(ministry))
    .toEqual(["We missed Mia and Eli!: sent", "We missed Owen!: sent"]);
});

test("an offline run outlasts a reload, asks about the text in doubt, and logs each once", async ({
  open,
  ministry,
}) => {
  await addThreeFamilies(ministry);
  const page = await open(ministry.adminEmail, "/messages");
  await writeText(page, /Every family.*3 kids/, "Hi {parent_first}");
  await blockApi(page);
  await startButton(page).click();
  await answerComposer(page, "Cancel");
  await button(page, "Again").click();
  await answerComposer(page);
  await button(page, "Next").click();
  await expect(composerOf(page)).toContainText("Hi Claire");

  await page.goto(new URL("/messages", page.url()).href);
  await button(page, "Resume").click();
  await expect(heading(page, "Did the text to Claire Bennett go?")).toBeVisible();
  await button(page, "Yes, it went").click();
  await button(page, "Change").click();
  await field(page, "Text").fill("Get well, Linh");
  await button(page, "Save").click();
  await button(page, "Next").click();
  expect(await answerComposer(page)).toEqual(["To: +16155550113", "Get well, Linh"]);
  await expect(shown(page, "2 sent · 1 opened in Messages")).toBeVisible();
  expect(await getTextLog(ministry)).toEqual([]);

  await page.unrouteAll();
  await expect
    .poll(() => getTextLog(ministry))
    .toEqual(["Hi Ada: cancelled", "Hi Ada: sent", "Hi Claire: opened", "Get well, Linh: sent"]);
});

test("a field goes in at the cursor, a mistyped one stops the send, and the draft is kept", async ({
  open,
  ministry,
}) => {
  await ministry.addFamily([
    ...buildFamily("Alvarez", "Rosa", "42", "Mia"),
    parent("Daniel", { phone: "6155550177" }),
  ]);
  await ministry.addFamily(buildFamily("Bennett", "Claire", "43", "Owen"));
  await ministry.addFamily(buildFamily("Dubois", "Marc", null, "Zoë"));
  const page = await open(ministry.adminEmail, "/messages");
  await writeText(page, /Every family.*3 kids/, "Hi , how is {kid_frist}?");
  await expect(page.getByRole("alert")).toContainText("Did you mean {kid_first}?");
  await expect(startButton(page)).toBeDisabled();
  await button(page, "Use {kid_first}").click();
  for (const key of ["Home", "ArrowRight", "ArrowRight", "ArrowRight"]) await field(page, "Text").press(key);
  await button(page, "Parent's name").click();
  await page.keyboard.type(" again");
  await expect(page.getByRole("group", { name: "Preview" })).toContainText("Hi Rosa again, how is Mia?");

  await button(page, "Add a phone for Marc").click();
  await field(page, "Phone").fill("615-555-0144");
  await button(page, "Save").click();
  await page.getByRole("button", { name: "4 to text" }).click();
  await page.getByRole("tab", { name: "One per family" }).click();
  await page.getByRole("checkbox", { name: "Claire Bennett" }).click();
  await button(page, "Done").click();
  await button(page, "Close").click();

  await expect(page).toHaveURL((url) => url.pathname === "/messages");
  await waitForIdle(page);
  await page.reload();
  await page.getByRole("group", { name: "Drafts" }).getByRole("button", { name: "Every family" }).click();
  await expect(button(page, "Text 2 parents, one by one")).toBeEnabled();
  await button(page, "Next parent").click();
  await expect(page.getByRole("group", { name: "Preview" })).toContainText("Hi Marc again, how is Zoë?");
});

test("a group text warns, goes in batches, and on Android is never called sent", async ({
  open,
  ministry,
}) => {
  for (let line = 10; line < 21; line++)
    await ministry.addFamily(buildFamily(`Family ${line}`, "Pat", line, `Kid ${line}`));
  const page = await open(ministry.adminEmail, "/messages");
  await pretendToBe(page, "Android");
  await writeText(page, /Every family.*11 kids/, "No club tonight, {parent_first}");
  await expect(button(page, "Or send one group text")).toHaveCount(0);
  await field(page, "Text").fill("No club tonight");
  await button(page, "Or send one group text").click();
  await expect(page.getByRole("dialog")).toContainText(/see each other's numbers.*carriers may drop/);
  await button(page, "Send in 2 batches").click();

  const [first] = await answerComposer(page);
  await button(page, "Next").click();
  const [second] = await answerComposer(page);
  expect([first, second].map((to) => to.match(/\d\d\b/g).join(" "))).toEqual([
    "10 11 12 13 14 15",
    "16 17 18 19 20",
  ]);
  await expect(shown(page, "2 opened in Messages")).toBeVisible();
  await expect.poll(() => getTextLog(ministry)).toEqual(Array(11).fill("No club tonight: opened"));
});

test("a laptop says that it can't send texts, and copies each one", async ({ open, ministry }) => {
  await addThreeFamilies(ministry);
  const page = await open(ministry.adminEmail, "/messages", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await pretendToBe(page, "Laptop");
  await writeText(page, /Every family.*3 kids/, "Hi {parent_first}");
  await expect(shown(page, "This device can't send texts")).toBeVisible();
  await expect(startButton(page)).toHaveCount(0);
  await button(page, "Next parent").click();
  await button(page, "Copy text").click();
  await expect.poll(() => page.evaluate("navigator.clipboard.readText()")).toBe("Hi Claire");
});

test("a phone's browser opens an sms: link that keeps emoji, ampersands and line breaks", async ({
  open,
  ministry,
}) => {
  await ministry.addFamily(buildFamily("Nguyen", "Linh", "13", "Zoë"));
  const page = await open(ministry.adminEmail, "/messages", { userAgent: devices["Pixel 7"].userAgent });
  await writeText(page, /Every family.*1 kid/, "{kid_first} & co\n🎉");

  const [browser, links] = [await page.context().newCDPSession(page), []];
  browser.on("Page.frameRequestedNavigation", ({ url }) => links.push(url));
  await browser.send("Page.enable");
  await button(page, "Text Linh").click();
  await expect.poll(() => links).toEqual(["sms:+16155550113?body=Zo%C3%AB%20%26%20co%0A%F0%9F%8E%89"]);
  await expect.poll(() => getTextLog(ministry)).toEqual(["Zoë & co\n🎉: opened"]);
});

test("a reworded template reaches a colleague, whose text then shows on the kid", async ({
  open,
  ministry,
}) => {
  const [, mia] = (await ministry.addFamily(buildFamily("Alvarez", "Rosa", "42", "Mia"))).people;
  const hannah = await open(ministry.adminEmail, "/messages/templates");
  await hannah.getByRole("button", { name: "Welcome" }).click();
  await field(hannah, "Text").fill("Welcome, {kid_first}! From {my_first}");
  await button(hannah, "Save").click();
  await expect(hannah.getByRole("dialog")).toHaveCount(0);

  const sam = await open((await ministry.addStaff({ canText: true })).email, `/families/people/${mia.id}`);
  await button(sam, "Text parent").click();
  await button(sam, "Templates").click();
  await sam.getByRole("button", { name: "Welcome, {kid_first}" }).click();
  await button(sam, "Text Rosa").click();
  await answerComposer(sam);
  await button(sam, "Done").click();
  await expect(sam.getByRole("group", { name: "Texts" })).toContainText(
    /Sent.*by you.*Welcome, Mia! From Sam/,
  );

  await button(hannah, "Back").click();
  await hannah.getByRole("link", { name: "Messages" }).click();
  await writeText(hannah, /Every family.*1 kid/, "Hello");
  await expect(shown(hannah, /Last texted .* by Sam Lee/)).toBeVisible();
});
