import { nodeBundle } from "@lambkin/config/rolldown.mjs";

export default nodeBundle({ main: "src/main.ts", "import-worker": "src/upkeep/imports/import-worker.ts" });
