import { useMay, usePhoto } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { IconButton } from "@lambkin/ui";
import { useState, type ReactNode } from "react";
import { PhotoSheet } from "./photo-sheet";
import { useSavePhoto } from "./use-photo-drafts";

/** For a hero: shows the photo large, and lets an admin change it. */
export function PhotoButton({ owner, name }: { owner: Family | Person; name: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const photo = usePhoto(owner.photoKey, "full");
  const savePhoto = useSavePhoto();
  const mayChange = useMay("setPhoto");
  if (!photo && !mayChange) return null;
  return (
    <>
      <IconButton
        icon={mayChange ? "camera-outline" : "expand-outline"}
        label={photo ? "View photo" : "Add a photo"}
        fill="card"
        onPress={() => setOpen(true)}
      />
      {open && (
        <PhotoSheet
          title={name}
          owner={owner}
          photo={photo}
          onChange={(change) => savePhoto(owner, change)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
