import { type Coordinates, interpolatePosition, isValidPosition } from "../geo";
import { createPositionIndex } from "./position-index";

export const GROUP_RADIUS_M = 8;

interface LocatedPhoto {
  readonly takenAtMs: number | null;
  readonly position: Coordinates | null;
}

/** The coordinates are the centroid of `photos`. */
interface PhotoCluster<T> extends Coordinates {
  readonly photos: T[];
}

function getSortTimeMs({ takenAtMs }: LocatedPhoto): number {
  return takenAtMs ?? Number.MAX_SAFE_INTEGER;
}

/** In time order, each photo joins the cluster with the nearest centroid within 8 m, or starts a new one. */
export function clusterPhotos<T extends LocatedPhoto>(photos: readonly T[]): { clusters: T[][]; unplacedPhotos: T[] } {
  const index = createPositionIndex<PhotoCluster<T>>(GROUP_RADIUS_M);
  const clusters: T[][] = [];
  const unplacedPhotos: T[] = [];

  for (const photo of [...photos].sort((left, right) => getSortTimeMs(left) - getSortTimeMs(right))) {
    const { position } = photo;
    if (!position || !isValidPosition(position)) {
      unplacedPhotos.push(photo);
      continue;
    }
    const nearest = index.findNearest(position);
    const members = nearest?.photos ?? [];
    members.push(photo);
    if (nearest) {
      index.remove(nearest);
    } else {
      clusters.push(members);
    }
    const { lat, lng } = interpolatePosition(nearest ?? position, position, 1 / members.length);
    index.add({ lat, lng, photos: members });
  }
  return { clusters, unplacedPhotos };
}

/** Returns `null` when no photo has a position. */
export function getCentroid(photos: readonly LocatedPhoto[]): Coordinates | null {
  const positions = photos.flatMap(({ position }) => (position && isValidPosition(position) ? position : []));
  return positions.length > 0
    ? positions.reduce((mean, position, index) => interpolatePosition(mean, position, 1 / (index + 1)))
    : null;
}
