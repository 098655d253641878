import { Button, FieldError, IconButton } from "@lambkin/ui";
import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { View } from "react-native";

export interface ViewfinderProps {
  onTaken: (uri: string) => Promise<void>;
  onCancel: () => void;
}

export function Viewfinder({ onTaken, onCancel }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const [front, setFront] = useState(false);
  const [state, setState] = useState<"starting" | "ready" | "failed">("starting");

  async function take(): Promise<void> {
    const picture = await camera.current?.takePictureAsync();
    if (picture) await onTaken(picture.uri);
  }

  return (
    <>
      <View className="h-96 overflow-hidden rounded-card bg-shade">
        <CameraView
          ref={camera}
          facing={front ? "front" : "back"}
          style={{ flex: 1 }}
          onCameraReady={() => setState("ready")}
          onMountError={() => setState("failed")}
        />
      </View>
      {state === "failed" && (
        <FieldError message="The camera didn't start. Go back, and choose from the library." />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton icon="chevron-back" label="Back" onPress={onCancel} />
        <Button
          icon="camera"
          label="Take it"
          className="flex-1"
          disabled={state !== "ready"}
          onPress={take}
        />
        <IconButton icon="camera-reverse-outline" label="Switch camera" onPress={() => setFront(!front)} />
      </View>
    </>
  );
}
