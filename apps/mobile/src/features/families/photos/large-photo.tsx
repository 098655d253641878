import type { PhotoSource } from "@lambkin/api";
import { Callout } from "@lambkin/ui";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

const maxHeight = 440;

export function LargePhoto({ photo, name }: { photo: PhotoSource | undefined; name: string }): ReactElement {
  const [failed, setFailed] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);
  if (!photo) {
    return (
      <Callout
        icon="lock-closed"
        text="Only your ministry's staff see photos. They never show at the kiosk or on a tag."
      />
    );
  }
  if (failed) {
    return (
      <Callout
        tone="honey"
        icon="cloud-offline"
        text="This photo didn't load. Open it again when you're online."
      />
    );
  }
  return (
    <View
      className="w-full self-center overflow-hidden rounded-card bg-well"
      style={{ aspectRatio, maxWidth: maxHeight * aspectRatio }}
    >
      <Image
        source={photo}
        accessibilityLabel={`Photo: ${name}`}
        contentFit="contain"
        style={{ flex: 1 }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setFailed(true)}
      />
    </View>
  );
}
