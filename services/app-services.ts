import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { type AccountManager, createAccountManager } from "./accounts/account-manager";
import { type ApiClient, createApiClient } from "./api/api-client";
import { createId } from "./create-id";
import type { Devices } from "./device/devices";
import { startSyncTriggers } from "./sync/sync-triggers";

export interface AppServices {
  readonly devices: Devices;
  readonly accounts: AccountManager;
  /** For routes that need no account. */
  readonly publicApi: ApiClient;
  readonly queryClient: QueryClient;
}

export function startAppServices(devices: Devices): AppServices {
  onlineManager.setEventListener(devices.network.watchConnectivity);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (appState) => setFocused(appState !== "background"));
    return () => subscription.remove();
  });
  const dependencies = { ...devices, createId, getNowMs: () => Date.now(), isOnline: () => onlineManager.isOnline() };
  const accounts = createAccountManager(dependencies);
  const queryClient = new QueryClient();
  // One account's cached responses must never be shown to the next.
  accounts.state.subscribe((_state, previousState) => {
    if (previousState.status === "open") {
      queryClient.clear();
    }
  });
  startSyncTriggers(accounts);
  void accounts.restoreAccount();
  return { devices, accounts, publicApi: createApiClient(dependencies), queryClient };
}
