import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { writeNotificationPreference } from "@/services/push/notification-preference";
import { createPhonePushChannel } from "./push-channel";

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: jest.requireActual("expo-background-task").BackgroundTaskResult,
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = {
  id: "11111111-1111-4111-8111-111111111111",
  favorId: "22222222-2222-4222-8222-222222222222",
  title: "Proof of your favor has arrived",
  body: "Look at the photos.",
  createdAt: "2026-11-01T12:00:00.000Z",
};
const PRESS_RESPONSE = { notification: { request: { content: { data: { favorId: MESSAGE.favorId } } } } };

function createMemorySecureStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Returns a registered channel whose server holds `MESSAGE` until it is acknowledged. */
async function createRegisteredChannel() {
  const server = { pendingMessages: [MESSAGE] };
  const fetch = jest.fn(async (_url, { body, signal }) => {
    const { acknowledgedIds, isLongPoll } = JSON.parse(body);
    server.pendingMessages = server.pendingMessages.filter(({ id }) => !acknowledgedIds.includes(id));
    if (isLongPoll && server.pendingMessages.length === 0) {
      await new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
    }
    return { status: 200, text: async () => JSON.stringify({ messages: server.pendingMessages }) };
  });
  const storage = createMemoryStorage();
  const network = { apiUrl: "https://candlewalk.example", fetch };
  const channel = createPhonePushChannel({ storage, network, secureStorage: createMemorySecureStorage() });
  const token = await channel.register();
  const [taskName, runTask] = defineTask.mock.lastCall;
  return { channel, token, taskName, runTask, server, storage, fetch };
}

beforeEach(() => jest.useFakeTimers());

test("registers the task that it defined, at the shortest interval", async () => {
  const { taskName } = await createRegisteredChannel();
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("creates a notification channel on Android only", async () => {
  await createRegisteredChannel();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});

test("keeps its token until it is unregistered", async () => {
  const { channel, token, taskName } = await createRegisteredChannel();
  expect(await channel.register()).toBe(token);
  await channel.unregister();
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  expect(await channel.register()).not.toBe(token);
});

test("the task shows a pending message as a notification, then acknowledges it", async () => {
  const { runTask, server } = await createRegisteredChannel();
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: MESSAGE.id,
    content: { title: MESSAGE.title, body: MESSAGE.body, data: { favorId: MESSAGE.favorId } },
    trigger: { channelId: "favors" },
  });
  expect(server.pendingMessages).toEqual([]);
});

test("a message whose notification fails is shown by the next run", async () => {
  const { runTask } = await createRegisteredChannel();
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Scheduling failed"));
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  await runTask();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test("the task does not poll while notifications are turned off", async () => {
  const { runTask, storage, fetch } = await createRegisteredChannel();
  await writeNotificationPreference(storage, false);
  await runTask();
  expect(fetch).not.toHaveBeenCalled();
});

test("the task leaves a message pending when the system denies notifications", async () => {
  const { runTask, server } = await createRegisteredChannel();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await runTask();
  expect(server.pendingMessages).toEqual([MESSAGE]);
});

test("a subscriber gets a message once, even after a network failure", async () => {
  const { channel, fetch } = await createRegisteredChannel();
  const handler = jest.fn();
  fetch.mockRejectedValueOnce(new TypeError("Network request failed"));
  const unsubscribe = channel.onMessage(handler);
  await jest.advanceTimersByTimeAsync(60_000);
  unsubscribe();
  expect(handler.mock.calls).toEqual([[MESSAGE]]);
});

test("unsubscribing stops the polling", async () => {
  const { channel, fetch } = await createRegisteredChannel();
  const unsubscribe = channel.onMessage(jest.fn());
  await jest.advanceTimersByTimeAsync(1000);
  unsubscribe();
  fetch.mockClear();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(fetch).not.toHaveBeenCalled();
});

test("reports a press on a notification", async () => {
  const { channel } = await createRegisteredChannel();
  const handler = jest.fn();
  channel.onNotificationPress(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](PRESS_RESPONSE);
  expect(handler.mock.calls).toEqual([[MESSAGE.favorId]]);
});

test("reports the press that launched the app, and clears it", async () => {
  const { channel } = await createRegisteredChannel();
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(PRESS_RESPONSE);
  channel.onNotificationPress(handler);
  expect(handler.mock.calls).toEqual([[MESSAGE.favorId]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ granted: true, status: "granted", canAskAgain: true }, "granted"],
  [{ granted: false, status: "denied", canAskAgain: true }, "undetermined"],
  [{ granted: false, status: "denied", canAskAgain: false }, "denied"],
])("maps the permission response %j to %s", async (response, expected) => {
  const { channel } = await createRegisteredChannel();
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await channel.getPermission()).toBe(expected);
});
