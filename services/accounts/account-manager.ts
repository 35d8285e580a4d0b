import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createId } from "@/services/create-id";
import { createDocumentStore } from "@/services/database/document-store";
import { type LocalDatabase, openLocalDatabase } from "@/services/database/local-database";
import type { Devices } from "@/services/device/devices";

const REGISTRY_DOCUMENT = "accounts";
const registrySchema = z.object({ activeKey: z.string() });

export interface OpenAccount {
  /** Generated on this device and never changed. It prefixes the account's storage keys and photo files. */
  readonly key: string;
  readonly database: LocalDatabase;
}

export type AccountState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut" }
  | { status: "open"; account: OpenAccount };

export interface AccountManager {
  readonly state: StoreApi<AccountState>;
  /** Opens the account that was last active. */
  restoreAccount(): Promise<void>;
  continueAsGuest(): Promise<void>;
}

export function createAccountManager({ storage }: Devices): AccountManager {
  const state = createStore<AccountState>(() => ({ status: "loading" }));
  const documents = createDocumentStore(storage, "device/");

  async function openAccount(key: string): Promise<void> {
    const database = await openLocalDatabase({ storage, keyPrefix: `account/${key}/` });
    state.setState({ status: "open", account: { key, database } }, true);
  }

  return {
    state,
    async restoreAccount() {
      try {
        const registry = await documents.read(REGISTRY_DOCUMENT, registrySchema);
        if (registry) {
          await openAccount(registry.activeKey);
        } else {
          state.setState({ status: "signedOut" }, true);
        }
      } catch (error) {
        state.setState({ status: "failed", error }, true);
      }
    },
    async continueAsGuest() {
      const activeKey = createId();
      await documents.write(REGISTRY_DOCUMENT, { activeKey });
      await openAccount(activeKey);
    },
  };
}
