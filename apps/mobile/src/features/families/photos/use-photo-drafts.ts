import { explainFailure, useRemovePhotoMutation, useSetPhotoMutation } from "@lambkin/api";
import { newId } from "@lambkin/device";
import type { PersonKind } from "@lambkin/domain";
import { toast } from "@lambkin/ui";
import { useState } from "react";

/** A family, or with a kind a person, saved or not. */
export interface PhotoOwner {
  id: string;
  kind?: PersonKind;
  photoKey?: string | null;
}

/** A new photo, or null to remove the saved one. */
export type PhotoChange = Uint8Array | null;

export function useSavePhoto(): (owner: PhotoOwner, change: PhotoChange) => Promise<void> {
  const setPhoto = useSetPhotoMutation();
  const removePhoto = useRemovePhotoMutation();
  return async ({ id, kind, photoKey }, bytes) => {
    if (bytes) await setPhoto({ photoKey: newId(), of: kind ? "person" : "family", ownerId: id, bytes });
    else if (photoKey) await removePhoto({ photoKey });
  };
}

export interface PhotoDraft {
  owner: PhotoOwner;
  change: PhotoChange | undefined;
  onChange: (change: PhotoChange) => void;
}

export interface PhotoDrafts {
  field: (owner: PhotoOwner) => PhotoDraft;
  /** The form, made to ask before it drops a photo too. */
  guarding: <Form extends { dirty: boolean }>(form: Form) => Form;
  /** For after the owners are saved. It never rejects, or trying again would add them twice. */
  save: (owners: readonly PhotoOwner[]) => Promise<unknown>;
}

/** The photos chosen in a form that isn't saved yet. */
export function usePhotoDrafts(): PhotoDrafts {
  const savePhoto = useSavePhoto();
  const [changes, setChanges] = useState<Record<string, PhotoChange>>({});
  return {
    field: (owner) => ({
      owner,
      change: changes[owner.id],
      onChange: (change) => setChanges({ ...changes, [owner.id]: change }),
    }),
    guarding: (form) => ({ ...form, dirty: form.dirty || Object.keys(changes).length > 0 }),
    save: (owners) =>
      Promise.all(
        owners.filter(({ id }) => id in changes).map((owner) => savePhoto(owner, changes[owner.id] ?? null)),
      ).catch((error: unknown) => toast(`The photo wasn't saved. ${explainFailure(error)}`, "alarm")),
  };
}
