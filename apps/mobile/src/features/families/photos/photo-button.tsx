import { useMay, usePhoto } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { IconButton } from "@lambkin/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { PhotoSheet } from "./photo-sheet";
import { useSavePhoto } from "./use-photo-drafts";

interface RecordPhotoProps {
  owner: Family | Person;
  name: string;
}

/** A saved record's photo. A change is saved at once. */
export function RecordPhotoSheet({
  owner,
  name,
  onClose,
}: RecordPhotoProps & { onClose: () => void }): ReactElement {
  const photo = usePhoto(owner.photoKey, "full");
  const savePhoto = useSavePhoto();
  return (
    <PhotoSheet
      title={name}
      owner={owner}
      photo={photo}
      onChange={(change) => savePhoto(owner, change)}
      onClose={onClose}
    />
  );
}

/** For a hero: shows the photo large, and lets an admin change it. */
export function PhotoButton({ owner, name }: RecordPhotoProps): ReactNode {
  const [open, setOpen] = useState(false);
  const mayChange = useMay("setPhoto");
  if (!owner.photoKey && !mayChange) return null;
  return (
    <>
      <IconButton
        icon={mayChange ? "camera-outline" : "expand-outline"}
        label={owner.photoKey ? "View photo" : "Add a photo"}
        fill="card"
        onPress={() => setOpen(true)}
      />
      {open && <RecordPhotoSheet owner={owner} name={name} onClose={() => setOpen(false)} />}
    </>
  );
}
