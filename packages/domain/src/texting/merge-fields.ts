import { closest, distance } from "fastest-levenshtein";
import type { TextAudience } from "./audience";

export const mergeFields = [
  "kid_first",
  "parent_first",
  "streak",
  "room",
  "kid_last",
  "parent_last",
  "my_first",
  "ministry",
] as const;
export type MergeField = (typeof mergeFields)[number];

/** The streak and the room are known only to the screens that show them. */
export function fieldsFor(audience: TextAudience | undefined): MergeField[] {
  return mergeFields.filter((field) => (field !== "streak" && field !== "room") || audience?.fields?.[field]);
}

export interface MistypedField {
  kind: "mistyped";
  text: string;
  /** The field that was probably meant. */
  meant?: MergeField;
}

export interface TypedField {
  /** `unavailable` is a real field that nothing here can fill. */
  kind: "field" | "unavailable";
  text: string;
  field: MergeField;
}

export type BodyPart = { kind: "words"; text: string } | TypedField | MistypedField;

// Words in braces, or a field that lost one of its braces. A smiley such as :} is neither.
const fieldLike = /(\{{1,3} ?\p{L}[^{}\n]{0,30}\}{1,3}|\{[a-z_]{3,30}|\b[a-z_]{3,30}\})/iu;

function fieldMeantBy(typed: string): MergeField | undefined {
  const name = typed.toLowerCase().replace(/[{}]/g, "").trim();
  const nearest = closest(name, mergeFields) as MergeField;
  if (distance(name, nearest) <= 2) return nearest;
  return mergeFields.find((field) => name.startsWith(field.replace(/_.*/, "")));
}

/** The body cut into its words and fields. Joined again, the parts' texts are the body. */
export function partsOf(body: string, offered: readonly MergeField[] = mergeFields): BodyPart[] {
  return body.split(fieldLike).map((text, index): BodyPart => {
    if (index % 2 === 0) return { kind: "words", text };
    const field = mergeFields.find((name) => text === `{${name}}`);
    if (!field) return { kind: "mistyped", text, meant: fieldMeantBy(text) };
    return { kind: offered.includes(field) ? "field" : "unavailable", text, field };
  });
}

/** Replaces `selection` with `field`, adding a space on each side where it would touch a word or another field. */
export function insertField(
  body: string,
  selection: { start: number; end: number },
  field: MergeField,
): { body: string; cursorIndex: number } {
  const prefix = body.slice(0, selection.start);
  const suffix = body.slice(selection.end);
  const leadingSpace = /[\p{L}\p{N},.!?}]$/u.test(prefix) ? " " : "";
  const trailingSpace = /^[\p{L}\p{N}{]/u.test(suffix) ? " " : "";
  const beforeCursor = `${prefix}${leadingSpace}{${field}}`;
  return { body: beforeCursor + trailingSpace + suffix, cursorIndex: beforeCursor.length };
}

/** Why a body can't be sent as it stands, if it can't. */
export function fieldMistakeIn(parts: readonly BodyPart[]): string | undefined {
  for (const part of parts) {
    if (part.kind === "mistyped") {
      const advice = part.meant
        ? `Did you mean {${part.meant}}?`
        : "Choose a field below, or take the braces off.";
      return `${part.text} isn't a field. ${advice}`;
    }
    if (part.kind === "unavailable") {
      const source = part.field === "room" ? "a room" : "Streaks";
      return `${part.text} is filled in only when you start from ${source}. Type your own words in its place.`;
    }
  }
  return undefined;
}
