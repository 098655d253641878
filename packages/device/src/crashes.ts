export interface CrashReporter {
  /** Never throws. An error's message may leave the device, so it must hold nothing personal. */
  record(error: unknown): void;
}
