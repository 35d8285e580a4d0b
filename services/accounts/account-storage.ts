import { uniq } from "es-toolkit";
import { type User, userSchema } from "@/domain/api/accounts";
import { UserFacingError } from "@/domain/user-facing-error";
import { createDocumentStore } from "@/services/database/document-store";
import type { KeyValueStorage } from "@/services/device/key-value-storage";
import type { AccountDependencies } from "./dependencies";

const USER_DOCUMENT = "user";

/** What this device stores for one account, apart from its records. */
export interface AccountStorage {
  readonly keyPrefix: string;
  /** Resolves to `null` for a guest that has not reached the server yet. */
  readUser(): Promise<User | null>;
  writeUser(user: User): Promise<void>;
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  removeRefreshToken(): Promise<void>;
  /** Removes the account's records, documents, photo files and token. */
  removeAll(): Promise<void>;
}

function throwKeychainError(cause: unknown): never {
  throw new UserFacingError("Your sign-in could not be opened on this phone. Unlock it and try again.", { cause });
}

/** Derived from the storage keys, so that no single damaged value can hide an account. */
export async function listAccountKeys(storage: KeyValueStorage): Promise<string[]> {
  const storageKeys = await storage.getAllKeys();
  return uniq(storageKeys.flatMap((storageKey) => /^account\/([^/]+)\//.exec(storageKey)?.[1] ?? []));
}

export function createAccountStorage(
  { storage, secureStorage, photoFiles }: AccountDependencies,
  accountKey: string,
): AccountStorage {
  const keyPrefix = `account/${accountKey}/`;
  // The keychain accepts only letters, digits, ".", "-" and "_" in a key.
  const tokenKey = `refresh-token.${accountKey}`;
  const documents = createDocumentStore(storage, keyPrefix);
  const removeRefreshToken = (): Promise<void> => secureStorage.removeItem(tokenKey).catch(throwKeychainError);

  return {
    keyPrefix,
    readUser: () => documents.read(USER_DOCUMENT, userSchema),
    writeUser: (user) => documents.write(USER_DOCUMENT, user),
    readRefreshToken: () => secureStorage.getItem(tokenKey).catch(throwKeychainError),
    writeRefreshToken: (refreshToken) => secureStorage.setItem(tokenKey, refreshToken).catch(throwKeychainError),
    removeRefreshToken,
    async removeAll() {
      await removeRefreshToken();
      for (const name of await photoFiles.listNames()) {
        if (name.startsWith(accountKey)) {
          await photoFiles.remove(name);
        }
      }
      await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
