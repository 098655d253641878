import type * as Firebase from "@react-native-firebase/crashlytics";
import { attempt } from "es-toolkit";
import Constants from "expo-constants";
import type { CrashReporter } from "../crashes";

// Connected at launch, because that also installs Firebase's handler for crashes.
const [, send] = attempt(() => {
  if (!Constants.expoConfig?.extra?.crashReports) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws at import in a build without the Google files
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics") as typeof Firebase;
  const crashlytics = getCrashlytics();
  return (error: Error): void => recordError(crashlytics, error);
});

export const crashes: CrashReporter = {
  record(error) {
    if (error instanceof Error) attempt(() => send?.(error));
  },
};
