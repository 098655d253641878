import {
  fieldMistakeIn,
  limits,
  maxRecipientsPerLogRequest,
  partsOf,
  starterTemplateIds,
  textOutcomes,
} from "@lambkin/domain";
import { z } from "zod";
import { id, ids, instant, listOf, maybeText, requiredName, requiredText, text } from "./fields";
import { route } from "./route";

/** One text to one parent. Parents who got the very same text share its `runId` and `at`. */
const loggedText = z.object({
  id: text,
  /** Shared by the texts that were written together. */
  runId: text,
  /** Who the run was for: "Grade 3 parents". */
  label: text,
  /** Empty only on the sender's own device, while the text waits in its outbox. */
  senderId: maybeText,
  parentId: text,
  kidIds: z.array(text),
  body: text,
  outcome: z.enum(textOutcomes),
  at: text,
});
export type LoggedText = z.infer<typeof loggedText>;

const lastText = loggedText.pick({ parentId: true, senderId: true, at: true });
export type LastText = z.infer<typeof lastText>;

const templateId = z.enum(starterTemplateIds).or(id);
const templateBody = requiredText(limits.note, "Write the text.").superRefine((body, context) => {
  const mistake = fieldMistakeIn(partsOf(body));
  if (mistake) context.addIssue(mistake);
});

const forTexters = { callers: ["texter"], topics: ["texts"] } as const;

export const textingRoutes = {
  /** Newest first, and in whole runs. With a person, only the texts to that parent or about that kid. */
  listTexts: route("GET /texts", {
    ...forTexters,
    input: z.object({
      personId: id.optional(),
      runs: z.coerce.number<number>().int().min(1).max(10_000).default(20),
    }),
    output: listOf(loggedText).extend({ more: z.boolean() }),
  }),
  /** For each parent, the latest text that wasn't cancelled. */
  listLastTexts: route("GET /texts/latest", { ...forTexters, output: listOf(lastText) }),
  /** One opening of the phone's composer. A recipient's id that is already logged is left as it was. */
  logText: route("POST /texts", {
    ...forTexters,
    input: z.object({
      runId: id,
      label: requiredText(limits.note, "Say who the text was for."),
      body: requiredText(limits.longText, "Write the text."),
      outcome: z.enum(textOutcomes),
      at: instant,
      recipients: z
        .array(z.object({ id, parentId: id, kidIds: ids() }))
        .min(1)
        .max(maxRecipientsPerLogRequest),
    }),
  }),

  /** Only those that the ministry changed or added. */
  listTextTemplates: route("GET /text-templates", {
    ...forTexters,
    output: listOf(z.object({ id: text, name: text, body: text })),
  }),
  saveTextTemplate: route("PUT /text-templates/:id", {
    ...forTexters,
    input: z.object({
      id: templateId,
      name: requiredName(),
      body: templateBody,
    }),
  }),
  /** A starter goes back to its first wording. */
  removeTextTemplate: route("DELETE /text-templates/:id", {
    ...forTexters,
    input: z.object({ id: templateId }),
  }),
};
