import type { PushMessage } from "@/domain/api/push";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface PushChannel {
  /** Resolves to this device's token, which stays the same until `unregister`. The caller sends it to the server. */
  register(): Promise<string>;
  /** Needs no network, so a device that signs out while offline gets no more messages. */
  unregister(): Promise<void>;
  /** Call it after registering, and only while the app is in the foreground. Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => Promise<void>): () => void;
  /** Reports each tap on a system notification, including the one that launched the app. */
  onNotificationPress(handler: (favorId: string) => void): () => void;
  /** The permission covers system notifications only. `onMessage` works without it. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}
