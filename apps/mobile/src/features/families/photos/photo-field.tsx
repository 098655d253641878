import { unsentPhoto, usePhoto } from "@lambkin/api";
import { Avatar, Row, Text } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { PhotoSheet } from "./photo-sheet";
import type { PhotoDraft } from "./use-photo-drafts";

export interface PhotoFieldProps extends PhotoDraft {
  label: string;
  /** At the end of the row. */
  children?: ReactNode;
}

export function PhotoField({
  label,
  owner,
  change,
  onChange,
  children = null,
}: PhotoFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const saved = usePhoto(change === undefined ? (owner.photoKey ?? null) : null, "full");
  const photo = change ? unsentPhoto(change) : saved;
  return (
    <View className="-my-2">
      <Row
        title={label}
        detail={
          <Text variant="smallStrong" color="clay">
            {photo ? "Change photo" : "Add a photo"}
          </Text>
        }
        leading={<Avatar size="large" icon="camera-outline" tone="clay" photo={photo} />}
        trailing={children}
        onPress={() => setOpen(true)}
      />
      {open && (
        <PhotoSheet
          title={label}
          owner={owner}
          photo={photo}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
