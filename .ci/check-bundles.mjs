// Fails if a production bundle was built from any file in dev/, test/ or bench/. Source maps list each one.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

for (const folder of ["apps/mobile/dist", "apps/mobile/dist-phones", "services/server/dist"]) {
  const ours = readdirSync(folder, { recursive: true })
    .filter((file) => file.endsWith(".js.map"))
    .flatMap((file) => JSON.parse(readFileSync(join(folder, file), "utf8")).sources)
    .map((source) => source.replace(process.cwd(), ""))
    .filter((source) => !source.includes("node_modules/"));
  const strays = ours.filter((source) => /(^|\/)(dev|test|bench)\//.test(source));

  if (ours.length === 0) throw new Error(`${folder} has no source maps to check`);
  if (strays.length > 0) throw new Error(`${folder} holds ${strays.join(", ")}`);
  console.log(`${folder}: ${ours.length} source files, none from dev/`);
}
