import type { GeoJSON } from "geojson";
import type { ComponentType, ReactElement, Ref } from "react";
import type { Coordinates } from "@/domain/geo";
import type { MapCamera } from "@/domain/map/viewport";
import type { Basemap } from "@/store/map-preferences";

export interface MapShape {
  id: string;
  geometry: Extract<GeoJSON, { type: "MultiLineString" | "MultiPolygon" }>;
  color: string;
  fillOpacity: number;
  lineOpacity: number;
  lineWidth: number;
  /** Dash and gap lengths, in line widths. */
  lineDash?: [number, number];
}

/** A view centered on `position`. Views need no glyph download, so labels render offline and in every script. */
export interface MapMarker {
  id: string;
  position: Coordinates;
  element: ReactElement;
  /** A passive marker lets touches through to the map and to other markers. */
  isPassive?: boolean;
}

export interface DraggableMarker extends Pick<MapMarker, "position" | "element"> {
  onDragStart?: () => void;
  onDragEnd: (position: Coordinates) => void;
}

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: MapCamera;
  basemap: Basemap;
  isOnline: boolean;
  groundColor: string;
  /** Keeps the provider's attribution below overlays. */
  topInset: number;
  /** Drawn only while there are no map tiles. */
  grid: MapShape;
  shapes: readonly MapShape[];
  markers: readonly MapMarker[];
  draggableMarker?: DraggableMarker;
  onPress?: (position: Coordinates) => void;
  /** Fires on every frame of a camera movement. */
  onCameraChange: (camera: MapCamera) => void;
}

export type MapViewComponent = ComponentType<MapViewProps>;

interface GroundStyle {
  version: 8;
  sources: Record<string, never>;
  layers: [{ id: string; type: "background"; paint: { "background-color": string } }];
}

/** The bundled map style. It references no network resource. */
export function createGroundStyle(groundColor: string): GroundStyle {
  return {
    version: 8,
    sources: {},
    layers: [{ id: "ground", type: "background", paint: { "background-color": groundColor } }],
  };
}
