import { type Coordinates, EARTH_RADIUS_M, findNearest, RADIANS_PER_DEGREE } from "../geo";

/** With cells much wider than the search radius, most searches read one or two cells. */
const CELL_SIZE_IN_RADII = 4;

interface PositionIndex<T> {
  add(item: T): void;
  remove(item: T): void;
  findNearest(position: Coordinates): T | undefined;
}

/** Earth-centered coordinates in meters, which have no seam at the antimeridian or the poles. */
function toCartesian({ lat, lng }: Coordinates): number[] {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE);
  return [
    parallelRadiusM * Math.cos(lng * RADIANS_PER_DEGREE),
    parallelRadiusM * Math.sin(lng * RADIANS_PER_DEGREE),
    EARTH_RADIUS_M * Math.sin(lat * RADIANS_PER_DEGREE),
  ];
}

/** A grid that finds the nearest item within `radiusM`. Unlike kdbush, it accepts changes between searches. */
export function createPositionIndex<T extends Coordinates>(radiusM: number): PositionIndex<T> {
  const itemsByCell = new Map<string, Set<T>>();
  const toCellIndex = (meters: number): number => Math.floor(meters / (radiusM * CELL_SIZE_IN_RADII));
  const getCellKey = (position: Coordinates): string => toCartesian(position).map(toCellIndex).join();

  return {
    add(item) {
      const key = getCellKey(item);
      itemsByCell.set(key, (itemsByCell.get(key) ?? new Set<T>()).add(item));
    },
    remove(item) {
      itemsByCell.get(getCellKey(item))?.delete(item);
    },
    findNearest(position) {
      const center = toCartesian(position);
      const min = center.map((meters) => toCellIndex(meters - radiusM));
      const max = center.map((meters) => toCellIndex(meters + radiusM));
      const candidates: T[] = [];
      for (let x = min[0]; x <= max[0]; x++) {
        for (let y = min[1]; y <= max[1]; y++) {
          for (let z = min[2]; z <= max[2]; z++) {
            itemsByCell.get(`${x},${y},${z}`)?.forEach((item) => candidates.push(item));
          }
        }
      }
      return findNearest(candidates, position, radiusM);
    },
  };
}
