import { fileURLToPath } from "node:url";
import { AxeBuilder } from "@axe-core/playwright";
import sharp from "sharp";
import logins from "../../dev/logins.json" with { type: "json" };
import { expect, test } from "./fixtures";
import { site } from "./site";

export { logins };

const viewports = [
  { width: 360, height: 800 },
  { width: 820, height: 1100 },
  { width: 1280, height: 800 },
];
const fileOf = (name) => fileURLToPath(new URL(`../../screenshots/${name}.png`, import.meta.url));

async function audit(page, view) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 120)} ${nodes[0].failureSummary}`),
      view,
    )
    .toEqual([]);
}

/** A phone in light and dark beside the wide layout, to take a screen in at one look. */
async function contactSheet(name) {
  const parts = [
    ["360-light", 0],
    ["360-dark", 372],
    ["1280-light", 744],
  ];
  await sharp({ create: { width: 2024, height: 800, channels: 3, background: "gray" } })
    .composite(parts.map(([view, left]) => ({ input: fileOf(`${name}/${view}`), left, top: 0 })))
    .toFile(fileOf(name));
}

/** Pictures and audits one screen. `reach({ open, ministry })` gets to it, and returns the page. */
export function shoot(name, reach) {
  test(name, async ({ open, ministry }) => {
    await site.ask("demo", {});
    const page = await reach({ open, ministry });
    await page.addStyleTag({ content: "[data-testid=dev-tools] { display: none }" });
    await expect(page.getByRole("heading").first()).toBeAttached();

    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ["light", "dark"]) {
        const view = `${viewport.width}-${colorScheme}`;
        await page.emulateMedia({ colorScheme });
        // Sheets and lists lay themselves out over a few frames.
        await page.waitForTimeout(300);
        await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
        await page.screenshot({ path: fileOf(`${name}/${view}`) });
        expect.soft(await page.evaluate("document.documentElement.scrollWidth"), view).toBe(viewport.width);
        if (view === "360-light" || view === "1280-dark") await audit(page, view);
      }
    }
    await contactSheet(name);
  });
}
