import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:http";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, test } from "@playwright/test";

const addWorker = fileURLToPath(new URL("../../apps/mobile/service-worker/build.mjs", import.meta.url));

test.use({ serviceWorkers: "allow" });

test("the service worker runs a new release at once, keeps only that, and never keeps the API's answers", async ({
  page,
}, testInfo) => {
  const dist = testInfo.outputPath("dist");
  function release(name) {
    rmSync(dist, { recursive: true, force: true });
    mkdirSync(dist, { recursive: true });
    writeFileSync(join(dist, "index.html"), `<body><script src="/${name}.js"></script></body>`);
    writeFileSync(join(dist, `${name}.js`), `document.title = "${name}"; fetch("/api/v1/directory");`);
    execFileSync(process.execPath, [addWorker], { cwd: join(dist, "..") });
  }
  let down = false;
  const server = createServer(({ url }, response) => {
    const isScript = url.endsWith(".js") && existsSync(join(dist, url));
    response.writeHead(down ? 502 : 200, { "content-type": isScript ? "text/javascript" : "text/html" });
    response.end(down ? "Bad gateway" : readFileSync(join(dist, isScript ? url : "index.html")));
  }).unref();
  await once(server.listen(0, "127.0.0.1"), "listening");

  const kept = () =>
    page.evaluate(async () => {
      const { caches } = globalThis;
      const requests = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return requests
        .flat()
        .map(({ url }) => new URL(url).pathname)
        .sort();
    });

  for (const name of ["first", "next"]) {
    release(name);
    await page.goto(`http://127.0.0.1:${server.address().port}/check-in`);
    await expect(page).toHaveTitle(name);
    await expect.poll(kept).toEqual(["/index.html", `/${name}.js`, "/register-worker.js"].sort());
  }
  down = true;
  await page.reload();
  await expect(page).toHaveTitle("next");
  server.close();
});
