import { z } from "zod";
import { createDocumentStore } from "@/services/database/document-store";
import type { KeyValueStorage } from "@/services/device/key-value-storage";

const PREFERENCE_DOCUMENT = "notifications-enabled";

/** The preference belongs to the device, so a background task can read it without opening an account. */
export async function readNotificationPreference(storage: KeyValueStorage): Promise<boolean> {
  return (await createDocumentStore(storage, "device/").read(PREFERENCE_DOCUMENT, z.boolean())) ?? true;
}

export function writeNotificationPreference(storage: KeyValueStorage, isEnabled: boolean): Promise<void> {
  return createDocumentStore(storage, "device/").write(PREFERENCE_DOCUMENT, isEnabled);
}
