import { useDirectoryQuery } from "@lambkin/api";
import type { Family, Person } from "@lambkin/contract";
import { familyName } from "@lambkin/domain";

/** One of the two records, with where it lives. */
export interface Side {
  person: Person;
  family: Family | undefined;
  familyName: string;
  relatives: Person[];
  isGuest: boolean;
}

const standingOf = ({ person, isGuest, relatives }: Side): number =>
  relatives.length - (isGuest ? 100 : 0) - (person.archived ? 50 : 0);

/** The more settled record comes first, and is the one kept unless a person says otherwise. */
export function useSides([one, other]: readonly [Person, Person]): [Side, Side] {
  const directory = useDirectoryQuery().data;
  function sideOf(person: Person): Side {
    const family = directory?.familyById.get(person.familyId);
    const people = family?.people ?? [person];
    return {
      person,
      family,
      familyName: familyName(people),
      relatives: people.filter(({ id }) => id !== one.id && id !== other.id),
      isGuest: family?.needsReview === true,
    };
  }
  const [left, right] = [sideOf(one), sideOf(other)];
  return standingOf(left) >= standingOf(right) ? [left, right] : [right, left];
}
