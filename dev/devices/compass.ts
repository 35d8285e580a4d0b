import type { Compass } from "@/services/device/compass";
import { useSimulator } from "../simulator";

export const simulatedCompass: Compass = {
  async watchHeading(onHeading, onUnavailable) {
    function emitHeading(): void {
      const { hasCompass, headingDegrees } = useSimulator.getState();
      if (hasCompass) {
        onHeading(headingDegrees);
      } else {
        onUnavailable();
      }
    }
    emitHeading();
    return { remove: useSimulator.subscribe(emitHeading) };
  },
};
