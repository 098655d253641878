import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Lambkin",
  slug: "lambkin",
  scheme: "lambkin",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
};

export default config;
