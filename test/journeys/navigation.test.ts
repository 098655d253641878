import { expect, heading, test } from "../support/fixtures";

for (const [path, section] of [
  ["/families/new", "Families"],
  ["/settings/rooms", "Settings"],
]) {
  test(`Back from a link to ${path} leads to ${section}`, async ({ open, ministry }) => {
    const page = await open(ministry.adminEmail, path);
    await page.getByRole("button", { name: /^(Back|Close)$/ }).click();
    await expect(heading(page, section)).toBeVisible();
  });
}
