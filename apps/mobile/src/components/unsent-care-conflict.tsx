import { useOutbox, usePersonQuery, type OutboxEntry } from "@lambkin/api";
import { careFields, clashesWith } from "@lambkin/domain";
import type { ReactNode } from "react";
import { CareConflict } from "./care-conflict";

export interface UnsentCareConflictProps {
  entry: OutboxEntry<"updatePerson">;
  /** Shown where this device knows of nothing to settle. */
  children?: ReactNode;
}

/** Settles a refused edit one note at a time, and sends it again with the rest of its changes. */
export function UnsentCareConflict({ entry, children }: UnsentCareConflictProps): ReactNode {
  const { retry } = useOutbox();
  const { input } = entry;
  const person = usePersonQuery(input.id).data;
  const field = careFields.find((it) => person && input[it] && clashesWith(person[it], input[it]));
  if (!person || !field) return children;
  return (
    <CareConflict
      person={person}
      field={field}
      mine={input[field]?.to ?? null}
      onSettle={(edit) => retry({ ...entry, input: { ...input, [field]: edit } })}
    />
  );
}
