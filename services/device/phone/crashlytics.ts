import type * as Crashlytics from "@react-native-firebase/crashlytics";
import { redactError } from "@/services/redact-error";
import type { CrashReporter } from "../crash-reporter";

/** Call once at start-up, and only in a build that has Firebase's config files. */
export function startCrashlytics(): CrashReporter {
  // Required here, because other builds do not link the native module.
  const { getCrashlytics, recordError }: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();

  // `getCrashlytics` installs a global handler that sends each uncaught error's message, so this one must wrap it.
  // Debug builds collect nothing and keep their messages.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const handleUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  }

  return { reportError: (error) => recordError(crashlytics, redactError(error)) };
}
