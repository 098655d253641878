import { intersection } from "es-toolkit";
import { fullName, parentNamed, type Named, type PersonKind } from "../people";
import { isBarred, splitNameWords } from "./release";

/** The names that share a word with `name`, of which it could be a nickname or a misspelling. */
export function findSimilarNames(name: string, candidateNames: readonly string[]): string[] {
  return candidateNames.filter(
    (candidate) => intersection(splitNameWords(candidate), splitNameWords(name)).length > 0,
  );
}

/** The parent whom a bar on `barredName` stops at check-out, so that texts and the portal follow the same rule. */
export function findBarredParent<Someone extends Named & { id: string; kind: PersonKind }>(
  barredName: string,
  family: readonly Someone[],
): Someone | undefined {
  const bars = [{ id: barredName, name: barredName, note: null }];
  return (
    parentNamed(barredName, family) ??
    family.find(
      (person) => person.kind === "parent" && isBarred({ id: person.id, name: fullName(person) }, bars),
    )
  );
}
