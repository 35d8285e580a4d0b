import { focusManager, onlineManager } from "@tanstack/react-query";
import type { AccountManager } from "@/services/accounts/account-manager";
import type { AccountSync } from "./account-sync";

/** Fetches other devices' edits while this one stays open. */
const POLL_INTERVAL_MS = 30_000;

/** Syncs the open account on reconnecting, on returning to the app, and periodically in the foreground. */
export function startSyncTriggers(accounts: AccountManager): void {
  function getActiveSync(): AccountSync | undefined {
    return onlineManager.isOnline() && focusManager.isFocused() ? accounts.getOpenAccount()?.sync : undefined;
  }

  onlineManager.subscribe(() => getActiveSync()?.requestSync());
  focusManager.subscribe(() => getActiveSync()?.requestSync());
  setInterval(() => getActiveSync()?.pollServer(), POLL_INTERVAL_MS);
}
