/** An adult who may also collect a kid, or who must not. */
export const pickupKinds = ["allowed", "barred"] as const;
export type PickupKind = (typeof pickupKinds)[number];

interface WithPickups {
  pickups: readonly { kind: PickupKind; parentId: string | null }[];
}

export function hasPickupAlert(kid: WithPickups): boolean {
  return kid.pickups.some((adult) => adult.kind === "barred");
}

/** The one rule behind texts, merge fields, announcements and the kiosk's phone search. */
export function mayKnowOf(parentId: string, kid: WithPickups): boolean {
  return !kid.pickups.some((adult) => adult.kind === "barred" && adult.parentId === parentId);
}
