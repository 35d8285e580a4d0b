import { type Coordinates, getDistanceM } from "../geo";

export const NEARBY_DISTANCE_M = 1000;
const PROOF_MARGIN_M = 100;

/** Both rules also measure from the grave's own pin, because a large cemetery outgrows its recorded circle. */
export interface GraveLocation extends Coordinates {
  cemetery: (Coordinates & { radiusM: number }) | null;
}

export function isNearby(position: Coordinates, grave: GraveLocation): boolean {
  return [grave, grave.cemetery].some((point) => point && getDistanceM(position, point) <= NEARBY_DISTANCE_M);
}

export function isAtCemetery(position: Coordinates, grave: GraveLocation): boolean {
  const { cemetery } = grave;
  return (
    getDistanceM(position, grave) <= PROOF_MARGIN_M ||
    (cemetery !== null && getDistanceM(position, cemetery) <= cemetery.radiusM + PROOF_MARGIN_M)
  );
}
