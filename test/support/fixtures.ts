import { newMinistry } from "@lambkin/server/test/ministry";
import { test as base, expect } from "@playwright/test";
import { trackOperations } from "./idle";
import { site } from "./site";

// Chromium itself logs every refused or dropped request, which many tests cause on purpose.
const networkNoise = /Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  /** A new, empty ministry, with the factories of services/server/test/ministry.ts. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  ministry: async ({}, use) => use(await newMinistry(site)),

  /**
   * `open(email, path, contextOptions)` gives a page in a browser of its own, signed in unless email is null.
   * A console error, or a request to any other host, fails the test.
   */
  open: async ({ browser }, use, testInfo) => {
    const [pages, complaints] = [[], []];
    await use(async (email, path = "/", options = {}) => {
      const url = new URL(path, site.url);
      if (email) url.searchParams.set("as", email);
      const page = await (await browser.newContext(options)).newPage();
      page.on("pageerror", (error) => complaints.push(error.stack));
      page.on(
        "console",
        (line) => line.type() === "error" && !networkNoise.test(line.text()) && complaints.push(line.text()),
      );
      page.on(
        "request",
        (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && complaints.push(request.url()),
      );
      pages.push(page);
      await page.context().addInitScript(trackOperations);
      await page.goto(url.href);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      const failed = testInfo.status !== testInfo.expectedStatus && !page.isClosed();
      if (failed) await page.screenshot({ path: testInfo.outputPath(`browser-${index + 1}.png`) });
      await page.context().close();
    }
    expect(complaints).toEqual([]);
  },
});

export { expect };

// Covered screens stay in the page, hidden, so these look only at what a person can see.
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });
export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const button = (scope, name) => scope.getByRole("button", { name, exact: true });
export const heading = (scope, name) => scope.getByRole("heading", { name, exact: true });

/** Opens a select field or chip, and picks one of its options. */
export async function choose(page, label, option, scope = page) {
  await scope.getByRole("button", { name: new RegExp(`^${label}(:|$)`) }).click();
  await page.getByRole("dialog", { name: label }).getByText(option, { exact: true }).click();
}
