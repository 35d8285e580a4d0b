import type { Network } from "@/services/device/network";
import { useSimulator } from "../simulator";

function isOnline(): boolean {
  return navigator.onLine && !useSimulator.getState().isOffline;
}

export const browserNetwork: Network = {
  apiUrl: useSimulator.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  fetch: (url, init) => (isOnline() ? fetch(url, init) : Promise.reject(new TypeError("Network request failed"))),
  watchConnectivity(onChange) {
    const reportState = (): void => onChange(isOnline());
    const unsubscribe = useSimulator.subscribe(reportState);
    addEventListener("online", reportState);
    addEventListener("offline", reportState);
    reportState();
    return () => {
      unsubscribe();
      removeEventListener("online", reportState);
      removeEventListener("offline", reportState);
    };
  },
};
