import { lintRules } from "@lambkin/config/eslint.mjs";

export default lintRules(import.meta.dirname);
