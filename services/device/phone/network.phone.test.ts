import { delay } from "es-toolkit";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { createPhoneNetwork } from "./network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

function watchConnectivity(getInitialState) {
  getNetworkStateAsync.mockImplementation(getInitialState);
  const states = [];
  const unsubscribe = createPhoneNetwork("https://example.com").watchConnectivity((isOnline) => states.push(isOnline));
  return { states, unsubscribe };
}

test.each([
  ["airplane mode", async () => ({ isConnected: false }), false],
  [
    "a network that the system has not validated",
    async () => ({ isConnected: true, isInternetReachable: false }),
    true,
  ],
  ["an unknown state", async () => ({}), true],
  ["a failed query", () => Promise.reject(new Error("Unavailable")), true],
])("reports the initial state for %s", async (_name, getInitialState, expectedIsOnline) => {
  const { states } = watchConnectivity(getInitialState);
  await delay(0);
  expect(states).toEqual([expectedIsOnline]);
});

test.each([
  ["result", async () => ({ isConnected: true })],
  ["failure", () => Promise.reject(new Error("Unavailable"))],
])("the initial query's late %s does not overwrite an event", async (_name, getInitialState) => {
  const { states } = watchConnectivity(getInitialState);
  addNetworkStateListener.mock.calls[0][0]({ isConnected: false });
  await delay(0);
  expect(states).toEqual([false]);
});

test("unsubscribing removes the native listener", () => {
  watchConnectivity(async () => ({})).unsubscribe();
  expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});
