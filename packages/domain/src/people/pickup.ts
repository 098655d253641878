import { fullName, type Named, type PersonKind } from "./names";
import { fold } from "./search";

/** An adult who may also collect a kid, or who must not. */
export const pickupKinds = ["allowed", "barred"] as const;
export type PickupKind = (typeof pickupKinds)[number];
export const pickupKindNames: Record<PickupKind, string> = {
  allowed: "May also collect",
  barred: "Must not collect",
};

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

/** For comparing names without regard to case, accents and extra spaces. */
export const normalizeName = (name: string): string => fold(name).trim().replace(/\s+/g, " ");

function isSameName(name: string, otherName: string): boolean {
  return normalizeName(name) === normalizeName(otherName);
}

interface AdultIdentity {
  name: string;
  parentId?: string | null;
}

/** The entry for `adult` on one of a kid's two lists, matched by `parentId` or by name. */
export function findPickupEntry<Entry extends AdultIdentity & { kind: PickupKind }>(
  kid: { pickups: readonly Entry[] },
  kind: PickupKind,
  adult: AdultIdentity,
): Entry | undefined {
  const isSameAdult = (entry: Entry): boolean =>
    (Boolean(adult.parentId) && entry.parentId === adult.parentId) || isSameName(entry.name, adult.name);
  return kid.pickups.find((entry) => entry.kind === kind && isSameAdult(entry));
}

/** The parent in a family whom a name on a pickup list stands for. */
export function parentNamed<Someone extends Named & { kind: PersonKind }>(
  name: string,
  family: readonly Someone[],
): Someone | undefined {
  return family.find((person) => person.kind === "parent" && isSameName(fullName(person), name));
}
