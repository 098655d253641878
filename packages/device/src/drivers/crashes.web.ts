import type { CrashReporter } from "../crashes";

/** Crashlytics has no browser edition, so errors go to the browser's own console. */
export const crashes: CrashReporter = { record: (error) => reportError(error) };
