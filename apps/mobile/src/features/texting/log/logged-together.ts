import type { LoggedText } from "@lambkin/contract";
import { groupBy } from "es-toolkit";

/** Entries of the log that belong together, newest first. */
export type LoggedTogether = [LoggedText, ...LoggedText[]];

export function byRun(texts: readonly LoggedText[]): LoggedTogether[] {
  return Object.values(groupBy(texts, ({ runId }) => runId)) as LoggedTogether[];
}

/** Parents on one number, or in one group text, got the very same text. */
export function byOpening(texts: readonly LoggedText[]): LoggedTogether[] {
  return Object.values(groupBy(texts, ({ runId, at }) => runId + at)) as LoggedTogether[];
}
