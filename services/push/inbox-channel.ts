import { onlineManager } from "@tanstack/react-query";
import { noop } from "es-toolkit";
import { LONG_POLL_DURATION_MS, messageListResponseSchema, type PushMessage } from "@/domain/api/push";
import { createApiClient } from "@/services/api/api-client";
import { createId } from "@/services/create-id";
import type { Devices } from "@/services/device/devices";
import type { PushChannel } from "@/services/device/push-channel";
import { createRetryingTask } from "@/services/sync/retrying-task";
import { createSingleFlight } from "@/services/sync/single-flight";

const TOKEN_KEY = "push-token";
const POLL_TIMEOUT_MS = LONG_POLL_DURATION_MS + 10_000;

type MessageHandler = (message: PushMessage) => Promise<void>;

export type InboxDevices = Pick<Devices, "network" | "secureStorage" | "photoFiles">;

interface InboxChannel extends Pick<PushChannel, "register" | "unregister" | "onMessage"> {
  /** Passes each pending message to `handler` without waiting for new ones. */
  drainInbox(handler: MessageHandler): Promise<void>;
}

/** Reads this device's messages from the server's inbox. A message is acknowledged only after it is handled. */
export function createInboxChannel({ secureStorage, ...devices }: InboxDevices): InboxChannel {
  const api = createApiClient({ ...devices, isOnline: () => onlineManager.isOnline() });
  const runSingleFlight = createSingleFlight<string>();
  /** Sent with the next poll. */
  let handledIds: string[] = [];

  async function ensureToken(): Promise<string> {
    const token = (await secureStorage.getItem(TOKEN_KEY)) ?? createId();
    await secureStorage.setItem(TOKEN_KEY, token);
    return token;
  }

  /** Long-polls until `signal` aborts. Without `signal`, it polls until no message is pending. */
  async function pollInbox(handler: MessageHandler, signal?: AbortSignal): Promise<void> {
    const pushToken = await secureStorage.getItem(TOKEN_KEY);
    const isLongPoll = signal !== undefined;
    let shouldPoll = pushToken !== null;
    while (shouldPoll && !signal?.aborted) {
      const { messages } = await api.request("POST", "/inbox/poll", messageListResponseSchema, {
        body: { pushToken, isLongPoll, acknowledgedIds: handledIds },
        timeoutMs: POLL_TIMEOUT_MS,
        signal,
      });
      for (const message of messages) {
        await handler(message);
      }
      handledIds = messages.map(({ id }) => id);
      shouldPoll = isLongPoll || messages.length > 0;
    }
  }

  return {
    register: () => runSingleFlight(TOKEN_KEY, ensureToken),
    unregister: () => secureStorage.removeItem(TOKEN_KEY),
    drainInbox: (handler) => pollInbox(handler),
    onMessage(handler) {
      const controller = new AbortController();
      const task = createRetryingTask(() => pollInbox(handler, controller.signal), noop);
      void task.run();
      return () => {
        void task.stop();
        controller.abort();
      };
    },
  };
}
