import { QueryClientProvider } from "@tanstack/react-query";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { OverlayHost } from "@/components/ui";
import { useAppServices } from "@/hooks/use-app-services";
import { useColorToken } from "@/hooks/use-color-token";
import { DialogHost } from "./dialog-host";
import { SnackbarHost } from "./snackbar-host";

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const { queryClient } = useAppServices();
  const background = useColorToken("background");
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
            <StatusBar style="auto" />
            <OverlayHost>
              {children}
              <SnackbarHost />
              <DialogHost />
            </OverlayHost>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
