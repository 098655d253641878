import { derived, useDirectoryQuery, useMinistry, type Directory } from "@lambkin/api";
import {
  countsWithinFamily,
  duplicateKeys,
  familyName,
  fullName,
  joinWithAnd,
  normalizePhone,
  type Comparable,
} from "@lambkin/domain";
import { confirm } from "@lambkin/ui";
import { groupBy, uniq } from "es-toolkit";

const peopleByKey = derived(({ families }: Directory) =>
  groupBy(
    families.flatMap((family) =>
      family.people.flatMap((person) => duplicateKeys(person).map((mark) => ({ ...mark, person }))),
    ),
    ({ key }) => key,
  ),
);

type Typed = Comparable & { id: string; familyId?: string };

/** For a person as typed so far: a sentence about each of the first few on record who may be the same. */
export function useLookalikes(): (typed: Typed) => string[] {
  const { data: directory } = useDirectoryQuery();
  const { country } = useMinistry();
  return (typed) => {
    if (!directory) return [];
    const hits = duplicateKeys({ ...typed, phone: typed.phone && normalizePhone(typed.phone, country) })
      .flatMap(({ key }) => peopleByKey(directory)[key] ?? [])
      .filter(
        ({ person, reason }) =>
          person.id !== typed.id && (person.familyId !== typed.familyId || countsWithinFamily(reason)),
      );

    return uniq(hits.map((hit) => hit.person))
      .slice(0, 3)
      .map((person) => {
        const family = familyName(directory.familyById.get(person.familyId)?.people ?? []);
        const shared = joinWithAnd(hits.filter((hit) => hit.person === person).map((hit) => hit.reason));
        return `${fullName(person)}, ${person.archived ? "archived " : ""}in the ${family} family, has the same ${shared}.`;
      });
  };
}

/** Resolves to whether saving should go ahead. */
export async function despiteLookalikes(sentences: readonly string[]): Promise<boolean> {
  return (
    sentences.length === 0 ||
    confirm({
      title: "Already on record?",
      message: uniq(sentences).join("\n\n"),
      yes: "Save anyway",
      no: "Go back",
    })
  );
}
