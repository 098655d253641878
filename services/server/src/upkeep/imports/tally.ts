import type { ImportReport, PreviewPerson } from "@lambkin/contract";
import { isEmptyObject } from "es-toolkit";
import { familyBlanks, personBlanks } from "./blanks";
import type { MatchedFamily, MatchedPerson } from "./matching";

export type Tally = Pick<ImportReport, "added" | "filled" | "unchangedPeople" | "familiesInFile" | "preview">;

const familiesInPreview = 1_000;

export function emptyTally(): Tally {
  return {
    added: { families: 0, kids: 0, parents: 0, archived: 0 },
    filled: { families: 0, people: 0 },
    unchangedPeople: 0,
    familiesInFile: 0,
    preview: [],
  };
}

function outcomeOf({ known, listed }: MatchedPerson): PreviewPerson["outcome"] {
  if (!known) return "added";
  return isEmptyObject(personBlanks(known, listed)) ? "unchanged" : "filled";
}

export function addToTally(tally: Tally, { known, listed, people }: MatchedFamily): void {
  tally.familiesInFile += 1;
  if (!known) tally.added.families += 1;
  else if (!isEmptyObject(familyBlanks(known, listed))) tally.filled.families += 1;

  for (const person of people) {
    const outcome = outcomeOf(person);
    if (outcome === "unchanged") tally.unchangedPeople += 1;
    else if (outcome === "filled") tally.filled.people += 1;
    else {
      tally.added[`${person.listed.kind}s`] += 1;
      if (person.listed.archived) tally.added.archived += 1;
    }
  }

  if (tally.preview.length === familiesInPreview) return;
  tally.preview.push({
    isNew: !known,
    address: listed.address,
    people: people.map((person) => ({ ...person.listed, outcome: outcomeOf(person) })),
  });
}
