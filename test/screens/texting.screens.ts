import { kid, parent } from "@lambkin/server/test/ministry";
import { button, field } from "../support/fixtures";
import { logins, shoot } from "../support/shoot";
import { answerComposer, composerOf, pretendToBe, startButton, writeText } from "../support/texting";

const body = "Hi {parent_first}! We loved having {kid_first} with us today. Choir starts Wednesday at 6.";

/** Starts at Messages as the demo's admin, and takes these steps. */
const after =
  (...steps) =>
  async ({ open }) => {
    const page = await open(logins.admin, "/messages");
    for (const step of steps) await step(page);
    return page;
  };
const tapping = (name) => (page) => page.getByRole("button", { name }).first().click();
const typing = (text) => (page) => field(page, "Text").fill(text);
const writing = (page) => writeText(page, "Every family", body);

async function sendingTwo(page) {
  await writing(page);
  await startButton(page).click();
  await answerComposer(page);
  await button(page, "Next").click();
  await answerComposer(page);
}

async function beingKilled(page) {
  await button(page, "Next").click();
  await composerOf(page).waitFor();
  await page.reload();
}

shoot("texts", after(writing, tapping("Close"), sendingTwo, tapping("Back")));
shoot("texts-empty", ({ open, ministry }) => open(ministry.adminEmail, "/messages"));
shoot("texts-log", after(tapping(/^Choir/)));
shoot("text-blank", after(tapping("New text")));
shoot("text-audience", after(tapping("New text"), tapping("Choose who to text")));
shoot("text-compose", after(writing));
shoot("text-recipients", after(writing, tapping("Every family")));
shoot(
  "text-laptop-mistake",
  after((page) => pretendToBe(page, "Laptop"), writing, typing("Hi {parent_first}, how is {kid_frist}?")),
);
shoot("text-group", after(writing, typing("No club tonight: the roads are icy."), tapping("one group text")));
shoot("text-sending", after(sendingTwo));
shoot("text-in-doubt", after(sendingTwo, beingKilled));
shoot("text-summary", after(sendingTwo, tapping("Skip"), tapping("Stop")));
shoot("text-templates", after(tapping("Templates")));
shoot("text-template", after(tapping("Templates"), tapping("Choir reminder")));
shoot("text-reword", after(sendingTwo, tapping("Change")));

async function draftWithLongNames({ open, ministry }) {
  const last = "Featherstonehaugh-Montgomery";
  const child = kid("Maximiliana Guadalupe", { last });
  await ministry.addFamily([
    parent("Wilhelmina Alexandria", { last, phone: "615 555 0142" }),
    parent("Bartholomew", { last, phone: "615 555 0143" }),
    parent("Christopher-Emmanuel", { last }),
    child,
  ]);
  const page = await open(ministry.adminEmail, `/families/people/${child.id}`);
  await button(page, "Text parent").click();
  await field(page, "Text").fill(body);
  return page;
}

async function finishWithLongNames(fixtures) {
  const page = await draftWithLongNames(fixtures);
  await startButton(page).click();
  await answerComposer(page);
  await button(page, "Next").click();
  await answerComposer(page, "Cancel");
  return page;
}

shoot("text-old-draft", async (fixtures) => {
  const page = await draftWithLongNames(fixtures);
  await page.clock.setSystemTime(Date.now() + 3 * 24 * 60 * 60 * 1000);
  await field(page, "Text").fill("Hi {parent_first}!");
  return page;
});
shoot("text-finished", finishWithLongNames);
shoot("texts-on-person", async (fixtures) => {
  const page = await finishWithLongNames(fixtures);
  await button(page, "Done").click();
  await page.getByRole("group", { name: "Texts" }).getByText("Sent").scrollIntoViewIfNeeded();
  return page;
});
