// Adds the service worker to the web export in ./dist. Metro's dev server never gets one, so it is never stale.
import { hash } from "node:crypto";
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "rolldown";

const source = (name) => join(import.meta.dirname, name);
const exported = (name) => join("dist", name);

copyFileSync(source("register.js"), exported("register-worker.js"));
const page = readFileSync(exported("index.html"), "utf8");
writeFileSync(
  exported("index.html"),
  page.replace("</body>", '<script src="/register-worker.js" defer></script>$&'),
);

const shell = readdirSync("dist", { recursive: true })
  .filter((name) => /\.(html|js|css|ttf|png|ico|wasm)$/.test(name))
  .map((name) => ({ url: `/${name}`, revision: hash("sha1", readFileSync(exported(name))) }));

await build({
  input: source("worker.js"),
  transform: { define: { APP_SHELL: JSON.stringify(shell), "process.env.NODE_ENV": '"production"' } },
  output: { file: exported("service-worker.js"), format: "iife", minify: true },
});
