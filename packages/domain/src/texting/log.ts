import { countBy, sortBy, uniqBy } from "es-toolkit";

/** What a phone can tell us. Android and browsers say only that the text was opened. None proves delivery. */
export const textOutcomes = ["sent", "cancelled", "opened"] as const;
export type TextOutcome = (typeof textOutcomes)[number];

/** Keeps a `logText` request under the JSON body limit. A larger group text is logged in several requests. */
export const maxRecipientsPerLogRequest = 500;

const outcomePrecedence: TextOutcome[] = ["sent", "opened", "cancelled"];

/** Counts each parent once, so that a text that was cancelled and then sent counts only as sent. */
export function countParentsByOutcome(
  entries: readonly { parentId: string; outcome: TextOutcome }[],
): Partial<Record<TextOutcome, number>> {
  const sortedEntries = sortBy(entries, [({ outcome }) => outcomePrecedence.indexOf(outcome)]);
  const entryPerParent = uniqBy(sortedEntries, ({ parentId }) => parentId);
  return countBy(entryPerParent, ({ outcome }) => outcome);
}
