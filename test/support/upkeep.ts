import { button } from "./fixtures";

export async function chooseFile(
  page,
  contents,
  { name = "Wednesday club.csv", via = "Choose a file" } = {},
) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, via).click()]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(contents) });
}

/** Gives the two answers that `untidyList` needs. */
export async function answerQuestions(page) {
  await page.getByRole("radio", { name: "Month first" }).click();
  await page.getByRole("button", { name: /^Custody notes/ }).click();
  await page.getByRole("searchbox", { name: "Search", exact: true }).fill("custody");
  await page.getByRole("radio", { name: /^Custody note/ }).click();
}
