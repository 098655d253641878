import { defineConfig } from "vitest/config";

export default defineConfig({
  oxc: { decorator: { legacy: true, emitDecoratorMetadata: true } },
  test: {
    include: ["{packages,services}/*/{src,test}/**/*.test.ts", "dev/server/src/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a server's connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    execArgv: ["--import", new URL("services/server/test/typescript-in-threads.mjs", import.meta.url).href],
    // Far from the ministries under test, so code that leans on the machine's zone fails.
    env: { TZ: "Pacific/Kiritimati" },
  },
});
