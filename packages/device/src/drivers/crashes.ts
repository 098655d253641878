import type * as Firebase from "@react-native-firebase/crashlytics";
import { attempt } from "es-toolkit";
import Constants from "expo-constants";
import type { CrashReporter } from "../crashes";

const stackFramePattern = /^\s+at .+:\d+:\d+\)?$/;

/**
 * Copies the type and stack frames of `error`. Crashlytics uploads messages verbatim, and library errors
 * quote their input, as in "Unable to open URL: tel:+16155550142".
 */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error("Thrown value is not an Error");
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  const redacted = new Error(error.name);
  redacted.stack = [error.name, ...lines.filter((line) => stackFramePattern.test(line))].join("\n");
  return redacted;
}

function startCrashlytics(): CrashReporter["record"] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws at import in a build without the Google files
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics") as typeof Firebase;
  // The first call installs Firebase's global error handler, which must receive only redacted errors.
  const crashlytics = getCrashlytics();
  const firebaseHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => firebaseHandler(redactError(error), isFatal));
  return (error) => recordError(crashlytics, redactError(error));
}

const [, sendReport] = Constants.expoConfig?.extra?.crashReports ? attempt(startCrashlytics) : [];

export const crashes: CrashReporter = {
  record(error) {
    attempt(() => sendReport?.(error));
  },
};
