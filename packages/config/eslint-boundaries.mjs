import { readdirSync } from "node:fs";
import { join } from "node:path";

const featuresFolder = "apps/mobile/src/features";
/** The screens that are made of other features' sections. */
const hubs = ["home", "person", "messages"];

const ban = (regex, message) => ({ regex, message });
const noDevCode = ban(
  "^(\\.\\./)+(dev|test|bench)(/|$)",
  "Nothing that ships imports dev/, test/ or bench/.",
);

/** Only the named packages, and only their main export: `device/drivers` is for entry files. */
const only = (...names) =>
  ban(
    `^@lambkin/(?!(${names.join("|")})$)`,
    `Imports run one way. Allowed here: ${names.join(", ") || "none"}.`,
  );

const boundary = (files, ...patterns) => ({
  files: [files],
  ignores: ["**/*.test.*"],
  rules: { "no-restricted-imports": ["error", { patterns: [noDevCode, ...patterns] }] },
});

export function boundaries(root) {
  const app = only("api", "ui", "contract", "device", "theme", "domain");
  const pure = ban("^(node:|react|expo)", "This package holds no I/O and no React.");
  const features = readdirSync(join(root, featuresFolder));

  const featureBoundary = (feature) => {
    const others = features.filter((other) => other !== feature).join("|");
    const pattern = hubs.includes(feature)
      ? ban(`^(\\.\\./)+((${others})/|(${hubs.join("|")})$)`, "Take sections from a feature's index.ts.")
      : ban(`^(\\.\\./)+(${others})(/|$)`, "Features reach each other by navigation.");
    return boundary(`${featuresFolder}/${feature}/**`, app, pattern);
  };

  return [
    boundary("packages/domain/src/**", only(), pure),
    boundary("packages/theme/src/**", only(), pure),
    boundary("packages/contract/src/**", only("domain"), pure),
    boundary("packages/device/src/**", only("domain", "theme")),
    boundary("packages/ui/src/**", only("theme")),
    boundary("packages/api/src/**", only("contract", "device", "domain")),
    boundary("services/server/src/**", only("contract", "domain", "theme")),
    boundary("apps/mobile/src/**", app),
    ...features.map(featureBoundary),
  ];
}
