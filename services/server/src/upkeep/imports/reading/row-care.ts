import { importFieldNames, type ImportField } from "@lambkin/contract";
import { careNoteOf, type CareField, type PickupKind } from "@lambkin/domain";
import { uniq } from "es-toolkit";
import { readList } from "../../list-cell";
import { keyOf, type ListedPerson } from "../household";
import type { RowCells } from "./row-cells";
import { isBlank, readYesNo } from "./values";

/** A tick under "Nut allergy", or "Twice a day" under "Inhaler", means nothing without its heading. */
function noteOf(field: CareField, text: string, heading: string): string | null {
  const note = careNoteOf(text);
  if (!note || keyOf(heading) === keyOf(importFieldNames[field])) return note;
  const ticked = readYesNo(note);
  const label = heading.replace(/\s*[?:([].*/s, "") || heading;
  if (ticked !== undefined) return ticked ? label : null;
  return /allergies|^allergy|needs|medical|health/i.test(heading) || !label ? note : `${label}: ${note}`;
}

export function readCareNote(cells: RowCells, field: CareField): string | null {
  const notes = cells.all(field).flatMap(({ text, heading }) => noteOf(field, text, heading) ?? []);
  return notes.length > 0 ? cells.checked(uniq(notes).join("; "), "note", importFieldNames[field]) : null;
}

export function readPickups(cells: RowCells): ListedPerson["pickups"] {
  const said = (field: ImportField): { text: string; heading: string }[] =>
    cells.all(field).filter(({ text }) => !isBlank(text) && readYesNo(text) !== false);

  const adults = (field: ImportField, kind: PickupKind): ListedPerson["pickups"] =>
    said(field).flatMap(({ text, heading }) =>
      readList(text).map((adult) => {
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
