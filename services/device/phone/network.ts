import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { Network } from "../network";

/** An unknown state counts as online, so requests are still attempted. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createPhoneNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    watchConnectivity(onChange) {
      let hasReceivedEvent = false;
      const subscription = addNetworkStateListener((state) => {
        hasReceivedEvent = true;
        onChange(isOnline(state));
      });
      void getNetworkStateAsync()
        .then(isOnline, () => true)
        .then((initialIsOnline) => {
          if (!hasReceivedEvent) {
            onChange(initialIsOnline);
          }
        });
      return () => subscription.remove();
    },
  };
}
