import js from "@eslint/js";
import hooks from "eslint-plugin-react-hooks";
import globals from "globals";
import ts from "typescript-eslint";
import { boundaries } from "./eslint-boundaries.mjs";
import { hermesRules } from "./eslint-hermes.mjs";

const tests = ["**/*.test.*", "**/test/**", "bench/**", "**/*.config.ts"];
const phoneCode = ["{apps,packages}/*/src/**", "dev/app/src/**"];

export function lintRules(root) {
  return ts.config(
    {
      ignores: ["**/{dist,dist-phones,.expo,.turbo,test-results}/", "**/*-env.d.ts", "apps/*/{ios,android}/"],
    },
    js.configs.recommended,
    ts.configs.recommended,
    {
      languageOptions: { globals: globals.node },
      rules: {
        eqeqeq: ["error", "always", { null: "ignore" }],
        "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      },
    },
    {
      files: ["**/*.{ts,tsx}"],
      ignores: tests,
      extends: [ts.configs.recommendedTypeCheckedOnly],
      languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
      rules: {
        "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
        "@typescript-eslint/no-non-null-assertion": "error",
        "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: { attributes: false } }],
      },
    },
    {
      files: phoneCode,
      ignores: tests,
      plugins: { "react-hooks": hooks },
      rules: {
        ...hermesRules,
        "react-hooks/rules-of-hooks": "error",
        "react-hooks/exhaustive-deps": "error",
        "no-console": "error",
      },
    },
    {
      files: ["apps/mobile/src/**", "packages/ui/src/**"],
      rules: { "no-restricted-globals": ["error", "fetch", "WebSocket", "confirm", "alert"] },
    },
    ...boundaries(root),
    { files: ["**/*.{js,cjs}", ...tests], rules: { "@typescript-eslint/no-require-imports": "off" } },
  );
}
