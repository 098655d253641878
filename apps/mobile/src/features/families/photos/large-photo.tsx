import type { PhotoSource } from "@lambkin/api";
import { Callout } from "@lambkin/ui";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";

export function LargePhoto({ photo, name }: { photo: PhotoSource | undefined; name: string }): ReactElement {
  const [failed, setFailed] = useState(false);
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
    <View className="h-80 overflow-hidden rounded-card bg-well wide:h-96">
      <Image
        source={photo}
        accessibilityLabel={`Photo: ${name}`}
        contentFit="contain"
        style={{ flex: 1 }}
        onError={() => setFailed(true)}
      />
    </View>
  );
}
