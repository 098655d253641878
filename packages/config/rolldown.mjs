import { isAbsolute } from "node:path";

// Our own packages are source only, so they are bundled. So are date-fns and es-toolkit, whose entry points
// load hundreds of unused modules into each thread. Everything else loads from node_modules.
const bundled = /^(\.|@lambkin\/|@oxc-project\/runtime|date-fns$|es-toolkit$)/;

export function nodeBundle(input) {
  return {
    input,
    platform: "node",
    external: (id) => !isAbsolute(id) && !bundled.test(id),
    output: { dir: "dist", format: "esm", sourcemap: true, cleanDir: true },
  };
}
