import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "../network";

export function createPhoneNetwork(apiUrl: string): Network {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    watchConnectivity(onChange) {
      let hasReceivedEvent = false;
      const subscription = addNetworkStateListener((state) => {
        hasReceivedEvent = true;
        onChange(state.isConnected !== false);
      });
      getNetworkStateAsync()
        .then((state) => {
          if (!hasReceivedEvent) {
            onChange(state.isConnected !== false);
          }
        })
        // An unknown state counts as online, so requests are still attempted.
        .catch(() => onChange(true));
      return () => subscription.remove();
    },
  };
}
