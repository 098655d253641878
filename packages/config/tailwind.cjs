const { fonts, palettes, radii, textSteps, wideFrom } = require("@lambkin/theme");

const mapEntries = (source, map) => Object.fromEntries(Object.entries(source).map(map));
const variables = (palette) => mapEntries(palette, ([name, value]) => [`--${name}`, value]);

module.exports = {
  presets: [require("nativewind/preset")],
  // Dark follows the system through the variables below. NativeWind's "media" mode throws in a browser.
  darkMode: "class",
  // Parts take a colour by name and build these classes from it.
  safelist: Object.keys(palettes.light).flatMap((name) => [`text-${name}`, `bg-${name}`]),
  // A `fontVariant` value in the source. As a class it would work in browsers only.
  blocklist: ["lining-nums"],
  theme: {
    screens: { wide: `${wideFrom}px` },
    colors: {
      transparent: "transparent",
      ...mapEntries(palettes.light, ([name]) => [name, `var(--${name})`]),
    },
    fontFamily: mapEntries(fonts, ([name, face]) => [name, [face, "sans-serif"]]),
    fontSize: mapEntries(textSteps, ([name, { size, line }]) => [name, [`${size}px`, `${line}px`]]),
    extend: {
      borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]),
      maxWidth: { form: "640px", page: "1040px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        html: { colorScheme: "light dark", backgroundColor: "var(--page)" },
        "input::placeholder, textarea::placeholder": { color: "var(--soft)" },
        ":root": variables(palettes.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palettes.dark) },
      }),
  ],
};
