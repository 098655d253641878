import { allClaimCodes } from "@lambkin/domain";
import { Button, IconButton } from "@lambkin/ui";
import { CameraView, useCameraPermissions } from "expo-camera";
import { useRef, type ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { PermissionDenied } from "../../../components/permission-denied";
import { useScanning } from "./use-scanning";

export interface CodeScannerProps {
  /** A tag that has just been used, and may still be in front of the camera. */
  usedCode?: string;
  onCode: (claimCode: string) => void;
}

const rescanDelayMs = 3_000;

export function CodeScanner({ usedCode, onCode }: CodeScannerProps): ReactElement {
  const [permission, askPermission] = useCameraPermissions();
  const [scanning, setScanning] = useScanning();
  const lastScan = useRef({ data: usedCode, seenAt: Date.now() });

  // The camera reports a tag on every frame, so a tag counts again only after `rescanDelayMs` out of view.
  function onScan({ data }: { data: string }): void {
    const isRepeat = data === lastScan.current.data && Date.now() - lastScan.current.seenAt < rescanDelayMs;
    lastScan.current = { data, seenAt: Date.now() };
    if (!isRepeat && allClaimCodes().includes(data)) onCode(data);
  }

  async function start(): Promise<void> {
    Keyboard.dismiss();
    await askPermission();
    await setScanning(true);
  }

  if (!scanning || !permission?.granted) {
    return (
      <>
        {scanning && permission && <PermissionDenied to="camera" />}
        <Button variant="outline" icon="scan-outline" label="Scan the tag" onPress={start} />
      </>
    );
  }
  return (
    <View className="h-56 items-end overflow-hidden rounded-card bg-well p-2">
      <CameraView
        aria-label="Camera"
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={onScan}
      />
      <IconButton
        icon="videocam-off-outline"
        label="Stop scanning"
        fill="card"
        onPress={() => setScanning(false)}
      />
    </View>
  );
}
