import { type Coordinates, EARTH_RADIUS_M, findNearest, RADIANS_PER_DEGREE } from "../geo";

/** At this cell size, a search reads about three cells. */
const SEARCH_RADIUS_IN_CELLS = 0.25;

interface PositionIndex<T> {
  add(item: T): void;
  remove(item: T): void;
  findNearest(position: Coordinates): T | undefined;
}

/** Earth-centered coordinates, which have no seam at the antimeridian or the poles. */
function toCartesian({ lat, lng }: Coordinates, earthRadius: number): { x: number; y: number; z: number } {
  const parallelRadius = earthRadius * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.cos(lng * RADIANS_PER_DEGREE),
    y: parallelRadius * Math.sin(lng * RADIANS_PER_DEGREE),
    z: earthRadius * Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

/** Packs the low ten bits of each index. Distant cells can share a key, which only adds candidates to a search. */
function getCellKey(xIndex: number, yIndex: number, zIndex: number): number {
  return ((xIndex & 1023) << 20) | ((yIndex & 1023) << 10) | (zIndex & 1023);
}

/** A grid that finds the nearest item within `radiusM`. Unlike kdbush, it accepts changes between searches. */
export function createPositionIndex<T extends Coordinates>(radiusM: number): PositionIndex<T> {
  const itemsByCell = new Map<number, Set<T>>();
  const earthRadiusInCells = (EARTH_RADIUS_M / radiusM) * SEARCH_RADIUS_IN_CELLS;

  function getCell(position: Coordinates): Set<T> {
    const { x, y, z } = toCartesian(position, earthRadiusInCells);
    const key = getCellKey(Math.floor(x), Math.floor(y), Math.floor(z));
    const cell = itemsByCell.get(key) ?? new Set<T>();
    itemsByCell.set(key, cell);
    return cell;
  }

  return {
    add: (item) => getCell(item).add(item),
    remove: (item) => getCell(item).delete(item),
    findNearest(position) {
      const center = toCartesian(position, earthRadiusInCells);
      const candidates: T[] = [];
      for (let x = Math.floor(center.x - SEARCH_RADIUS_IN_CELLS); x <= center.x + SEARCH_RADIUS_IN_CELLS; x++) {
        for (let y = Math.floor(center.y - SEARCH_RADIUS_IN_CELLS); y <= center.y + SEARCH_RADIUS_IN_CELLS; y++) {
          for (let z = Math.floor(center.z - SEARCH_RADIUS_IN_CELLS); z <= center.z + SEARCH_RADIUS_IN_CELLS; z++) {
            itemsByCell.get(getCellKey(x, y, z))?.forEach((item) => candidates.push(item));
          }
        }
      }
      return findNearest(candidates, position, radiusM);
    },
  };
}
