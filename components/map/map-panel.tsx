import { throttle } from "es-toolkit";
import { type ReactElement, type Ref, startTransition, useEffect, useImperativeHandle, useRef, useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import { AppText, Icon } from "@/components/ui";
import type { Coordinates, PositionFix } from "@/domain/geo";
import { createCircles, createGrid } from "@/domain/map/shapes";
import { fitCamera, type Viewport } from "@/domain/map/viewport";
import { useDevices } from "@/hooks/use-app-services";
import { useIsOnline } from "@/hooks/use-app-status";
import { useColorToken } from "@/hooks/use-color-token";
import type { DraggableMarker, MapHandle, MapMarker, MapShape, MapViewComponent } from "@/services/device/map";
import { useMapPreferences } from "@/store/map-preferences";
import { mergeClassNames } from "@/utils/class-names";
import { ScaleBar } from "./scale-bar";

const DEFAULT_FIT_ZOOM = 18.5;
const CAMERA_UPDATE_INTERVAL_MS = 200;

export interface MapPanelHandle extends MapHandle {
  fitPositions(positions: readonly Coordinates[], maxZoom?: number): void;
  getViewport(): Viewport;
}

interface MapContentProps {
  ref?: Ref<MapPanelHandle>;
  /** The positions that are in view at first. Call `fitPositions` to move the camera later. */
  initialPositions: readonly Coordinates[];
  initialMaxZoom?: number;
  /** The heights of the overlays that cover the map. */
  topInset?: number;
  bottomInset?: number;
  userFix?: PositionFix | null;
  shapes?: readonly MapShape[];
  /** Should return at most about 100 markers, because each is a native view. */
  getMarkers?: (viewport: Viewport) => readonly MapMarker[];
  draggableMarker?: DraggableMarker;
  onPress?: (position: Coordinates) => void;
  /** Also called for the initial camera. */
  onCenterChange?: (center: Coordinates) => void;
}

const USER_DOT = (
  <View role="img" aria-label="Your position" className="size-5 rounded-full border-[3px] border-white bg-location" />
);

function MapContent({
  ref,
  MapView,
  layout: { width, height },
  topInset = 0,
  bottomInset = 0,
  userFix,
  onCenterChange,
  ...props
}: MapContentProps & { MapView: MapViewComponent; layout: LayoutRectangle }): ReactElement {
  const frame = { width, height, topInset, bottomInset };
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() =>
    fitCamera(props.initialPositions, frame, props.initialMaxZoom ?? DEFAULT_FIT_ZOOM),
  );
  const [camera, setCamera] = useState(initialCamera);
  const [setCameraThrottled] = useState(() => throttle(setCamera, CAMERA_UPDATE_INTERVAL_MS));
  const viewport = { ...camera, width, height };

  useEffect(() => onCenterChange?.(camera.center), [camera.center, onCenterChange]);

  useImperativeHandle(ref, () => ({
    moveCamera: (nextCamera) => mapRef.current?.moveCamera(nextCamera),
    fitPositions: (positions, maxZoom) =>
      mapRef.current?.moveCamera(fitCamera(positions, frame, maxZoom ?? DEFAULT_FIT_ZOOM)),
    getViewport: () => viewport,
  }));

  const gridColor = useColorToken("success");
  const locationColor = useColorToken("location");
  const basemap = useMapPreferences((preferences) => preferences.basemap);
  const isOnline = useIsOnline();
  const groundColor = useColorToken("map-ground");
  const accuracyCircle: MapShape = {
    id: "user-accuracy",
    geometry: createCircles(userFix ? [{ ...userFix, radiusM: userFix.accuracyM }] : []),
    color: locationColor,
    fillOpacity: 0.2,
    lineOpacity: 0,
    lineWidth: 0,
  };
  const userMarkers = userFix ? [{ id: "user", position: userFix, element: USER_DOT, isPassive: true }] : [];

  return (
    <>
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        basemap={basemap}
        isOnline={isOnline}
        groundColor={groundColor}
        topInset={topInset}
        grid={{
          id: "grid",
          geometry: createGrid(viewport),
          color: gridColor,
          fillOpacity: 0,
          lineOpacity: 0.1,
          lineWidth: 1,
        }}
        shapes={[...(props.shapes ?? []), accuracyCircle]}
        markers={[...userMarkers, ...(props.getMarkers?.(viewport) ?? [])]}
        draggableMarker={props.draggableMarker}
        onPress={props.onPress}
        onCameraChange={setCameraThrottled}
      />
      <ScaleBar camera={camera} bottomInset={bottomInset} />
    </>
  );
}

/** The app's map: the device's map view with the grid, the scale bar and the user's position. */
export function MapPanel({ className, ...props }: MapContentProps & { className: string }): ReactElement {
  const { MapView } = useDevices();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      className={mergeClassNames("overflow-hidden bg-map-ground", className)}
      // A hidden screen reports an empty layout, which must not replace the last real one. Creating the
      // map is slow, so the transition lets the rest of the screen appear first.
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && startTransition(() => setLayout(nativeEvent.layout))
      }
    >
      {MapView && layout && <MapContent MapView={MapView} layout={layout} {...props} />}
      {!MapView && (
        <View
          className="flex-1 items-center justify-center gap-1 px-6"
          style={{ paddingTop: props.topInset, paddingBottom: props.bottomInset }}
        >
          <Icon name="map" color="muted" />
          <AppText variant="detail" color="muted" className="text-center">
            The map is unavailable. Everything else still works.
          </AppText>
        </View>
      )}
    </View>
  );
}
