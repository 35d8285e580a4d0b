import { noop } from "es-toolkit";
import { okResponseSchema } from "@/domain/api/common";
import type { PushMessage } from "@/domain/api/push";
import type { ApiClient } from "@/services/api/api-client";
import type { PushChannel } from "@/services/device/push-channel";
import { createRetryingTask } from "@/services/sync/retrying-task";

/** Registers the device for the account of `api`, then delivers its messages. Returns the unsubscribe function. */
export function subscribeToPushMessages(
  push: PushChannel,
  api: ApiClient,
  handler: (message: PushMessage) => Promise<void>,
): () => void {
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;

  const registration = createRetryingTask(async () => {
    await api.request("PUT", "/me/push-token", okResponseSchema, { body: { pushToken: await push.register() } });
    if (!isStopped) {
      unsubscribe = push.onMessage(handler);
    }
  }, noop);
  void registration.run();

  return () => {
    isStopped = true;
    void registration.stop();
    unsubscribe?.();
  };
}
