import { focusManager, onlineManager } from "@tanstack/react-query";
import type { AccountManager } from "@/services/accounts/account-manager";

/** Fetches other devices' edits while this one stays open. */
const POLL_INTERVAL_MS = 30_000;

/** Syncs the open account on reconnecting, on returning to the app, and periodically in the foreground. */
export function startSyncTriggers(accounts: AccountManager): void {
  function requestSync(): void {
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      accounts.getOpenAccount()?.sync.requestSync();
    }
  }

  function pollUnlessBackingOff(): void {
    if (!accounts.getOpenAccount()?.sync.status.getState().error) {
      requestSync();
    }
  }

  onlineManager.subscribe(requestSync);
  focusManager.subscribe(requestSync);
  setInterval(pollUnlessBackingOff, POLL_INTERVAL_MS);
}
