export interface CrashReporter {
  /** Never throws. The error's type and stack frames may leave the device; its message does not. */
  record(error: unknown): void;
}
