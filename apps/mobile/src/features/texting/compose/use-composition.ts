import { useMe, useMinistry, useTextTemplates, type Directory, type TextDraft } from "@lambkin/api";
import { typedText, type Person } from "@lambkin/contract";
import {
  fieldMistakeIn,
  fieldsFor,
  limits,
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
  /** Why `body` can't be sent. Undefined for a blank body. */
  error: string | undefined;
  /** `body` is not blank and has no `error`. */
  isValid: boolean;
  hasFields: boolean;
  /** Everyone who could be texted, ticked or not. */
  candidates: TextRecipient<Person>[];
  texts: PersonalText<Person>[];
  skipped: Skipped<Person>[];
}

// `logText` validates a text only after it was sent, so its limits are checked here first.
const bodySchema = typedText(limits.note);

function findExpandedLengthError(texts: readonly PersonalText[]): string | undefined {
  const isTooLong = texts.some(({ body }) => body.length > limits.longText);
  return isTooLong ? "This is too long once the names are filled in." : undefined;
}

/** What a draft comes to, worked out from the families on this device. */
export function useComposition(draft: TextDraft, directory: Directory): Composition {
  const { audience } = draft;
  const template = useTextTemplates().find(({ id }) => id === draft.template);
  const context = { senderName: useMe().name, ministryName: useMinistry().name, fields: audience?.fields };
  const everyone = useMemo(() => recipientsOf(audience ?? {}, directory), [audience, directory]);
  const candidates = useMemo(
    () => (draft.onePerFamily ? onePerFamily(everyone.recipients) : everyone.recipients),
    [draft.onePerFamily, everyone],
  );

  const body = draft.body ?? template?.body ?? "";
  const parts = partsOf(body, fieldsFor(audience));
  const excludedPhones = new Set(draft.excludedPhones);
  const selectedRecipients = candidates.filter(({ phone }) => !excludedPhones.has(phone));
  const schemaError = bodySchema.safeParse(body).error?.issues[0]?.message;
  // A pasted body can be any length, so one that fails the schema is not expanded per recipient.
  const { texts, skipped } = personalize(schemaError ? [] : parts, selectedRecipients, context);
  const error = schemaError ?? fieldMistakeIn(parts) ?? findExpandedLengthError(texts);
  return {
    body,
    error,
    isValid: body.trim() !== "" && !error,
    hasFields: parts.some((part) => part.kind !== "words"),
    candidates,
    texts,
    skipped: [...everyone.skipped, ...skipped],
  };
}
