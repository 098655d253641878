import { Button, Callout } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";

/** Says what was refused, and leads to where that can be changed. No page can open a browser's own settings. */
export function PermissionDenied({ to }: { to: "camera" | "photo library" }): ReactElement {
  const inBrowser = Platform.OS === "web";
  return (
    <Callout
      tone="honey"
      icon="lock-closed"
      lead={`Lambkin can't use the ${to}.`}
      text={
        inBrowser
          ? "Allow it beside the browser's address bar, then try again."
          : "Allow it in Settings, then try again."
      }
    >
      {!inBrowser && (
        <Button
          variant="outline"
          size="small"
          label="Open Settings"
          className="self-start"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Callout>
  );
}
