import type { StyleSpecification } from "maplibre-gl";
import { createGroundStyle, type MapViewProps } from "@/services/device/map";

/** The bundled style with the app's shapes. The browser build loads no map tiles. */
export function createMapStyle({
  groundColor,
  grid,
  shapes,
}: Pick<MapViewProps, "groundColor" | "grid" | "shapes">): StyleSpecification {
  const style: StyleSpecification = createGroundStyle(groundColor);
  for (const { id, geometry, color, fillOpacity, lineOpacity, lineWidth, lineDash } of [grid, ...shapes]) {
    style.sources[id] = { type: "geojson", data: geometry, maxzoom: 22 };
    if (fillOpacity > 0) {
      style.layers.push({
        id: `${id}-fill`,
        source: id,
        type: "fill",
        paint: { "fill-color": color, "fill-opacity": fillOpacity },
      });
    }
    style.layers.push({
      id: `${id}-line`,
      source: id,
      type: "line",
      paint: {
        "line-color": color,
        "line-opacity": lineOpacity,
        "line-width": lineWidth,
        ...(lineDash && { "line-dasharray": lineDash }),
      },
    });
  }
  return style;
}
