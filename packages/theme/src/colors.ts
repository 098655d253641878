const light = {
  page: "#F7EEDF",
  card: "#FFFBF4",
  well: "#EFE5D3",
  line: "#E0D4BF",
  edge: "#8F826E",
  ink: "#27221D",
  soft: "#675C4E",
  clay: "#A94F22",
  "on-clay": "#FFFFFF",
  "clay-deep": "#7E3A15",
  "clay-wash": "#FBE3D2",
  meadow: "#4C6234",
  "meadow-wash": "#E3ECCF",
  alarm: "#A3251E",
  "alarm-wash": "#FBDDD8",
  care: "#2A5783",
  "care-wash": "#DCE9F5",
  honey: "#725000",
  "honey-wash": "#FAE9B8",
  /** Dims what lies under a dialog, or a photo under its caption. */
  shade: "#1C1916A6",
  "on-shade": "#FFFBF4",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: "#1C1916",
  card: "#2A2521",
  well: "#36302A",
  line: "#463E36",
  edge: "#8C806F",
  ink: "#F6EEE2",
  soft: "#BFB2A0",
  clay: "#F0A070",
  "on-clay": "#2B1407",
  "clay-deep": "#FAC9A8",
  "clay-wash": "#4A2A17",
  meadow: "#BBD196",
  "meadow-wash": "#2F3A21",
  alarm: "#FFB0A6",
  "alarm-wash": "#54201B",
  care: "#A9CDF0",
  "care-wash": "#1F364D",
  honey: "#F3D27A",
  "honey-wash": "#45360E",
  shade: "#0B0908BF",
  "on-shade": "#FFFBF4",
};

export const palettes: Record<"light" | "dark", Palette> = { light, dark };
