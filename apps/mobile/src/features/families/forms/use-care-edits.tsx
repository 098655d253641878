import type { Person } from "@lambkin/contract";
import { careNoteOf, clashesWith, type CareEdit, type CareField } from "@lambkin/domain";
import { useState, type ReactNode } from "react";
import { CareConflict } from "../../../components/care-conflict";
import type { PersonForm } from "./person-draft";

interface CareEdits {
  /** Nothing where the note is as its author last saw it. */
  edits: Record<CareField, CareEdit | undefined>;
  /** Both versions, where somebody else has changed a note that is being edited here. */
  conflictIn: (field: CareField) => ReactNode;
}

/** Remembers which text each care note in an open form replaces. */
export function useCareEdits(form: PersonForm, person?: Person): CareEdits {
  const [seen, setSeen] = useState({ allergies: person?.allergies, specialNeeds: person?.specialNeeds });

  function editOf(field: CareField): CareEdit | undefined {
    const edit = { from: seen[field] ?? null, to: careNoteOf(form.values[field] ?? "") };
    return edit.from === edit.to ? undefined : edit;
  }

  function conflictIn(field: CareField): ReactNode {
    const edit = editOf(field);
    if (!person || !edit || !clashesWith(person[field], edit)) return null;
    const settle = ({ from, to }: CareEdit): void => {
      setSeen({ ...seen, [field]: from });
      form.field(field).onChange(to);
    };
    return <CareConflict person={person} field={field} mine={edit.to} onSettle={settle} />;
  }

  return { edits: { allergies: editOf("allergies"), specialNeeds: editOf("specialNeeds") }, conflictIn };
}
