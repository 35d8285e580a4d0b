import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { AppProviders } from "@/components/shell/app-providers";
import { RootErrorBoundary, ScreenErrorBoundary } from "@/components/shell/error-boundaries";
import { useAccountState } from "@/hooks/use-account";
import { STACK_SCREEN_OPTIONS } from "@/utils/navigation";

export const ErrorBoundary = RootErrorBoundary;
export const unstable_settings = { screenErrorBoundary: ScreenErrorBoundary };

export default function RootLayout(): ReactElement {
  const { status } = useAccountState();

  useEffect(() => {
    if (status !== "loading") {
      hideSplashScreen();
    }
  }, [status]);

  return (
    <AppProviders>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} />
    </AppProviders>
  );
}
