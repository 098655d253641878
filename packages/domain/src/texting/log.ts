/** What a phone can tell us. Android and browsers say only that the text was opened. None proves delivery. */
export const textOutcomes = ["sent", "cancelled", "opened"] as const;
export type TextOutcome = (typeof textOutcomes)[number];
