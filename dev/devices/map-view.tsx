import "maplibre-gl/dist/maplibre-gl.css";
import { Map as MapLibreMap, setWorkerUrl } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { MAX_ZOOM } from "@/domain/map/viewport";
import type { MapViewProps } from "@/services/device/map";
import { MapLibreMarker, toCoordinates } from "./map-marker";
import { createMapStyle } from "./map-style";

setWorkerUrl("/vendor/maplibre-gl-worker.mjs");

export function MapLibreView({ ref, ...props }: MapViewProps): ReactElement {
  const { groundColor, grid, shapes, draggableMarker } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const map = new MapLibreMap({
      container: containerRef.current as HTMLElement,
      style: createMapStyle(getProps()),
      ...getProps().initialCamera,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.once("style.load", () => setLoadedMap(map));
    map.on("move", () => getProps().onCameraChange({ center: toCoordinates(map.getCenter()), zoom: map.getZoom() }));
    map.on("click", ({ lngLat, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) {
        getProps().onPress?.(toCoordinates(lngLat));
      }
    });
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    // MapLibre applies only the difference from the current style.
    loadedMap?.setStyle(createMapStyle({ groundColor, grid, shapes }), { validate: false });
  }, [grid, groundColor, loadedMap, shapes]);

  useImperativeHandle(ref, () => ({ moveCamera: (camera) => mapRef.current?.easeTo({ ...camera, duration: 400 }) }));

  return (
    <div ref={containerRef} style={{ position: "absolute", inset: 0, zIndex: 0 }}>
      {loadedMap && props.markers.map((marker) => <MapLibreMarker key={marker.id} map={loadedMap} {...marker} />)}
      {loadedMap && draggableMarker && <MapLibreMarker map={loadedMap} {...draggableMarker} />}
    </div>
  );
}
