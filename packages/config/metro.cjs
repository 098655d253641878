const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), { input: "./global.css", inlineRem: 16 });
