import Supercluster from "supercluster";
import type { Coordinates } from "../geo";
import { fromLngLat, toLngLat } from "./shapes";
import { getBoundingBox, MAX_ZOOM, type Viewport } from "./viewport";

/** In points. Wide enough for a pin's label, and it bounds the markers in a viewport to about 100. */
const CLUSTER_RADIUS = 64;
const VIEWPORT_SCALE = 1.2;

export interface PinCluster<T> {
  id: string;
  position: Coordinates;
  count: number;
  listItems(): T[];
  /** The zoom at which the cluster splits, or `null` when its pins are too close to ever separate. */
  getExpansionZoom(): number | null;
}

export function indexPinClusters<T extends Coordinates & { id: string }>(
  items: readonly T[],
): (viewport: Viewport) => PinCluster<T>[] {
  const index = new Supercluster<{ item: T }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM }).load(
    items.map((item) => ({
      type: "Feature",
      properties: { item },
      geometry: { type: "Point", coordinates: toLngLat(item) },
    })),
  );
  return (viewport) =>
    index
      .getClusters(getBoundingBox(viewport, VIEWPORT_SCALE), Math.round(viewport.zoom))
      .map(({ properties, geometry }) => {
        if (!("cluster" in properties)) {
          const { item } = properties;
          return { id: item.id, position: item, count: 1, listItems: () => [item], getExpansionZoom: () => null };
        }
        return {
          id: `cluster-${properties.cluster_id}`,
          position: fromLngLat(geometry.coordinates),
          count: properties.point_count,
          listItems: () => index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
          getExpansionZoom() {
            const zoom = index.getClusterExpansionZoom(properties.cluster_id);
            return zoom > MAX_ZOOM ? null : zoom;
          },
        };
      });
}
