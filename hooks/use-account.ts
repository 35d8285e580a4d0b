import { createContext, use } from "react";
import { useStore } from "zustand";
import type { AccountState, OpenAccount } from "@/services/accounts/account-manager";
import { isGuestUser, type SessionState } from "@/services/accounts/session";
import { useAppServices } from "./use-app-services";

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useAccountState(): AccountState {
  return useStore(useAppServices().accounts.state);
}

/** Available on every screen under `app/(app)`. */
export function useOpenAccount(): OpenAccount {
  const account = use(OpenAccountContext);
  if (!account) {
    throw new Error("useOpenAccount() requires an OpenAccountContext provider");
  }
  return account;
}

export function useSession(): SessionState {
  return useStore(useOpenAccount().session.state);
}

/** Lead a guest to `/sign-in`, which saves the account and then returns. */
export function useIsGuest(): boolean {
  return isGuestUser(useSession().user);
}
