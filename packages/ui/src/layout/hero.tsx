import { clsx } from "clsx";
import { Image, type ImageSource } from "expo-image";
import { useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { tones, useIsWide, type Tone } from "../basics/palette";
import { Text } from "../basics/text";
import { IconButton } from "../controls/icon-button";
import { GoBackContext } from "./page-frame";
import { PhotoScrim } from "./photo-scrim";

export interface HeroProps {
  title: string;
  detail?: string;
  tone?: Tone;
  /** Fills the hero. */
  photo?: ImageSource;
  /** Beside the title, such as a portrait. */
  leading?: ReactNode;
  /** At the end of the title's line. */
  trailing?: ReactNode;
  /** Buttons in the top corner. Give icon buttons `fill="card"`. */
  actions?: ReactNode;
}

const maxLargeTitleLength = 26;

/** The tinted head of a record's page. */
export function Hero({
  title,
  detail,
  tone = "clay",
  photo,
  leading,
  trailing,
  actions,
}: HeroProps): ReactElement {
  const goBack = useContext(GoBackContext);
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  const ink = photo ? "on-shade" : tones[tone].ink;
  return (
    <View
      className={clsx("w-full max-w-page self-center", wide && "px-5")}
      style={{ paddingTop: wide ? top + 20 : 0 }}
    >
      <View
        className={clsx(
          "overflow-hidden",
          wide ? "rounded-sheet" : "rounded-b-sheet",
          photo ? "bg-shade" : `bg-${tones[tone].wash}`,
        )}
      >
        {photo && (
          <Image
            key={photo.cacheKey}
            source={photo}
            accessibilityLabel={`Photo of ${title}`}
            // Faces are usually above the centre of a photo.
            contentPosition={{ top: "35%", left: "50%" }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          className={clsx("flex-row gap-2 px-5", photo ? "pb-20 wide:pb-32" : "pb-3")}
          style={{ paddingTop: wide ? 20 : top + 20 }}
        >
          {goBack && <IconButton icon="chevron-back" label="Back" fill="card" onPress={goBack} />}
          <View className="min-h-11 flex-1 flex-row items-center justify-end gap-2">{actions}</View>
        </View>
        <View className={clsx("flex-row items-center gap-4 px-5 pb-5", photo ? "pt-12" : "pt-3")}>
          {photo && <PhotoScrim />}
          {leading}
          <View className="flex-1">
            <Text
              role="heading"
              variant={title.length > maxLargeTitleLength ? "heading" : "title"}
              color={ink}
            >
              {title}
            </Text>
            {detail ? <Text color={ink}>{detail}</Text> : null}
          </View>
          {trailing}
        </View>
      </View>
    </View>
  );
}
