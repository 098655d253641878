import type { Input } from "@lambkin/contract";
import { fromByteArray } from "base64-js";
import { useMemo } from "react";
import { derived, isEntryFor, useQueuedWrite, useStanding, type QueuedWrite } from "../core";
import { usePersonNames } from "./people";

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** A photo that is still only on this device. */
export const unsentPhoto = derived((bytes: Uint8Array): PhotoSource => ({
  uri: `data:image/jpeg;base64,${fromByteArray(bytes)}`,
}));

/** Where an image view finds a photo: in the outbox while it waits there, and otherwise on the server. */
export function usePhoto(photoKey: string | null, size: Input<"getPhoto">["size"]): PhotoSource | undefined {
  const { line, outbox } = useStanding().workspace;
  // A key shows in the directory only once its entry is stored, so the outbox needs no watching.
  return useMemo(() => {
    if (!photoKey) return undefined;
    const waiting = outbox.entries
      .getState()
      .filter((entry) => isEntryFor("setPhoto", entry))
      .find((entry) => entry.input.photoKey === photoKey);
    const source = waiting
      ? unsentPhoto(waiting.input.bytes)
      : line.transport.locate({ route: "getPhoto", input: { photoKey, size }, token: line.token });
    return { ...source, cacheKey: `${photoKey}-${size}` };
  }, [line, outbox, photoKey, size]);
}

export function useSetPhotoMutation(): QueuedWrite<"setPhoto"> {
  const nameOf = usePersonNames();
  return useQueuedWrite("setPhoto", ({ photoKey, of, ownerId }) => ({
    label: `Add a photo of ${of === "person" ? nameOf(ownerId) : "a family"}`,
    records: [photoKey],
  }));
}

export function useRemovePhotoMutation(): QueuedWrite<"removePhoto"> {
  return useQueuedWrite("removePhoto", ({ photoKey }) => ({ label: "Remove a photo", records: [photoKey] }));
}
