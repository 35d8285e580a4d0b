import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { type AccountManager, createAccountManager } from "./accounts/account-manager";
import type { Devices } from "./device/devices";

export interface AppServices {
  readonly devices: Devices;
  readonly accounts: AccountManager;
  readonly queryClient: QueryClient;
}

export function startAppServices(devices: Devices): AppServices {
  onlineManager.setEventListener(devices.network.watchConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (appState) => setFocused(appState !== "background"));
    return () => subscription.remove();
  });
  const accounts = createAccountManager(devices);
  void accounts.restoreAccount();
  return { devices, accounts, queryClient: new QueryClient() };
}
