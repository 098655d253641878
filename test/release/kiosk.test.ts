import { newMinistry } from "@lambkin/server/test/ministry";
import { button } from "../support/fixtures";
import { expect, test } from "../support/hosting";
import { checkIn, lock, sundayMorning, tablet } from "../support/kiosk";
import { disconnectNetwork } from "../support/network";
import { signInOnScreen } from "../support/production";

test("the production build restarts offline and prints through the browser's real driver", async ({
  hosting,
  open,
}) => {
  const server = await hosting.start(await hosting.database());
  const ministry = await newMinistry(server);
  await sundayMorning(ministry);
  const page = await open(null, server.url, { ...tablet, serviceWorkers: "allow" });
  await page.addInitScript("window.print = () => (parent.printedText = document.body.textContent)");
  await signInOnScreen(page, server, ministry.adminEmail);
  await page.getByRole("link", { name: "Kiosk" }).click();
  await button(page, "Pair a printer").click();
  await lock(page);
  await expect.poll(() => page.evaluate("navigator.serviceWorker.controller !== null")).toBe(true);

  await disconnectNetwork(page);
  await page.reload();
  await checkIn(page, ["Mia"]);
  expect(await page.evaluate("printedText")).toMatch(/^MiaAlvarez.*ALLERGY: Peanuts.*CLAIM TAG/);
});
