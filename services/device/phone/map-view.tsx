import { Camera, FillLayer, LineLayer, MapView, MarkerView, PointAnnotation, ShapeSource } from "@rnmapbox/maps";
import { type ComponentRef, type ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { fromLngLat, toLngLat } from "@/domain/map/shapes";
import { MAX_ZOOM } from "@/domain/map/viewport";
import type { Basemap } from "@/store/map-preferences";
import { createGroundStyle, type DraggableMarker, type MapShape, type MapViewProps } from "../map";
import { MAPBOX_STYLE_URLS } from "./mapbox-setup";

interface MapboxViewProps extends MapViewProps {
  mapboxReady: Promise<void>;
  /** Resolves to true when the basemap is reachable or downloaded. */
  isBasemapAvailable: (basemap: Basemap) => Promise<boolean>;
}

function ShapeLayers({ shape }: { shape: MapShape }): ReactElement {
  const { id, geometry, color, fillOpacity, lineOpacity, lineWidth, lineDash } = shape;
  return (
    <ShapeSource id={id} shape={{ type: "Feature", properties: {}, geometry }}>
      <FillLayer id={`${id}-fill`} style={{ fillColor: color, fillOpacity }} />
      <LineLayer
        id={`${id}-line`}
        style={{ lineColor: color, lineOpacity, lineWidth, ...(lineDash && { lineDasharray: lineDash }) }}
      />
    </ShapeSource>
  );
}

function DraggableAnnotation({ position, element, onDragStart, onDragEnd }: DraggableMarker): ReactElement {
  const annotationRef = useRef<PointAnnotation>(null);
  return (
    <PointAnnotation
      ref={annotationRef}
      id="draggable-marker"
      draggable
      coordinate={toLngLat(position)}
      onDragStart={onDragStart}
      onDragEnd={(feature) => onDragEnd(fromLngLat(feature.geometry.coordinates))}
    >
      {/* The child is rendered to a bitmap, which must be refreshed after layout. */}
      <View collapsable={false} onLayout={() => annotationRef.current?.refresh()}>
        {element}
      </View>
    </PointAnnotation>
  );
}

export function MapboxView({ ref, mapboxReady, isBasemapAvailable, ...props }: MapboxViewProps): ReactElement | null {
  const { basemap, isOnline, initialCamera, topInset } = props;
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const [isMapboxReady, setIsMapboxReady] = useState(false);
  const [loadedBasemap, setLoadedBasemap] = useState<Basemap | null>(null);
  const [defaultCamera, setDefaultCamera] = useState(initialCamera);

  useEffect(() => {
    void mapboxReady.then(() => setIsMapboxReady(true));
  }, [mapboxReady]);

  useEffect(() => {
    let isCurrent = true;
    void isBasemapAvailable(basemap).then((isAvailable) => isCurrent && isAvailable && setLoadedBasemap(basemap));
    return () => {
      isCurrent = false;
    };
  }, [basemap, isBasemapAvailable, isOnline]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      if (cameraRef.current) {
        const { center, zoom } = camera;
        cameraRef.current.setCamera({ centerCoordinate: toLngLat(center), zoomLevel: zoom, animationDuration: 400 });
      } else {
        setDefaultCamera(camera);
      }
    },
  }));

  if (!isMapboxReady) {
    return null;
  }
  const shapes = loadedBasemap ? props.shapes : [props.grid, ...props.shapes];
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={loadedBasemap ? MAPBOX_STYLE_URLS[loadedBasemap] : undefined}
      styleJSON={loadedBasemap ? undefined : JSON.stringify(createGroundStyle(props.groundColor))}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      // Android's SurfaceView ignores rounded clipping, and has no defined order where a sheet's map overlaps another.
      surfaceView={false}
      requestDisallowInterceptTouchEvent
      logoPosition={{ top: topInset + 8, left: 8 }}
      attributionPosition={{ top: topInset + 8, left: 96 }}
      onPress={(feature) => props.onPress?.(fromLngLat(feature.geometry.coordinates))}
      onCameraChanged={({ properties }) =>
        props.onCameraChange({ center: fromLngLat(properties.center), zoom: properties.zoom })
      }
    >
      <Camera
        ref={cameraRef}
        maxZoomLevel={MAX_ZOOM}
        defaultSettings={{ centerCoordinate: toLngLat(defaultCamera.center), zoomLevel: defaultCamera.zoom }}
      />
      {shapes.map((shape) => (
        <ShapeLayers key={shape.id} shape={shape} />
      ))}
      {props.markers.map(({ id, position, element, isPassive }) => (
        <MarkerView key={id} coordinate={toLngLat(position)} allowOverlap pointerEvents={isPassive ? "none" : "auto"}>
          {element}
        </MarkerView>
      ))}
      {props.draggableMarker && <DraggableAnnotation {...props.draggableMarker} />}
    </MapView>
  );
}
