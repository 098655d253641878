import type { TextOutcome } from "@lambkin/domain";

/** No texts at all, texts to one number at a time, or group texts too. */
export type TextingAbility = "none" | "single" | "group";

/** The device's own messaging app, so that texts come from the member's own number. */
export interface Texting {
  /** Never rejects. A phone may claim an ability and still fail, as one with no SIM does. */
  ability(): Promise<TextingAbility>;
  /** Opens the composer, filled in. Never rejects, but on Android it may never settle. */
  compose(phones: string[], body: string): Promise<TextOutcome | "failed">;
  /** For pasting into another app, where there is no composer. */
  copy(text: string): Promise<void>;
}
