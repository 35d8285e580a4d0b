import { okResponseSchema } from "@/domain/api/common";
import type { PushMessage } from "@/domain/api/push";
import { createDefectReporter } from "@/services/defect-reporter";
import type { ApiClient } from "@/services/api/api-client";
import type { Devices } from "@/services/device/devices";
import { createRetryingTask } from "@/services/sync/retrying-task";

/** Registers the device for the account of `api`, then delivers its messages. Returns the unsubscribe function. */
export function subscribeToPushMessages(
  { push, crashReporter }: Devices,
  api: ApiClient,
  handler: (message: PushMessage) => Promise<void>,
): () => void {
  let isStopped = false;
  let unsubscribe: (() => void) | undefined;

  const reportDefect = createDefectReporter(crashReporter);

  const registration = createRetryingTask(async () => {
    await api.request("PUT", "/me/push-token", okResponseSchema, { body: { pushToken: await push.register() } });
    if (!isStopped) {
      unsubscribe = push.onMessage(handler);
    }
  }, reportDefect);
  void registration.run();

  return () => {
    isStopped = true;
    void registration.stop();
    unsubscribe?.();
  };
}
