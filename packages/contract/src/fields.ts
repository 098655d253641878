import {
  careNoteOf,
  highestGrade,
  limits,
  lowestGrade,
  normalizePhone,
  shiftDate,
  type DateRange,
  type Place,
} from "@lambkin/domain";
import { z } from "zod";

type OptionalText = z.ZodType<string | null, string | null>;

export const id = z.guid("Choose one from the list.").toLowerCase();

/** A set of ids: repeats are dropped. */
export function ids(most = 200): z.ZodArray<typeof id> {
  return z
    .array(id)
    .max(most, `Choose at most ${most}.`)
    .overwrite((list) => (Array.isArray(list) ? [...new Set(list)] : list));
}

/** For outputs, which the server itself made: they are stripped to shape, not checked again. */
export const text = z.string();
export const maybeText = z.string().nullable();

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

/** Trimmed text that PostgreSQL can store: no NUL, and no half of an emoji. */
export function typedText(most: number, whenMissing = "Enter some text."): z.ZodString {
  return z
    .string(whenMissing)
    .trim()
    .max(most, `Keep this to ${most.toLocaleString("en-US")} characters.`)
    .refine((typed) => !/[\0\p{Cs}]/u.test(typed), "This holds a character that can't be saved.");
}

export function requiredText(most: number, whenBlank: string): z.ZodString {
  return typedText(most, whenBlank).min(1, whenBlank);
}

/** Blank is stored as null. */
export function optionalText(most: number): OptionalText {
  return typedText(most)
    .transform((typed) => typed || null)
    .nullable();
}

/** One line, with single spaces. */
export function requiredName(whenBlank = "Enter a name."): z.ZodString {
  return requiredText(limits.name, whenBlank).overwrite((typed) => typed.normalize().replace(/\s+/g, " "));
}

export const careNote: OptionalText = typedText(limits.note).transform(careNoteOf).nullable();

const emailHelp = "Enter an email like name@example.org.";
const typedEmail = typedText(254, emailHelp).toLowerCase();
export const email = typedEmail.pipe(z.email(emailHelp));
export const optionalEmail: OptionalText = typedEmail
  .transform((typed) => typed || null)
  .pipe(z.email(emailHelp).nullable())
  .nullable();

export function optionalPhone({ country }: Place): OptionalText {
  return typedText(limits.name)
    .transform((typed, context) => {
      const phone = normalizePhone(typed, country);
      if (typed && !phone) context.addIssue("Enter the whole phone number, with its area code.");
      return phone;
    })
    .nullable();
}

const gradeHelp = "Choose a grade from Pre-K to 12.";
export const grade = z.int(gradeHelp).min(lowestGrade, gradeHelp).max(highestGrade, gradeHelp);

const inLivingMemory = z.refine<string>((value) => value >= "1900" && value < "2200", {
  error: "Check the year.",
  abort: true,
});

export const localDate = z.iso.date({ error: "Enter a whole date.", abort: true }).check(inLivingMemory);
export const localTime = z.iso.time({ precision: -1, error: "Enter a time." });

/** Any offset is accepted, and made UTC so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: "Enter a date and time.", abort: true })
  .check(inLivingMemory)
  .transform((value) => new Date(value).toISOString());

/** For an object with `from` and `to`: `z.object({ from: localDate, to: localDate }).superRefine(checkRange)`. */
export function checkRange({ from, to }: DateRange, context: z.RefinementCtx): void {
  const refuse = (message: string): void => context.addIssue({ code: "custom", path: ["to"], message });
  if (to < from) refuse("The end can't be before the start.");
  if (to > shiftDate(from, { years: limits.rangeYears }))
    refuse(`Choose at most ${limits.rangeYears} years.`);
}

/** A yes or no in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** The `bytes` of an upload route's input. */
export const bytes = z.custom<Uint8Array>((value) => ArrayBuffer.isView(value), "Attach a file.");

/** As a route's output, this makes the answer the file itself in place of JSON. */
export const download = z.object({ bytes, contentType: text });
export type Download = z.infer<typeof download>;
