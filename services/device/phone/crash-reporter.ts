import type { CrashReporter } from "../crash-reporter";

export const phoneCrashReporter: CrashReporter = {
  async reportError(error) {
    // Imported lazily, because the native module is linked only in builds that have Firebase config files.
    const { getCrashlytics, recordError } = await import("@react-native-firebase/crashlytics");
    recordError(getCrashlytics(), error instanceof Error ? error : new Error(`Thrown value of type ${typeof error}`));
  },
};
