import { isAbsolute } from "node:path";

// Our own packages are source only, so they are bundled. Everything else loads from node_modules.
const bundled = /^(\.|@lambkin\/|@oxc-project\/runtime)/;

export function nodeBundle(input) {
  return {
    input,
    platform: "node",
    external: (id) => !isAbsolute(id) && !bundled.test(id),
    output: { dir: "dist", format: "esm", sourcemap: true, cleanDir: true },
  };
}
