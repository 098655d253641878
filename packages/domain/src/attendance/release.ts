import { isSubset, partition } from "es-toolkit";
import { fold, fullName, type Named, type PersonKind, type PickupKind } from "../people";
import type { Instant } from "../time";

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

export const splitNameWords = (name: string): string[] => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [name];

const nameSuffixes = ["jr", "sr", "ii", "iii", "iv"];

/** Whether `words` holds the first and the last of `otherWords`, so that middle names and notes don't count. */
function containsName(words: string[], otherWords: string[]): boolean {
  return isSubset(words, [...otherWords.slice(0, 1), ...otherWords.slice(-1)]);
}

function matchesName({ id, name }: Collector, barredName: string): boolean {
  const isSuffix = (word: string, index: number): boolean => index > 0 && nameSuffixes.includes(word);
  const [suffixes, words] = partition(splitNameWords(name), isSuffix);
  const [barredSuffixes, barredWords] = partition(splitNameWords(barredName), isSuffix);
  if (!containsName(words, barredWords) && !containsName(barredWords, words)) return false;
  if (id === undefined) return true;
  // An adult on record is a different person if only the last name is shared, or if they have another suffix.
  const isFullName = words.length > 1 && barredWords.length > 1;
  return (isFullName || words[0] === barredWords[0]) && isSubset(barredSuffixes, suffixes);
}

/** Errs towards a match: "Marc", "Dubois, Marc J." and "Marc Dubois" all match a barred "Marc Paul Dubois". */
export function isBarred(adult: Collector, barred: readonly ListedAdult[]): boolean {
  return barred.some(({ id, name }) => id === adult.id || matchesName(adult, name));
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
  checkoutAt: Instant | null;
}

/** Whether a kid may go, on a room's device and on the server alike. */
export function releaseVerdict(
  stay: Claimable | undefined,
  { barred }: PickupLists,
  { claimCode, adult }: { claimCode?: string; adult?: Collector },
): ReleaseVerdict {
  if (adult) return isBarred(adult, barred) ? "barred" : "released";
  if (!claimCode || !stay?.claimCodes.length) return "needs_adult";
  // A code is valid for one check-out: the kid may have returned through a kiosk that is offline.
  if (stay.checkoutAt || !stay.claimCodes.includes(claimCode)) return "mismatch";
  return stay.twoTags || barred.length > 0 ? "needs_adult" : "released";
}

/** Siblings asked for together go together, or not at all. */
export function gravestVerdict(verdicts: readonly ReleaseVerdict[]): ReleaseVerdict {
  return releaseVerdicts.find((verdict) => verdicts.includes(verdict)) ?? "needs_adult";
}
