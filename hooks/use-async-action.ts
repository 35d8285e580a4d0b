import { useNavigation } from "expo-router";
import { useRef, useState } from "react";
import { UserFacingError } from "@/domain/user-facing-error";
import { createDefectReporter } from "@/services/defect-reporter";
import { showAlert } from "@/store/dialog-store";
import { useDevices } from "./use-app-services";

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : "Something went wrong. Please try again.";
}

/** Returns a function that shows `error` in a dialog, and reports it when it is unexpected. */
export function useErrorDialog(): (error: unknown) => void {
  const reportDefect = createDefectReporter(useDevices().crashReporter);
  return (error) => {
    reportDefect(error);
    showAlert("That did not work", getErrorMessage(error));
  };
}

interface AsyncAction {
  runAction: () => void;
  isPending: boolean;
}

/**
 * Ignores calls while a promise returned by `action` is pending, and while the screen is not focused. A rejection opens
 * the error dialog.
 */
export function useAsyncAction(action: (() => unknown) | undefined): AsyncAction {
  const navigation = useNavigation();
  const showError = useErrorDialog();
  const [isPending, setIsPending] = useState(false);
  // State updates too late to block a second press in the same frame.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(): void {
    // The second tap of a double tap still reaches this screen while the screen that the first one pushed slides in.
    if (isPendingRef.current || !navigation.isFocused()) {
      return;
    }
    const result = action?.();
    if (result instanceof Promise) {
      updatePending(true);
      void result.catch(showError).finally(() => updatePending(false));
    }
  }

  return { runAction, isPending };
}
