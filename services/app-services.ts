import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { showAlert } from "@/store/dialog-store";
import { hideSnackbar } from "@/store/snackbar-store";
import { type AccountManager, createAccountManager } from "./accounts/account-manager";
import { REPAIR_NOTICE } from "./accounts/repair-notice";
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
    // The background task launches the app without a state change.
    setFocused(AppState.currentState !== "background");
    const subscription = AppState.addEventListener("change", (appState) => setFocused(appState !== "background"));
    return () => subscription.remove();
  });
  const dependencies = { ...devices, createId, getNowMs: () => Date.now(), isOnline: () => onlineManager.isOnline() };
  const accounts = createAccountManager(dependencies);
  const queryClient = new QueryClient();
  accounts.state.subscribe((state, previousState) => {
    if (previousState.status === "open") {
      // One account's cached responses and messages must never be shown to the next.
      queryClient.clear();
      hideSnackbar();
    }
    if (state.status === "signedOut") {
      devices.push.unregister().catch((error: unknown) => devices.crashReporter?.reportError(error));
    }
    if (state.status === "open" && state.account.database.wasRepaired) {
      showAlert(REPAIR_NOTICE.title, REPAIR_NOTICE.message);
    }
  });
  startSyncTriggers(accounts);
  void accounts.restoreAccount();
  return { devices, accounts, publicApi: createApiClient(dependencies), queryClient };
}
