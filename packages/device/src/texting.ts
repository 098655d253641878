import type { TextOutcome } from "@lambkin/domain";

/** The device's own messaging app, so that texts come from the member's own number. */
export interface Texting {
  /** Whether one composer can be given several numbers. */
  readonly takesGroups: boolean;
  /** Never rejects. A phone may say yes and still fail, as one with no SIM does. */
  isAvailable(): Promise<boolean>;
  /** Opens the composer, filled in. Never rejects, but on Android it may never settle. */
  compose(phones: string[], body: string): Promise<TextOutcome | "failed">;
  /** For pasting into another app, where there is no composer. */
  copy(text: string): Promise<void>;
}
