// Most of node_modules is ready to run. These ship JSX, Flow or ES modules.
const needBabel =
  "(jest-)?(@?react-native|@?expo)|@react-navigation|nativewind|@gorhom|@shopify|@noble|uuid|uqr|standard-navigation";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/support/native-mocks.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${needBabel})`,
    // Jest loads these under a require hook. Starting Babel there would transform Babel's own plugins.
    "/node_modules/jest-expo/src/snapshot/",
    "/node_modules/@react-native/jest-preset/jest/react-native-env",
  ],
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: 2 };
