import type { TextVariant } from "@lambkin/ui";
import { useWindowDimensions } from "react-native";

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
  height: number;
  text: Record<TextRole, TextVariant>;
}

export function useKioskScale(): KioskScale {
  const { width, height } = useWindowDimensions();
  const roomy = Math.min(width, height) >= 600;
  return { roomy, landscape: width > 1.2 * height, height, text: roomy ? onTablet : onPhone };
}
