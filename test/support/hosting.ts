import { createScratchDatabase } from "@lambkin/server/test/databases";
import { test as base } from "./fixtures";
import { startProduction } from "./production";

export { expect } from "./fixtures";

export const test = base.extend({
  /** Databases and production servers of the test's own, all gone when it ends. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  hosting: async ({}, use) => {
    const undo = [];
    await use({
      async database() {
        const { url, drop } = await createScratchDatabase();
        undo.unshift(drop);
        return url;
      },
      async start(databaseUrl, env) {
        const server = await startProduction(databaseUrl, env);
        undo.unshift(server.stop);
        return server;
      },
    });
    for (const step of undo) await step();
  },
});
