export interface Coordinates {
  readonly lat: number;
  readonly lng: number;
}

/** One reading from the location provider. */
export interface PositionFix extends Coordinates {
  readonly accuracyM: number;
  readonly timestampMs: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Rejects 0,0, which cameras and location providers report when they have no position. */
export function isValidPosition({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

/** Maps an angle to the range [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm)));
}

/** Initial great-circle bearing, clockwise from true north, in the range [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.lat * RADIANS_PER_DEGREE;
  const toLatitude = to.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the degrees of longitude that `distanceM` covers at the latitude `lat`. */
export function getLongitudeSpan(distanceM: number, lat: number): number {
  return distanceM / (METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Planar approximation, accurate over a few kilometers. */
export function offsetPosition(origin: Coordinates, eastM: number, northM: number): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: wrapDegrees(origin.lng + getLongitudeSpan(eastM, origin.lat)),
  };
}

/** Takes the short way across the antimeridian. `fraction` 0 returns `from` and 1 returns `to`. */
export function interpolatePosition(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapDegrees(from.lng + wrapDegrees(to.lng - from.lng) * fraction),
  };
}

export function findNearest<T extends Coordinates>(
  candidates: Iterable<T>,
  origin: Coordinates,
  maxDistanceM: number,
): T | undefined {
  let nearest: T | undefined;
  let nearestDistanceM = maxDistanceM;
  for (const candidate of candidates) {
    const distanceM = getDistanceM(origin, candidate);
    if (distanceM <= nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}

/** Combines two optional record fields. */
export function toPosition(lat: number | undefined, lng: number | undefined): Coordinates | undefined {
  return lat !== undefined && lng !== undefined && isValidPosition({ lat, lng }) ? { lat, lng } : undefined;
}
