import { type ComponentProps, type ReactElement, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { BasemapButton } from "@/components/map/basemap-button";
import { MapPanel, type MapPanelHandle } from "@/components/map/map-panel";
import { Chip } from "@/components/ui";
import { type Coordinates, getDistanceM } from "@/domain/geo";
import { getMetersPerPoint } from "@/domain/map/viewport";
import { CoordinatesSheet } from "./coordinates-sheet";

/** The camera follows a pin that moved further than this from the center, in points. */
const RECENTER_DISTANCE = 70;
const MIN_USEFUL_ZOOM = 11;

const PIN_ELEMENT = (
  <View
    role="img"
    aria-label="Pin"
    className="size-12 items-center justify-center rounded-full border-2 border-accent bg-accent/20"
  >
    <View className="size-5 rounded-full border-2 border-background bg-accent" />
  </View>
);

type MapOptions = Pick<
  ComponentProps<typeof MapPanel>,
  "initialMaxZoom" | "userFix" | "shapes" | "getMarkers" | "onCenterChange"
>;

interface PinEditorProps extends MapOptions {
  position: Coordinates | null;
  /** Where the pin is drawn while `position` is `null`. The camera does not follow it. */
  placeholderPosition?: Coordinates | null;
  /** Where the map starts while `position` is `null`. */
  initialCenter?: Coordinates;
  onChange: (position: Coordinates) => void;
  onDragStart?: () => void;
  onUseMyPosition?: () => void;
}

/** A map on which a position is set by dragging the pin, by tapping, or by typing coordinates. */
export function PinEditor({
  position,
  placeholderPosition,
  initialCenter,
  onChange,
  onDragStart,
  onUseMyPosition,
  ...mapOptions
}: PinEditorProps): ReactElement {
  const mapRef = useRef<MapPanelHandle>(null);
  const isMapGestureRef = useRef(false);
  const [isTyping, setIsTyping] = useState(false);
  const { lat, lng } = position ?? {};
  const { initialMaxZoom } = mapOptions;
  const markerPosition = position ?? placeholderPosition;
  const startPosition = position ?? initialCenter;

  useEffect(() => {
    const viewport = mapRef.current?.getViewport();
    if (viewport && lat !== undefined && lng !== undefined && !isMapGestureRef.current) {
      const isOffCenter = getDistanceM(viewport.center, { lat, lng }) / getMetersPerPoint(viewport) > RECENTER_DISTANCE;
      if (isOffCenter || viewport.zoom < MIN_USEFUL_ZOOM) {
        mapRef.current?.fitPositions([{ lat, lng }], initialMaxZoom);
      }
    }
    isMapGestureRef.current = false;
  }, [initialMaxZoom, lat, lng]);

  function handleMapGesture(nextPosition: Coordinates): void {
    isMapGestureRef.current = true;
    onChange(nextPosition);
  }

  return (
    <View className="gap-2">
      <View>
        <MapPanel
          ref={mapRef}
          className="h-60 rounded-2xl"
          initialPositions={startPosition ? [startPosition] : []}
          draggableMarker={
            markerPosition
              ? { position: markerPosition, element: PIN_ELEMENT, onDragStart, onDragEnd: handleMapGesture }
              : undefined
          }
          onPress={handleMapGesture}
          {...mapOptions}
        />
        <View className="absolute top-2 right-2">
          <BasemapButton />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {onUseMyPosition && <Chip icon="locate" label="Use my position" onPress={onUseMyPosition} />}
        <Chip icon="edit" label="Enter coordinates" onPress={() => setIsTyping(true)} />
      </View>
      {isTyping && (
        <CoordinatesSheet initialPosition={position} onSubmit={onChange} onClose={() => setIsTyping(false)} />
      )}
    </View>
  );
}
