import { kid, parent } from "@lambkin/server/test/ministry";
import { button, expect, field } from "./fixtures";

/** One parent and their kids in grade 3. `phoneSuffix` is two digits, or null for no phone. */
export const buildFamily = (last, parentName, phoneSuffix, ...kidNames) => [
  parent(parentName, { last, phone: phoneSuffix && `615 555 01${phoneSuffix}` }),
  ...kidNames.map((first) => kid(first, { last, grade: 3 })),
];

export async function addThreeFamilies(ministry) {
  await ministry.addFamily(buildFamily("Adler", "Ada", "11", "Ben"));
  await ministry.addFamily(buildFamily("Bennett", "Claire", "12", "Dot"));
  await ministry.addFamily(buildFamily("Nguyen", "Linh", "13", "Zoë"));
}

/** The server's log as "body: outcome", oldest first. */
export async function getTextLog({ admin }) {
  const { items } = await admin.listTexts();
  return items.map(({ body, outcome }) => `${body}: ${outcome}`).reverse();
}

export const composerOf = (page) => page.getByRole("dialog", { name: "Pretend Messages" });
export const startButton = (page) => page.getByRole("button", { name: /one by one$/ });

/** From Messages: a new text to a group or to "Every family". */
export async function writeText(page, audience, body) {
  await button(page, "New text").click();
  await page.getByRole("button", { name: "Choose who to text" }).click();
  await page.getByRole("dialog").getByRole("button", { name: audience }).click();
  await field(page, "Text").fill(body);
}

/** Closes the recording composer with Send or Cancel, and gives what it was filled with. */
export async function answerComposer(page, answer = "Send") {
  const composer = composerOf(page);
  const filled = [
    await composer.getByTestId("composer-to").textContent(),
    await composer.getByTestId("composer-body").textContent(),
  ];
  await button(composer, answer).click();
  await expect(composer).toHaveCount(0);
  return filled;
}

export async function pretendToBe(page, device) {
  await button(page, "Dev tools").click();
  const tools = page.getByRole("dialog", { name: "Dev tools" });
  await tools.getByRole("radio", { name: "Texts" }).click();
  await tools.getByRole("tab", { name: device }).click();
  await button(tools, "Close").click();
}
