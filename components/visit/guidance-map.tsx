import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { BasemapButton } from "@/components/map/basemap-button";
import { MapPanel, type MapPanelHandle } from "@/components/map/map-panel";
import { createStopMarkers } from "@/components/trip/stop-markers";
import { AppText, Icon, IconButton, PASS_THROUGH_STYLE } from "@/components/ui";
import { type Coordinates, getDistanceM, type PositionFix } from "@/domain/geo";
import { isWithinWalkingRange } from "@/domain/guidance";
import type { ResolvedStop } from "@/domain/trip";
import { useRouteShape } from "@/hooks/use-route-shape";
import type { MapMarker } from "@/services/device/map";

/** The camera follows in steps, so GPS drift does not undo the user's own pan or zoom. */
const REFIT_DISTANCE_M = 10;

export interface GuidanceMapProps {
  target: Coordinates;
  /** The trip's stops, when the target is the first pending one of them. */
  stops?: readonly ResolvedStop[];
  /** Extra buttons over the map. */
  mapActions?: ReactNode;
}

function createMarkers(target: Coordinates, stops: readonly ResolvedStop[]): MapMarker[] {
  const targetIndex = stops.findIndex((stop) => stop.state === "pending");
  const targetId = stops[targetIndex]?.graveId;
  const element = (
    <View role="img" aria-label="Next grave" className="size-9 items-center justify-center rounded-full bg-accent">
      {targetId ? (
        <AppText variant="label" color="on-accent" maxFontSizeMultiplier={1.3} className="font-bold">
          {targetIndex + 1}
        </AppText>
      ) : (
        <Icon name="pin" size={20} color="on-accent" />
      )}
    </View>
  );
  // Maps stack markers in the order of mounting. A new id for each target keeps its marker on top.
  const targetMarker = { id: `target-${targetId}`, position: target, element, isPassive: true };
  return [...createStopMarkers(stops).filter((marker) => marker.id !== targetId), targetMarker];
}

export function GuidanceMap({
  target,
  stops = [],
  mapActions,
  fix,
  topInset,
}: GuidanceMapProps & { fix: PositionFix | null; topInset: number }): ReactElement {
  const mapRef = useRef<MapPanelHandle>(null);
  const origin = fix && isWithinWalkingRange(fix, target) ? fix : target;
  const fittedLegRef = useRef({ origin, target });
  const laterStops = stops.filter((stop) => stop.state === "pending").slice(1);
  const route = [origin, target, ...laterStops.map((stop) => stop.grave)];
  const routeShape = useRouteShape(route);
  const markers = createMarkers(target, stops);

  useEffect(() => {
    const fittedLeg = fittedLegRef.current;
    if (getDistanceM(fittedLeg.target, target) > 0 || getDistanceM(fittedLeg.origin, origin) >= REFIT_DISTANCE_M) {
      fittedLegRef.current = { origin, target };
      mapRef.current?.fitPositions([origin, target]);
    }
  }, [origin, target]);

  return (
    <>
      <MapPanel
        ref={mapRef}
        className="absolute inset-0"
        initialPositions={[origin, target]}
        topInset={topInset}
        userFix={fix}
        shapes={[routeShape]}
        getMarkers={() => markers}
      />
      <View className="absolute right-4 bottom-2 flex-row gap-2" style={PASS_THROUGH_STYLE}>
        {mapActions}
        <BasemapButton />
        <IconButton icon="fit" label="Show the whole route" onPress={() => mapRef.current?.fitPositions(route)} />
      </View>
    </>
  );
}
