import type { PairedKiosk } from "@lambkin/contract";
import { defineRead, partOf, useDirectWrite, useRead, type DirectWrite, type Read } from "../core";

const kiosksRead = defineRead("listKiosks");

export function useKiosksQuery(): Read<PairedKiosk[]> {
  return partOf(useRead(kiosksRead, {}), ({ items }) => items);
}

/** Never queued: an admin who has lost a tablet must know that it is shut out. */
export function useRevokeKioskMutation(): DirectWrite<"revokeKiosk"> {
  return useDirectWrite("revokeKiosk");
}
