import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { NotificationPermission } from "@/services/device/push-channel";
import { readNotificationPreference, writeNotificationPreference } from "@/services/push/notification-preference";
import { useDevices } from "./use-app-services";

const QUERY_KEY = ["notification-preference"];

interface NotificationPreference {
  isEnabled: boolean;
  /** `undefined` while it is being read. */
  permission: NotificationPermission | undefined;
  setIsEnabled(isEnabled: boolean): Promise<void>;
  /** Shows the system's prompt if notifications are on. Call it when the user starts to wait for an update. */
  requestPermission(): void;
}

export function useNotificationPreference(): NotificationPreference {
  const { storage, push, crashReporter } = useDevices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => ({
      isEnabled: await readNotificationPreference(storage),
      permission: await push.getPermission(),
    }),
    networkMode: "always",
  });
  const isEnabled = data?.isEnabled ?? false;
  const reloadPreference = (): Promise<void> => queryClient.invalidateQueries({ queryKey: QUERY_KEY });

  return {
    isEnabled,
    permission: data?.permission,
    async setIsEnabled(value) {
      await writeNotificationPreference(storage, value);
      await reloadPreference();
      if (value) {
        await push.requestPermission().then(reloadPreference);
      }
    },
    requestPermission() {
      if (isEnabled) {
        push.requestPermission().then(reloadPreference, (error: unknown) => crashReporter?.reportError(error));
      }
    },
  };
}
