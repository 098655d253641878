import { useDevice, useMay, type PhotoSource } from "@lambkin/api";
import { notAPhoto } from "@lambkin/contract";
import type { Picture } from "@lambkin/device";
import { Button, confirm, FieldError, Sheet } from "@lambkin/ui";
import { Camera } from "expo-camera";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { PermissionDenied } from "../../../components/permission-denied";
import { Cropper } from "./cropper";
import { LargePhoto } from "./large-photo";
import type { PhotoChange, PhotoOwner } from "./use-photo-drafts";
import { Viewfinder } from "./viewfinder";

type Step =
  | { name: "choose"; denied?: "camera" | "photo library"; error?: string }
  | { name: "camera" }
  | { name: "crop"; picture: Picture };

export interface PhotoSheetProps {
  title: string;
  owner: PhotoOwner;
  photo: PhotoSource | undefined;
  onChange: (change: PhotoChange) => unknown;
  onClose: () => void;
}

/** The photo large, and from there: camera or library, then crop. */
export function PhotoSheet({ title, owner, photo, onChange, onClose }: PhotoSheetProps): ReactElement {
  const { photos } = useDevice();
  const mayChange = useMay("setPhoto");
  const [step, setStep] = useState<Step>({ name: "choose" });

  function goBack(): void {
    if (step.name === "crop") photos.discardFile(step.picture.uri);
    setStep({ name: "choose" });
  }

  function closeSheet(): void {
    goBack();
    onClose();
  }

  async function confirmClose(): Promise<void> {
    const question = { title: "Discard this photo?", yes: "Discard", no: "Keep editing", danger: true };
    if (step.name !== "crop" || (await confirm(question))) closeSheet();
  }

  async function crop(uri: string): Promise<void> {
    const picture = await photos.measure(uri);
    if (!picture) photos.discardFile(uri);
    setStep(picture ? { name: "crop", picture } : { name: "choose", error: notAPhoto });
  }

  async function openCamera(): Promise<void> {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    setStep(granted ? { name: "camera" } : { name: "choose", denied: "camera" });
  }

  async function openLibrary(): Promise<void> {
    if (!(await photos.mayUseLibrary())) return setStep({ name: "choose", denied: "photo library" });
    const uri = await photos.pick();
    if (uri) await crop(uri);
  }

  async function finish(change: PhotoChange): Promise<void> {
    closeSheet();
    await onChange(change);
  }

  async function remove(): Promise<void> {
    if (await confirm({ title: "Remove this photo?", yes: "Remove", danger: true })) await finish(null);
  }

  return (
    <Sheet title={title} held={step.name !== "choose"} onClose={confirmClose}>
      {step.name === "camera" && <Viewfinder onTaken={crop} onCancel={goBack} />}
      {step.name === "crop" && (
        <Cropper
          picture={step.picture}
          square={owner.kind !== undefined}
          onDone={async (area) => finish(await photos.finish(step.picture, area))}
          onCancel={goBack}
        />
      )}
      {step.name === "choose" && <LargePhoto photo={photo} name={title} />}
      {step.name === "choose" && mayChange && (
        <>
          {step.denied && <PermissionDenied to={step.denied} />}
          <FieldError message={step.error} />
          <View className="flex-row flex-wrap gap-2">
            <Button icon="camera-outline" label="Take a photo" className="grow" onPress={openCamera} />
            <Button
              variant="quiet"
              icon="images-outline"
              label="Choose from library"
              className="grow"
              onPress={openLibrary}
            />
          </View>
          {photo && (
            <Button
              variant="text"
              size="small"
              label="Remove photo"
              className="self-center"
              onPress={remove}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
