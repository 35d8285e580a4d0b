import { attempt } from "es-toolkit";
import type { z } from "zod";
import type { KeyValueStorage } from "@/services/device/key-value-storage";
import { assertSupportedVersion, FORMAT_VERSION } from "./bucket-format";
import { throwStorageError } from "./storage-error";

/** Small named JSON values that stay on this device: form drafts, preferences, sync state. */
export interface DocumentStore {
  /** Resolves to `null` when the document is absent, corrupt or rejected by `schema`. */
  read<T>(name: string, schema: z.ZodType<T>): Promise<T | null>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
}

export function createDocumentStore(storage: KeyValueStorage, keyPrefix: string): DocumentStore {
  const getKey = (name: string): string => `${keyPrefix}documents/${name}`;
  return {
    async read(name, schema) {
      const [[, json]] = await storage.multiGet([getKey(name)]);
      const [, document] = attempt(() => JSON.parse(json ?? "null"));
      assertSupportedVersion(document?.formatVersion);
      return schema.safeParse(document?.value).data ?? null;
    },
    write: (name, value) =>
      storage
        .multiSet([[getKey(name), JSON.stringify({ formatVersion: FORMAT_VERSION, value })]])
        .catch(throwStorageError),
    remove: (name) => storage.multiRemove([getKey(name)]),
  };
}
