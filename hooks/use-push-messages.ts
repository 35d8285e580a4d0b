import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { readNotificationPreference } from "@/services/push/notification-preference";
import { subscribeToPushMessages } from "@/services/push/push-subscription";
import { showSnackbar } from "@/store/snackbar-store";
import { useIsGuest, useOpenAccount } from "./use-account";
import { useDevices } from "./use-app-services";
import { useIsOnline, useIsScreenVisible } from "./use-app-status";
import { invalidateFavors } from "./use-favors";

function openFavor(favorId: string): void {
  router.navigate(`/favor/${favorId}`);
}

/** A message always refreshes the favors on screen. It is announced only while notifications are on. */
export function usePushMessages(): void {
  const devices = useDevices();
  const { api } = useOpenAccount();
  const queryClient = useQueryClient();
  const isGuest = useIsGuest();
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const canReceive = !isGuest && isVisible && isOnline;

  useEffect(() => devices.push.onNotificationPress(openFavor), [devices]);

  useEffect(() => {
    if (!canReceive) {
      return undefined;
    }
    return subscribeToPushMessages(devices, api, async ({ title, favorId }) => {
      void invalidateFavors(queryClient);
      if (await readNotificationPreference(devices.storage)) {
        showSnackbar(title, { label: "View", onPress: () => openFavor(favorId) });
      }
    });
  }, [canReceive, devices, api, queryClient]);
}
