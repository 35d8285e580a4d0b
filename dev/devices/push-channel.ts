import { noop } from "es-toolkit";
import type { PushChannel } from "@/services/device/push-channel";
import { createInboxChannel } from "@/services/push/inbox-channel";
import { browserNetwork } from "./network";
import { browserPhotoFiles } from "./photo-files";
import { browserSecureStorage } from "./storage";

/** Delivers straight from the development server. A browser has no background task and no system notifications. */
export const browserPushChannel: PushChannel = {
  ...createInboxChannel({
    network: browserNetwork,
    secureStorage: browserSecureStorage,
    photoFiles: browserPhotoFiles,
  }),
  onNotificationPress: () => noop,
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
};
