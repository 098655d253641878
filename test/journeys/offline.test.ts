import { button, choose, expect, field, shown, test } from "../support/fixtures";
import { blockApi, simulateCaptivePortal } from "../support/network";

async function addRoom(page, name) {
  await button(page, "Add a room").click();
  await field(page, "Name").fill(name);
  await choose(page, "Lowest grade", "Grade 3");
  await button(page, "Save").click();
}

test("a change made on one device shows on another by itself", async ({ open, ministry }) => {
  const [here, there] = [
    await open(ministry.adminEmail, "/settings/rooms"),
    await open(ministry.adminEmail, "/settings/rooms"),
  ];
  await expect(shown(there, "Add your first room")).toBeVisible();
  await addRoom(here, "Loft");
  await expect(there.getByRole("button", { name: "Loft" })).toContainText("Grade 3 and up");
});

test("an offline edit shows at once, survives a restart, and arrives once", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/rooms");
  await expect(shown(page, "Add your first room")).toBeVisible();
  await blockApi(page);
  await addRoom(page, "Loft");
  await expect(shown(page, "Saved when back online")).toBeVisible();

  await page.reload();
  await expect(page.getByRole("button", { name: "Loft" })).toBeVisible();
  await expect(shown(page, "Offline · 1 change waiting")).toBeVisible();

  await page.unrouteAll();
  await expect(shown(page, "waiting")).toHaveCount(0);
  await expect
    .poll(async () => (await ministry.admin.getSetup()).rooms)
    .toMatchObject([{ name: "Loft", minGrade: 3 }]);
});

test("a form asks before it drops what was typed, and explains a mistake beside the field", async ({
  open,
  ministry,
}) => {
  const page = await open(ministry.adminEmail, "/settings/rooms");
  await button(page, "Add a room").click();
  await field(page, "Capacity").fill("lots");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([/Enter a name/, /Enter a whole number/]);

  await button(page, "Close").click();
  await button(page, "Keep editing").click();
  await expect(field(page, "Capacity")).toHaveValue("lots");
  await page.keyboard.press("Escape");
  await button(page, "Discard").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a change that always gets a 500 shows its reference, and later changes pass it", async ({
  open,
  ministry,
}) => {
  const page = await open(ministry.adminEmail, "/settings/rooms");
  const problem = {
    status: 500,
    code: "server_error",
    detail: "Something went wrong on our side. Try again.",
    reference: "1a2b3c4d",
  };
  await page.route("**/api/v1/rooms", (route) =>
    route.request().postDataJSON().name === "Loft"
      ? route.fulfill({ status: 500, json: problem })
      : route.continue(),
  );
  await addRoom(page, "Loft");
  await addRoom(page, "Den");
  await expect.poll(async () => (await ministry.admin.getSetup()).rooms).toMatchObject([{ name: "Den" }]);

  await shown(page, "1 change waiting").click();
  await expect(shown(page, "Reference 1a2b3c4d")).toBeVisible();
});

test("a captive portal's 200 response does not count as a saved change", async ({ open, ministry }) => {
  const page = await open(ministry.adminEmail, "/settings/rooms");
  await expect(shown(page, "Add your first room")).toBeVisible();
  await simulateCaptivePortal(page);
  await addRoom(page, "Loft");
  await expect(shown(page, "Offline · 1 change waiting")).toBeVisible();
});
