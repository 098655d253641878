import { button, field, heading } from "../support/fixtures";
import { expect, test } from "../support/hosting";
import { signInOnScreen } from "../support/production";

test("the production build takes a new user from an SMTP sign-in code to a saved family", async ({
  hosting,
  open,
}) => {
  const server = await hosting.start(await hosting.database());
  const page = await open(null, server.url);
  await signInOnScreen(page, server, "hannah@example.org");
  await button(page, "Create a ministry").click();
  await field(page, "Ministry name").fill("Grace Kids");
  await field(page, "Your name").fill("Hannah Reed");
  await button(page, "Create ministry").click();

  await expect(heading(page, "Get ready for Sunday")).toBeVisible();
  await page.getByRole("button", { name: "Add a family" }).click();
  const parentFields = page.getByRole("group", { name: "Parent 1" });
  await field(parentFields, "First name").fill("Rosa");
  await field(parentFields, "Last name").fill("Alvarez");
  await field(page.getByRole("group", { name: "Kid 1" }), "First name").fill("Sofia");
  await button(page, "Save family").click();
  await expect(page.getByRole("group", { name: "Sofia Alvarez" })).toBeVisible();

  const secondDevice = await open(null, server.url);
  await signInOnScreen(secondDevice, server, "hannah@example.org");
  await secondDevice.getByRole("link", { name: "Families" }).click();
  await expect(secondDevice.getByRole("button", { name: /^Alvarez/ })).toContainText("Sofia");
});

test("the production server has no development sign-in route", async ({ hosting }) => {
  const server = await hosting.start(await hosting.database());
  const response = await fetch(`${server.url}/dev/sign-in`, { method: "POST" });
  expect(response.status).toBe(404);
});
