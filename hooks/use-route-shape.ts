import type { Coordinates } from "@/domain/geo";
import { toLngLat } from "@/domain/map/shapes";
import type { MapShape } from "@/services/device/map";
import { useColorToken } from "./use-color-token";

export function useRouteShape(positions: readonly Coordinates[]): MapShape {
  return {
    id: "route",
    // A GeoJSON line requires two positions.
    geometry: { type: "MultiLineString", coordinates: positions.length > 1 ? [positions.map(toLngLat)] : [] },
    color: useColorToken("accent"),
    fillOpacity: 0,
    lineOpacity: 1,
    lineWidth: 3,
    lineDash: [1.5, 1.5],
  };
}
