import { UserFacingError } from "@/domain/user-facing-error";
import type { CrashReporter } from "./device/crash-reporter";

/** The returned function reports an error unless it is an expected failure. */
export function createDefectReporter(crashReporter: CrashReporter | null): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof UserFacingError)) {
      crashReporter?.reportError(error);
    }
  };
}
