import { palettes, wideFrom, type ColorName, type Palette } from "@lambkin/theme";
import { createContext, useContext } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

/** Clay acts, meadow is present or done, alarm is an allergy or a loss, care is a special need, honey waits. */
export type Tone = "clay" | "meadow" | "alarm" | "care" | "honey" | "plain";

export const tones: Record<Tone, { ink: ColorName; wash: ColorName }> = {
  clay: { ink: "clay-deep", wash: "clay-wash" },
  meadow: { ink: "meadow", wash: "meadow-wash" },
  alarm: { ink: "alarm", wash: "alarm-wash" },
  care: { ink: "care", wash: "care-wash" },
  honey: { ink: "honey", wash: "honey-wash" },
  plain: { ink: "soft", wash: "well" },
};

// Read once at the root, since a listener in every icon and row adds up in a long list.
export const PaletteContext = createContext(palettes.light);
export const WideContext = createContext(false);

export function useSystemLook(): { palette: Palette; wide: boolean } {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  return { palette: palettes[scheme], wide: useWindowDimensions().width >= wideFrom };
}

/** Colours as values, for SVG and for libraries that take no class names. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useIsWide(): boolean {
  return useContext(WideContext);
}
