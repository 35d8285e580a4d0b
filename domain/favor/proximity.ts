import { type Coordinates, getDistanceM } from "../geo";

export const NEARBY_DISTANCE_M = 1000;
const PROOF_MARGIN_M = 100;

export interface GraveLocation extends Coordinates {
  cemetery: (Coordinates & { radiusM: number }) | null;
}

/** The grave's own pin counts too, because a large cemetery outgrows its recorded circle. */
export function isAtCemetery(position: Coordinates, grave: GraveLocation): boolean {
  const { cemetery } = grave;
  return (
    getDistanceM(position, grave) <= PROOF_MARGIN_M ||
    (cemetery !== null && getDistanceM(position, cemetery) <= cemetery.radiusM + PROOF_MARGIN_M)
  );
}
