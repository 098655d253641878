import { createRequire } from "node:module";
import { dirname, resolve } from "node:path";

// Found through the package, because this file may run from source or from any entry's bundle.
const folder = dirname(createRequire(import.meta.url).resolve("@lambkin/server/package.json"));

export function inServerFolder(path: string): string {
  return resolve(folder, path);
}
