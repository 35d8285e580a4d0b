import { createContext, use } from "react";
import { useStore } from "zustand";
import type { AccountState, OpenAccount } from "@/services/accounts/account-manager";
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
