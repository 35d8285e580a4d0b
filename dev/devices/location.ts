import type { LocationProvider } from "@/services/device/location";
import { createPhoneLocation } from "@/services/device/phone/location";
import { useSimulator } from "../simulator";

const FIX_INTERVAL_MS = 1000;

export const simulatedLocation: LocationProvider = {
  getPermission: async () => useSimulator.getState().locationPermission,
  requestPermission: async () => useSimulator.getState().locationPermission,
  async watchPosition(onFix) {
    if (useSimulator.getState().positionSource === "browser") {
      return createPhoneLocation().watchPosition(onFix);
    }
    function emitFix(): void {
      const { position, accuracyM, positionSource } = useSimulator.getState();
      if (positionSource === "simulated") {
        onFix({ lat: position.lat, lng: position.lng, accuracyM, timestampMs: Date.now() });
      }
    }
    const interval = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = useSimulator.subscribe((state, previous) => state.position !== previous.position && emitFix());
    emitFix();
    return {
      remove() {
        clearInterval(interval);
        unsubscribe();
      },
    };
  },
};
