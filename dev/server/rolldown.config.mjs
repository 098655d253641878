import { nodeBundle } from "@lambkin/config/rolldown.mjs";

export default nodeBundle({
  main: "src/main.ts",
  "import-worker": "../../services/server/src/upkeep/imports/import-worker.ts",
});
