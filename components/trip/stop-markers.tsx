import { partition } from "es-toolkit";
import { View } from "react-native";
import { type Coordinates, getDistanceM } from "@/domain/geo";
import { getMetersPerPoint, type MapCamera } from "@/domain/map/viewport";
import type { ResolvedStop } from "@/domain/trip";
import type { MapMarker } from "@/services/device/map";
import { StopBadge } from "./stop-badge";

const MIN_BADGE_SPACING_POINTS = 30;

export function areBadgesOverlapping(first: Coordinates, second: Coordinates, camera: MapCamera): boolean {
  return getDistanceM(first, second) < MIN_BADGE_SPACING_POINTS * getMetersPerPoint(camera);
}

/** Omits a badge that would overlap an earlier one at this zoom. Pending stops have priority. */
export function createStopMarkers(stops: readonly ResolvedStop[], camera: MapCamera): MapMarker[] {
  const [pendingStops, closedStops] = partition(stops, (stop) => stop.state === "pending");
  const shownStops: ResolvedStop[] = [];
  for (const stop of [...pendingStops, ...closedStops]) {
    if (!shownStops.some((shown) => areBadgesOverlapping(shown.grave, stop.grave, camera))) {
      shownStops.push(stop);
    }
  }
  return shownStops.map((stop) => ({
    id: stop.graveId,
    position: stop.grave,
    isPassive: true,
    element: (
      <View aria-hidden>
        <StopBadge stopNumber={stops.indexOf(stop) + 1} state={stop.state} isNext={stop === pendingStops[0]} />
      </View>
    ),
  }));
}
