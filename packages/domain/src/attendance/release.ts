import { isSubset } from "es-toolkit";
import { fold, fullName, type Named, type PersonKind, type PickupKind } from "../people";

/** Gravest first: of several kids' verdicts, the first of these stands for them all. */
export const releaseVerdicts = ["barred", "mismatch", "needs_adult", "released"] as const;
export type ReleaseVerdict = (typeof releaseVerdicts)[number];

/** Who is at the door: picked from a list, or without an id, typed. */
export interface Collector {
  id?: string;
  name: string;
}

export interface ListedAdult extends Required<Collector> {
  note: string | null;
}

export type PickupLists = Record<PickupKind, ListedAdult[]>;

const wordsOf = (name: string): string[] => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [name];

/**
 * A typed name is held to be a barred adult's where either holds all the words of the other, so that neither
 * "Marc" nor "Dubois, Marc J." gets Marc Dubois through. An adult on record must match in full.
 */
export function isBarred(adult: Collector, barred: readonly ListedAdult[]): boolean {
  const given = wordsOf(adult.name);
  return barred.some(({ id, name }) => {
    const overlaps = [isSubset(given, wordsOf(name)), isSubset(wordsOf(name), given)];
    return adult.id ? id === adult.id || overlaps.every(Boolean) : overlaps.some(Boolean);
  });
}

export function pickupListsOf(
  kid: { pickups: readonly (ListedAdult & { kind: PickupKind; parentId: string | null })[] },
  family: readonly (Named & { id: string; kind: PersonKind; archived: boolean })[],
): PickupLists {
  const barred = kid.pickups
    .filter((adult) => adult.kind === "barred")
    .flatMap(({ id, name, note, parentId }) => {
      // A parent who has changed their name since is barred under both.
      const names = [...family.filter((person) => person.id === parentId).map(fullName), name];
      return [...new Set(names)].map((known) => ({ id: parentId ?? id, name: known, note }));
    });
  const parents = family
    .filter((person) => person.kind === "parent" && !person.archived)
    .map((parent) => ({ id: parent.id, name: fullName(parent), note: "Parent" }));
  const others = kid.pickups
    .filter((adult) => adult.kind === "allowed")
    .map(({ id, name, note, parentId }) => ({ id: parentId ?? id, name, note }));
  return { barred, allowed: [...parents, ...others].filter((adult) => !isBarred(adult, barred)) };
}

/** What a room holds on a kid's stay. A kid whose check-in has not been heard of has none. */
interface Claimable {
  claimCodes: readonly string[];
  twoTags: boolean;
}

/** Whether a kid may go, on a room's device and on the server alike. */
export function releaseVerdict(
  stay: Claimable | undefined,
  { barred }: PickupLists,
  { claimCode, adult }: { claimCode?: string; adult?: Collector },
): ReleaseVerdict {
  if (adult) return isBarred(adult, barred) ? "barred" : "released";
  if (!claimCode || !stay?.claimCodes.length) return "needs_adult";
  if (!stay.claimCodes.includes(claimCode)) return "mismatch";
  return stay.twoTags || barred.length > 0 ? "needs_adult" : "released";
}

/** Siblings asked for together go together, or not at all. */
export function gravestVerdict(verdicts: readonly ReleaseVerdict[]): ReleaseVerdict {
  return releaseVerdicts.find((verdict) => verdicts.includes(verdict)) ?? "needs_adult";
}
