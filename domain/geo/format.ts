import { formatInteger } from "../text";
import type { Coordinates } from "./geometry";

export function formatDistance(distanceM: number): string {
  if (Math.round(distanceM) < 1000) {
    return `${Math.round(distanceM)} m`;
  }
  const distanceKm = distanceM / 1000;
  return distanceKm < 9.95 ? `${distanceKm.toFixed(1)} km` : `${formatInteger(Math.round(distanceKm))} km`;
}

/** Six decimals resolve about 0.1 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
