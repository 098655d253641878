import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium";

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "test-results",
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // A worker hides requests from `page.route`. The tests of starting offline allow it.
    serviceWorkers: "block",
    locale: "en-US",
    // Not the ministries' zone, so a screen that leans on the device's clock shows the wrong time.
    timezoneId: "America/Los_Angeles",
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [
    { name: "journeys", testDir: "journeys" },
    { name: "release", testDir: "release" },
    { name: "screens", testDir: "screens", testMatch: "*.screens.ts" },
  ],
});
