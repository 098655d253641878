import { clsx } from "clsx";
import { Image, type ImageSource } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "../basics/icon";
import { tones, type Tone } from "../basics/palette";
import { Text, type TextVariant } from "../basics/text";

const sizes = {
  regular: { box: "h-11 w-11", text: "heading", icon: 21 },
  large: { box: "h-14 w-14", text: "heading", icon: 26 },
  hero: { box: "h-24 w-24", text: "title", icon: 44 },
  kiosk: { box: "h-32 w-32", text: "kioskHeading", icon: 64 },
} satisfies Record<string, { box: string; text: TextVariant; icon: number }>;

const friendly: Tone[] = ["clay", "meadow", "care", "honey"];

export interface AvatarProps {
  /** Gives the initials, and a colour that stays the same for the same name. */
  name?: string;
  /** In place of initials. */
  icon?: IconName;
  tone?: Tone;
  /** Keep it the same object between renders, with a `cacheKey`, or a browser fetches it again. */
  photo?: ImageSource;
  size?: keyof typeof sizes;
}

export function Avatar({ name = "", icon, tone, photo, size = "regular" }: AvatarProps): ReactElement {
  const [first, ...rest] = name.split(" ").map((word) => [...word][0] ?? "");
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { ink, wash } = tones[tone ?? friendly[sum % friendly.length] ?? "clay"];
  const scale = sizes[size];
  return (
    <View
      aria-hidden
      className={clsx("items-center justify-center overflow-hidden rounded-full", scale.box, `bg-${wash}`)}
    >
      {icon ? (
        <Icon name={icon} color={ink} size={scale.icon} />
      ) : (
        <Text
          variant={scale.text}
          color={ink}
          allowFontScaling={false}
          style={{ transform: [{ scale: size === "regular" ? 0.85 : 1 }] }}
        >
          {`${first}${rest.at(-1) ?? ""}`.toUpperCase()}
        </Text>
      )}
      {/* Keyed, or a recycled row would show the previous child's face. */}
      {photo && (
        <Image
          key={photo.cacheKey}
          recyclingKey={photo.cacheKey}
          source={photo}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
