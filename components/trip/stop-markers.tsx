import { View } from "react-native";
import type { ResolvedStop } from "@/domain/trip";
import type { MapMarker } from "@/services/device/map";
import { StopBadge } from "./stop-badge";

/** Earlier stops are drawn over later ones. The stop list gives screen readers the same information. */
export function createStopMarkers(stops: readonly ResolvedStop[]): MapMarker[] {
  const nextStop = stops.find((stop) => stop.state === "pending");
  return stops
    .map((stop, index) => ({
      id: stop.graveId,
      position: stop.grave,
      isPassive: true,
      element: (
        <View aria-hidden>
          <StopBadge stopNumber={index + 1} state={stop.state} isNext={stop === nextStop} />
        </View>
      ),
    }))
    .reverse();
}
