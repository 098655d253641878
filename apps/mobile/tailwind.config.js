module.exports = {
  presets: [require("@lambkin/config/tailwind.cjs")],
  content: ["./src/**/*.{ts,tsx}", "../../packages/ui/src/**/*.{ts,tsx}"],
};
