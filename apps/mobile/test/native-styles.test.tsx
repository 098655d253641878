import { execSync } from "node:child_process";
import { join } from "node:path";
import { palettes } from "@lambkin/theme";
import { Text } from "@lambkin/ui";
import { render, screen } from "@testing-library/react-native";
import { pickBy } from "es-toolkit";
import { colorScheme } from "nativewind";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import { injectData, setupAllComponents } from "react-native-css-interop/test";
import tailwindConfig from "../tailwind.config";

const content = [...tailwindConfig.content, "!**/*.web.tsx", "!../../packages/ui/src/**/*.web.tsx"];
const css = execSync(`npx tailwindcss --input global.css --no-autoprefixer --content "${content.join()}"`, {
  cwd: join(__dirname, ".."),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: "pipe",
  encoding: "utf8",
});
const compiled = cssToReactNativeRuntime(css, { inlineRem: 16 });
// Tailwind also generates rules for plain words in the source, such as "table" and "filter".
const hyphenatedRules = pickBy(compiled.rules, (_rule, className) => className.includes("-"));
const findClassNames = (predicate) => Object.keys(pickBy(hyphenatedRules, predicate));

beforeEach(() => {
  setupAllComponents();
  injectData(compiled);
});

test("NativeWind drops no class that a phone uses", () => {
  expect(findClassNames((rule) => rule.warnings?.length > 0)).toEqual([]);
});

// NativeWind remounts a component that gains such a class after its first render.
test("only shadow-lg, which is never conditional, sets a CSS variable", () => {
  expect(findClassNames((rule) => rule.variables)).toEqual(["shadow-lg"]);
});

test.each(["light", "dark"])("text takes its colour from the %s palette", (scheme) => {
  colorScheme.set(scheme);
  render(<Text>Loft</Text>);
  expect(screen.getByText("Loft")).toHaveStyle({ color: palettes[scheme].ink.toLowerCase() });
});

test("headings use lining numerals", () => {
  render(<Text variant="heading">9:00 AM</Text>);
  expect(screen.getByText("9:00 AM")).toHaveStyle({ fontVariant: ["lining-nums"] });
});
