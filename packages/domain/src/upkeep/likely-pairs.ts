import {
  countsWithinFamily,
  duplicateKeys,
  fold,
  fullName,
  type Comparable,
  type DuplicateReason,
} from "../people";

type Candidate = Comparable & { id: string; familyId: string };

export interface LikelyPair<Person> {
  key: string;
  people: [Person, Person];
  reasons: (DuplicateReason | "name")[];
}

/** So that a phone which hundreds share, such as the church office's, makes a list that can still be drawn. */
const mostPairsPerKey = 5;

function pairKey(id: string, otherId: string): string {
  return id < otherId ? `${id} ${otherId}` : `${otherId} ${id}`;
}

/**
 * A shared name alone counts within a family, where joining two families leaves it behind, and between kids
 * unless two birthdates distinguish them: a kiosk guest has no birthdate.
 */
function isNameSufficient(person: Candidate, other: Candidate): boolean {
  if (person.familyId === other.familyId) return true;
  return person.kind === "kid" && (!person.birthdate || !other.birthdate);
}

/** Every two records that are likely one person, but for those that someone has told apart. */
export function likelyPairs<Person extends Candidate>(
  people: readonly Person[],
  distinct: readonly { id: string; otherId: string }[],
): LikelyPair<Person>[] {
  const toldApart = new Set(distinct.map(({ id, otherId }) => pairKey(id, otherId)));
  const holders = new Map<string, Person[]>();
  const pairs = new Map<string, LikelyPair<Person>>();

  for (const person of people) {
    const namesakes = { reason: "name" as const, key: fold(fullName(person)) };
    for (const { reason, key: mark } of [...duplicateKeys(person), namesakes]) {
      const earlier = holders.get(person.kind + mark) ?? [];
      holders.set(person.kind + mark, [...earlier, person].slice(-mostPairsPerKey));
      for (const other of earlier) {
        const key = pairKey(person.id, other.id);
        const reasons = pairs.get(key)?.reasons ?? [];
        const counts =
          reason === "name"
            ? reasons.length === 0 && isNameSufficient(person, other)
            : other.familyId !== person.familyId || countsWithinFamily(reason);
        if (counts && !toldApart.has(key))
          pairs.set(key, { key, people: [other, person], reasons: [...reasons, reason] });
      }
    }
  }
  return [...pairs.values()];
}
