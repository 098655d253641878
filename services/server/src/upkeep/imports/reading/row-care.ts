import { importFieldNames, type ImportField } from "@lambkin/contract";
import { careNoteOf, type CareField, type PickupKind } from "@lambkin/domain";
import { partition, uniq } from "es-toolkit";
import { readList } from "../../list-cell";
import { keyOf, type ListedPerson } from "../household";
import { isFollowUpHeader, mentionsAllergy } from "./headings";
import type { RowCells } from "./row-cells";
import { isBlank, readYesNo } from "./values";

/** A tick under "Nut allergy", or "Twice a day" under "Inhaler", means nothing without its heading. */
function noteOf(field: CareField, text: string, heading: string): string | null {
  const note = careNoteOf(text);
  if (!note || keyOf(heading) === keyOf(importFieldNames[field])) return note;
  const ticked = readYesNo(note);
  const label = heading.replace(/\s*[?:([].*/s, "") || heading;
  if (ticked !== undefined) return ticked ? label : null;
  const isGeneralHeader =
    /allergies|^allergy|needs|medical|health|instructions|name ?tag/i.test(heading) ||
    isFollowUpHeader(heading);
  return isGeneralHeader || !label ? note : `${label}: ${note}`;
}

/** An allergy under "Medical notes" counts as an allergy, since only allergies print on a name tag. */
function listCareCells(cells: RowCells, field: CareField): { text: string; heading: string }[] {
  const [medicalAllergies, specialNeeds] = partition(
    cells.all("specialNeeds"),
    ({ text, heading }) => /medical|health/i.test(heading) && mentionsAllergy(text),
  );
  return field === "allergies" ? [...cells.all("allergies"), ...medicalAllergies] : specialNeeds;
}

export function readCareNote(cells: RowCells, field: CareField): string | null {
  const careCells = listCareCells(cells, field);
  const notes = careCells.flatMap(({ text, heading }, index) => {
    // "Any allergies? Yes" adds nothing to the explanation that follows it.
    const next = careCells[index + 1];
    const isExplained = next && isFollowUpHeader(next.heading) && careNoteOf(next.text);
    if (isExplained && /\bany\b/i.test(heading) && readYesNo(text)) return [];
    return noteOf(field, text, heading) ?? [];
  });
  return notes.length > 0 ? cells.checked(uniq(notes).join("; "), "note", importFieldNames[field]) : null;
}

const nobodyPattern = /^(no ?one|nobody|na|nope|none|no (restrictions?|issues?|concerns?))[.!]?$/i;

export function readPickups(cells: RowCells): ListedPerson["pickups"] {
  const said = (field: ImportField): { text: string; heading: string }[] =>
    cells
      .all(field)
      .filter(({ text }) => !isBlank(text) && readYesNo(text) !== false && !nobodyPattern.test(text));

  // A file with person ids was written by a program, with one adult in each list item.
  const splitAdults = (item: string): string[] =>
    cells.layout.columns.personId || item.includes("(") ? [item] : item.split(/ (?:and|&) /i);

  const adults = (field: ImportField, kind: PickupKind): ListedPerson["pickups"] =>
    said(field).flatMap(({ text, heading }) =>
      readList(text)
        .flatMap(splitAdults)
        .map((adult) => {
          const [, name = adult, note = null] = /^([^(]+)\((.+)\)$/s.exec(adult) ?? [];
          return { kind, name: cells.checked(name, "note", heading), note };
        }),
    );

  return [
    ...adults("mayCollect", "allowed"),
    ...adults("mustNotCollect", "barred"),
    ...said("custodyNote").map(({ text }) => ({
      kind: "barred" as const,
      name: "See custody note",
      note: text,
    })),
  ];
}
