module.exports = {
  presets: [require("@lambkin/config/tailwind.cjs")],
  content: ["./src", "../../apps/mobile/src", "../../packages/ui/src"].map(
    (folder) => `${folder}/**/*.{ts,tsx}`,
  ),
};
