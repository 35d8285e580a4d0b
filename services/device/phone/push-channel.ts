import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import type { PushMessage } from "@/domain/api/push";
import { idSchema } from "@/domain/records";
import { createInboxChannel, type InboxDevices } from "@/services/push/inbox-channel";
import { readNotificationPreference } from "@/services/push/notification-preference";
import type { KeyValueStorage } from "../key-value-storage";
import type { NotificationPermission, PushChannel } from "../push-channel";

const TASK_NAME = "poll-inbox";
/** The shortest interval that the systems accept. They treat it as a minimum. */
const TASK_INTERVAL_MINUTES = 15;
const ANDROID_CHANNEL_ID = "favors";

/** Android reports the status "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
}

async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: "Favor updates",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

/** With the message's id as its identifier, a repeated message replaces its notification. */
async function showNotification({ id, favorId, title, body }: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { favorId } },
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

function subscribeToPresses(handler: (favorId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const { data: favorId } = idSchema.safeParse(response?.notification.request.content.data?.favorId);
    if (favorId) {
      // The library keeps the last response, and would report it again to the next subscriber.
      Notifications.clearLastNotificationResponse();
      handler(favorId);
    }
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Call it at the top level of the entry point: the system runs the task without mounting a component. */
export function createPhonePushChannel(devices: InboxDevices & { storage: KeyValueStorage }): PushChannel {
  const inbox = createInboxChannel(devices);

  defineTask(TASK_NAME, async () => {
    try {
      // A message that cannot be shown stays pending until the app is opened.
      const { granted } = await Notifications.getPermissionsAsync();
      if (granted && (await readNotificationPreference(devices.storage))) {
        await inbox.drainInbox(showNotification);
      }
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  // Without a handler, the library drops a notification that the task posts just after the app is opened.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      await ensureAndroidChannel();
      await registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
      return inbox.register();
    },
    async unregister() {
      await inbox.unregister();
      await unregisterTaskAsync(TASK_NAME);
    },
    onMessage: inbox.onMessage,
    onNotificationPress: subscribeToPresses,
    getPermission: () => Notifications.getPermissionsAsync().then(convertPermission),
    requestPermission: () => Notifications.requestPermissionsAsync().then(convertPermission),
  };
}
