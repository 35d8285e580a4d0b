import { useQuery, useQueryClient } from "@tanstack/react-query";
import { readNotificationPreference, writeNotificationPreference } from "@/services/accounts/notification-preference";
import { useDevices } from "./use-app-services";

const QUERY_KEY = ["notification-preference"];

interface NotificationPreference {
  isEnabled: boolean;
  setIsEnabled(isEnabled: boolean): Promise<void>;
}

export function useNotificationPreference(): NotificationPreference {
  const { storage } = useDevices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readNotificationPreference(storage),
    networkMode: "always",
    staleTime: Infinity,
  });
  return {
    isEnabled: data ?? false,
    async setIsEnabled(isEnabled) {
      await writeNotificationPreference(storage, isEnabled);
      queryClient.setQueryData(QUERY_KEY, isEnabled);
    },
  };
}
