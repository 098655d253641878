import { isAbsolute } from "node:path";

// Our own packages are source only, so they are bundled. So are date-fns and es-toolkit, whose entry points
// load hundreds of unused modules into each thread. Everything else loads from node_modules.
const bundled = /^(\.|@lambkin\/|@oxc-project\/runtime|date-fns$|es-toolkit$)/;

/** One build for each entry, because a shared chunk would load the server's libraries into the import worker. */
export function nodeBundle(pathsByName) {
  return Object.entries(pathsByName).map(([name, path]) => ({
    input: { [name]: path },
    platform: "node",
    external: (id) => !isAbsolute(id) && !bundled.test(id),
    treeshake: { moduleSideEffects: (id) => id === "reflect-metadata" },
    output: { dir: "dist", format: "esm", sourcemap: true },
  }));
}
