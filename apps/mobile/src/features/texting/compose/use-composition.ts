import { useMe, useMinistry, useTextTemplates, type Directory, type TextDraft } from "@lambkin/api";
import type { Person } from "@lambkin/contract";
import {
  fieldMistakeIn,
  fieldsFor,
  onePerFamily,
  partsOf,
  personalize,
  recipientsOf,
  type PersonalText,
  type Skipped,
  type TextRecipient,
} from "@lambkin/domain";
import { useMemo } from "react";

export interface Composition {
  body: string;
  /** There are words, and no field is mistyped. */
  sound: boolean;
  hasFields: boolean;
  /** Everyone who could be texted, ticked or not. */
  candidates: TextRecipient<Person>[];
  texts: PersonalText<Person>[];
  skipped: Skipped<Person>[];
}

/** What a draft comes to, worked out from the families on this device. */
export function useComposition(draft: TextDraft, directory: Directory): Composition {
  const { audience } = draft;
  const template = useTextTemplates().find(({ id }) => id === draft.template);
  const context = { senderName: useMe().name, ministryName: useMinistry().name, fields: audience?.fields };
  const everyone = useMemo(() => recipientsOf(audience ?? {}, directory), [audience, directory]);

  const body = draft.body ?? template?.body ?? "";
  const parts = partsOf(body, fieldsFor(audience));
  const candidates = draft.onePerFamily ? onePerFamily(everyone.recipients) : everyone.recipients;
  const leftOut = new Set(draft.leftOut);
  const ticked = candidates.filter(({ phone }) => !leftOut.has(phone));
  const { texts, skipped } = personalize(parts, ticked, context);
  return {
    body,
    sound: body.trim() !== "" && !fieldMistakeIn(parts),
    hasFields: parts.some((part) => part.kind !== "words"),
    candidates,
    texts,
    skipped: [...everyone.skipped, ...skipped],
  };
}
