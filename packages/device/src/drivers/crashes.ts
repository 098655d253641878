import Constants from "expo-constants";
import { noop } from "es-toolkit";
import type { CrashReporter } from "../crashes";

async function connect(): Promise<(error: Error) => void> {
  // Firebase throws at import in a build that was made without the Google service files.
  if (!Constants.expoConfig?.extra?.crashReports) return noop;
  const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

// Connected at launch, because that also installs Firebase's handler for crashes.
const connection = connect().catch(() => noop);

export const crashes: CrashReporter = {
  record(error) {
    if (error instanceof Error) connection.then((send) => send(error)).catch(noop);
  },
};
