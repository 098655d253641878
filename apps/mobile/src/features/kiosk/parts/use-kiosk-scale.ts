import type { TextVariant } from "@lambkin/ui";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

type TextRole = "title" | "heading" | "name" | "body" | "strong";

const onTablet: Record<TextRole, TextVariant> = {
  title: "kioskTitle",
  heading: "kioskTitle",
  name: "kioskHeading",
  body: "kioskBody",
  strong: "kioskStrong",
};

const onPhone: Record<TextRole, TextVariant> = {
  title: "kioskHeading",
  heading: "title",
  name: "heading",
  body: "body",
  strong: "strong",
};

export interface KioskScale {
  /** A tablet or larger, whichever way up. */
  roomy: boolean;
  landscape: boolean;
  /** The window's height without the safe-area insets. */
  height: number;
  text: Record<TextRole, TextVariant>;
}

export function useKioskScale(): KioskScale {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const roomy = Math.min(width, height) >= 600;
  return {
    roomy,
    landscape: width > 1.2 * height,
    height: height - top - bottom,
    text: roomy ? onTablet : onPhone,
  };
}
