import { type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { BasemapButton } from "@/components/map/basemap-button";
import { MapPanel, type MapPanelHandle } from "@/components/map/map-panel";
import { areBadgesOverlapping, createStopMarkers } from "@/components/trip/stop-markers";
import { AppText, Icon, IconButton, PASS_THROUGH_STYLE } from "@/components/ui";
import { type Coordinates, getDistanceM, interpolatePosition, type PositionFix } from "@/domain/geo";
import { isWithinWalkingRange } from "@/domain/guidance";
import type { MapCamera } from "@/domain/map/viewport";
import type { ResolvedStop } from "@/domain/trip";
import { useDevices } from "@/hooks/use-app-services";
import { useRouteShape } from "@/hooks/use-route-shape";
import type { MapMarker } from "@/services/device/map";

/** The camera follows in steps, so GPS drift does not undo the user's own pan or zoom. */
const REFIT_DISTANCE_M = 10;
const LEG_PADDING_RATIO = 0.12;

export interface GuidanceMapProps {
  target: Coordinates;
  /** The trip's stops, when the target is the first pending one of them. */
  stops?: readonly ResolvedStop[];
}

/** `stopNumber` is absent when the target is not part of a trip. */
function TargetPin({ stopNumber }: { stopNumber: number | undefined }): ReactElement {
  return (
    <View role="img" aria-label="Next grave" className="size-9 items-center justify-center rounded-full bg-accent">
      {stopNumber ? (
        <AppText variant="label" color="on-accent" maxFontSizeMultiplier={1.3} className="font-bold">
          {stopNumber}
        </AppText>
      ) : (
        <Icon name="pin" size={20} color="on-accent" />
      )}
    </View>
  );
}

/** Extends the leg at both ends, which keeps them clear of the map's buttons. */
function padLeg(origin: Coordinates, target: Coordinates): Coordinates[] {
  return [-LEG_PADDING_RATIO, 1 + LEG_PADDING_RATIO].map((fraction) => interpolatePosition(origin, target, fraction));
}

export function GuidanceMap({
  target,
  stops = [],
  fix,
  topInset,
}: GuidanceMapProps & { fix: PositionFix | null; topInset: number }): ReactElement {
  const hasMap = useDevices().MapView !== null;
  const mapRef = useRef<MapPanelHandle>(null);
  const [height, setHeight] = useState(0);
  const origin = fix && isWithinWalkingRange(fix, target) ? fix : target;
  const lastFitRef = useRef({ origin, target, height });
  const [targetStop, ...laterStops] = stops.filter((stop) => stop.state === "pending");
  const route = [origin, target, ...laterStops.map((stop) => stop.grave)];
  const routeShape = useRouteShape(route);

  useEffect(() => {
    const lastFit = lastFitRef.current;
    const hasWalked = getDistanceM(lastFit.origin, origin) >= REFIT_DISTANCE_M;
    if (hasWalked || getDistanceM(lastFit.target, target) > 0 || lastFit.height !== height) {
      lastFitRef.current = { origin, target, height };
      mapRef.current?.fitPositions(padLeg(origin, target));
    }
  }, [height, origin, target]);

  function createMarkers(camera: MapCamera): MapMarker[] {
    const coversUser = (marker: MapMarker): boolean => areBadgesOverlapping(marker.position, origin, camera);
    const otherMarkers = createStopMarkers(stops, camera).filter(
      (marker) => marker.id !== targetStop?.graveId && !coversUser(marker),
    );
    const element = <TargetPin stopNumber={targetStop && stops.indexOf(targetStop) + 1} />;
    return [...otherMarkers, { id: "target", position: target, element, isPassive: true }];
  }

  return (
    <View className="absolute inset-0" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MapPanel
        ref={mapRef}
        className="flex-1"
        initialPositions={padLeg(origin, target)}
        topInset={topInset}
        userFix={fix}
        shapes={[routeShape]}
        getMarkers={createMarkers}
      />
      {hasMap && (
        <View className="absolute right-4 bottom-2 gap-2" style={PASS_THROUGH_STYLE}>
          <BasemapButton />
          <IconButton icon="fit" label="Show the whole route" onPress={() => mapRef.current?.fitPositions(route)} />
        </View>
      )}
    </View>
  );
}
