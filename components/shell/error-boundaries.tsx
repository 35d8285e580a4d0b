import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Button, ScrollScreen, StatusView } from "@/components/ui";
import { useDevices } from "@/hooks/use-app-services";
import { navigateBack } from "@/utils/navigation";
import { FailureScreen } from "./failure-screen";

const FAILURE_TEXT = {
  title: "Something went wrong",
  message: "This screen could not be shown. Everything you saved is still on this phone.",
};

function useCrashReport(error: Error): void {
  const { crashReporter } = useDevices();
  useEffect(() => {
    crashReporter?.reportError(error);
  }, [crashReporter, error]);
}

/** Replaces one failed screen. The screens under it keep their state, unsaved forms included. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useCrashReport(error);
  return (
    <ScrollScreen>
      <StatusView icon="warning" {...FAILURE_TEXT}>
        <Button label="Try again" onPress={retry} />
        <Button label="Go back" variant="secondary" onPress={navigateBack} />
      </StatusView>
    </ScrollScreen>
  );
}

/** Replaces the whole app when a layout, a provider or an overlay fails. Retrying mounts the navigator again. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useCrashReport(error);
  return <FailureScreen {...FAILURE_TEXT} actionLabel="Reopen Candlewalk" onAction={retry} />;
}
