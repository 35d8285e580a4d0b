import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  type SessionResponse,
  sessionResponseSchema,
  type SignInRequest,
  type User,
  type VerifiedCredential,
} from "@/domain/api/accounts";
import { okResponseSchema } from "@/domain/api/common";
import { createApiClient } from "@/services/api/api-client";
import { createDocumentStore } from "@/services/database/document-store";
import { createAccountStorage, listAccountKeys } from "./account-storage";
import type { AccountDependencies } from "./dependencies";
import { type OpenAccount, openAccount } from "./open-account";
import { isGuestUser } from "./session";
import { deleteUser } from "./user-requests";

export type { OpenAccount };

const SIGN_OUT_TIMEOUT_MS = 5000;
const REGISTRY_DOCUMENT = "accounts";
const registrySchema = z.object({
  activeKey: z.string().optional(),
  /** Set while an account is being removed, so that a removal that is interrupted is finished later. */
  removedKey: z.string().optional(),
});

export type AccountState =
  | { status: "loading" }
  | { status: "failed"; error: unknown }
  | { status: "signedOut" }
  | { status: "open"; account: OpenAccount };

export interface AccountManager {
  readonly state: StoreApi<AccountState>;
  getOpenAccount(): OpenAccount | undefined;
  /** Opens the account that was last active. */
  restoreAccount(): Promise<void>;
  /** Returns to this device's guest, or starts one. Needs no network. */
  continueAsGuest(): Promise<OpenAccount>;
  /** The account that was open keeps its records on this device. */
  signIn(credential: SignInRequest): Promise<void>;
  /** Also signs in. */
  resetPassword(credential: VerifiedCredential): Promise<void>;
  /** Removes a saved account from this device only when the server holds all of it. A guest always stays. */
  signOut(account: OpenAccount): Promise<void>;
  /** Deletes the account on the server, then on this device. */
  deleteAccount(account: OpenAccount): Promise<void>;
  removeFromDevice(account: OpenAccount): Promise<void>;
}

export function createAccountManager(dependencies: AccountDependencies): AccountManager {
  const { storage, createId } = dependencies;
  const state = createStore<AccountState>(() => ({ status: "loading" }));
  const documents = createDocumentStore(storage, "device/");
  const publicApi = createApiClient(dependencies);

  function getOpenAccount(): OpenAccount | undefined {
    const current = state.getState();
    return current.status === "open" ? current.account : undefined;
  }

  async function finishRemoval(): Promise<void> {
    const registry = await documents.read(REGISTRY_DOCUMENT, registrySchema);
    if (registry?.removedKey) {
      await createAccountStorage(dependencies, registry.removedKey).removeAll();
    }
  }

  async function findAccountKey(isMatch: (user: User | null) => boolean): Promise<string | undefined> {
    await finishRemoval();
    for (const key of await listAccountKeys(storage)) {
      if (isMatch(await createAccountStorage(dependencies, key).readUser())) {
        return key;
      }
    }
    return undefined;
  }

  async function activateAccount(key: string): Promise<OpenAccount> {
    const previousAccount = getOpenAccount();
    await documents.write(REGISTRY_DOCUMENT, { activeKey: key });
    const account = await openAccount(dependencies, key);
    state.setState({ status: "open", account }, true);
    await previousAccount?.close();
    return account;
  }

  async function deactivateAccount(
    account: OpenAccount,
    registry: z.output<typeof registrySchema> = {},
  ): Promise<void> {
    await documents.write(REGISTRY_DOCUMENT, registry);
    await account.close();
    state.setState({ status: "signedOut" }, true);
  }

  async function removeFromDevice(account: OpenAccount): Promise<void> {
    await deactivateAccount(account, { removedKey: account.key });
    await finishRemoval();
  }

  async function adoptSession({ user, refreshToken }: SessionResponse): Promise<void> {
    const key = (await findAccountKey((storedUser) => storedUser?.id === user.id)) ?? createId();
    const accountStorage = createAccountStorage(dependencies, key);
    await accountStorage.writeUser(user);
    await accountStorage.writeRefreshToken(refreshToken);
    const account = getOpenAccount();
    if (account?.key === key) {
      await account.session.setUser(user);
      account.sync.requestSync();
    } else {
      await activateAccount(key);
    }
  }

  return {
    state,
    getOpenAccount,
    removeFromDevice,
    async restoreAccount() {
      try {
        await finishRemoval();
        const activeKey = (await documents.read(REGISTRY_DOCUMENT, registrySchema))?.activeKey;
        if (activeKey) {
          state.setState({ status: "open", account: await openAccount(dependencies, activeKey) }, true);
        } else {
          state.setState({ status: "signedOut" }, true);
        }
      } catch (error) {
        state.setState({ status: "failed", error }, true);
      }
    },
    async continueAsGuest() {
      return activateAccount((await findAccountKey(isGuestUser)) ?? createId());
    },
    async signIn(body) {
      await adoptSession(await publicApi.request("POST", "/auth/sign-in", sessionResponseSchema, { body }));
    },
    async resetPassword(body) {
      await adoptSession(await publicApi.request("POST", "/auth/reset-password", sessionResponseSchema, { body }));
    },
    async signOut(account) {
      if (isGuestUser(account.session.state.getState().user)) {
        await deactivateAccount(account);
        return;
      }
      // Signing out works offline too: without its token, the server's session is unusable.
      const isConfirmedByServer = await account.api
        .request("POST", "/auth/sign-out", okResponseSchema, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
        .then(
          () => true,
          () => false,
        );
      if (isConfirmedByServer && (await account.sync.isEverythingOnServer())) {
        await removeFromDevice(account);
      } else {
        await createAccountStorage(dependencies, account.key).removeRefreshToken();
        await deactivateAccount(account);
      }
    },
    async deleteAccount(account) {
      await deleteUser(account);
      await removeFromDevice(account);
    },
  };
}
