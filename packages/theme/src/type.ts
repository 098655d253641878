/** One face per weight, because Android picks a bundled font by name alone. */
export const fonts = {
  title: "Alegreya_800ExtraBold",
  plain: "NunitoSans_400Regular",
  strong: "NunitoSans_700Bold",
  figure: "NunitoSans_800ExtraBold",
} as const;

export const textSteps = {
  caps: { size: 12, line: 16 },
  small: { size: 14, line: 20 },
  body: { size: 16, line: 22 },
  heading: { size: 21, line: 26 },
  title: { size: 32, line: 38 },
  "kiosk-body": { size: 22, line: 30 },
  "kiosk-heading": { size: 44, line: 52 },
  "kiosk-title": { size: 64, line: 72 },
} as const;

/** Upper limits on the system font scale. `display` is for steps of 32 and up, which are already large. */
export const maxFontScales = { text: 1.6, display: 1.1 } as const;
