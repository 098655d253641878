import { maxFontScales, type ColorName } from "@lambkin/theme";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

const variants = {
  title: "font-title text-title",
  heading: "font-title text-heading",
  body: "font-plain text-body",
  strong: "font-strong text-body",
  small: "font-plain text-small",
  smallStrong: "font-strong text-small",
  caps: "font-strong text-caps uppercase tracking-[1px]",
  tiny: "font-strong text-caps",
  figure: "font-figure text-heading",
  bigFigure: "font-figure text-title",
  kioskTitle: "font-title text-kiosk-title",
  kioskHeading: "font-title text-kiosk-heading",
  kioskBody: "font-plain text-kiosk-body",
  kioskStrong: "font-strong text-kiosk-body",
  kioskFigure: "font-figure text-kiosk-heading",
  kioskCode: "font-figure text-kiosk-title",
};

// The title font defaults to old-style numerals, and NativeWind drops `font-variant-numeric` on phones.
const styles = StyleSheet.create({ titleFont: { fontVariant: ["lining-nums"] } });

export type TextVariant = keyof typeof variants;

const displayVariants = new Set<TextVariant>([
  "title",
  "bigFigure",
  "kioskTitle",
  "kioskHeading",
  "kioskFigure",
  "kioskCode",
]);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Ink, or soft for `small` and `caps`, unless given. */
  color?: ColorName;
}

export function Text({ variant = "body", color, className, style, ...props }: TextProps): ReactElement {
  const ink = color ?? (variant === "small" || variant === "caps" ? "soft" : "ink");
  return (
    <NativeText
      maxFontSizeMultiplier={displayVariants.has(variant) ? maxFontScales.display : maxFontScales.text}
      {...props}
      style={variants[variant].includes("font-title") ? [styles.titleFont, style] : style}
      className={clsx(variants[variant], `text-${ink}`, className)}
    />
  );
}
