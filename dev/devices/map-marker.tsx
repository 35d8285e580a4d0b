import { type LngLat, type Map as MapLibreMap, Marker } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import type { Coordinates } from "@/domain/geo";
import type { DraggableMarker, MapMarker } from "@/services/device/map";

export function toCoordinates(lngLat: LngLat): Coordinates {
  const { lat, lng } = lngLat.wrap();
  return { lat, lng };
}

type MapLibreMarkerProps = Omit<MapMarker, "id"> & Partial<DraggableMarker> & { map: MapLibreMap };

export function MapLibreMarker({ map, position: { lat, lng }, element, ...props }: MapLibreMarkerProps): ReactElement {
  const [marker] = useState(() => {
    const container = document.createElement("div");
    // Without a role, MapLibre makes the container a button around the marker's own controls.
    container.role = "group";
    container.className = props.isPassive ? "passive-marker" : "active-marker";
    return new Marker({ element: container, draggable: props.onDragEnd !== undefined }).setLngLat({ lat, lng });
  });
  const handleDragStart = useEffectEvent(() => props.onDragStart?.());
  const handleDragEnd = useEffectEvent(() => props.onDragEnd?.(toCoordinates(marker.getLngLat())));

  useEffect(() => {
    marker.on("dragstart", () => handleDragStart());
    marker.on("dragend", () => handleDragEnd());
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, marker]);

  useEffect(() => {
    marker.setLngLat({ lat, lng });
  }, [lat, lng, marker]);

  return createPortal(element, marker.getElement());
}
