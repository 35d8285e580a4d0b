import { sortBy } from "es-toolkit";
import { type Coordinates, getDistanceM } from "../geo";
import type { Photo } from "../records";
import { GROUP_RADIUS_M } from "./cluster-photos";

const MAX_NEARBY_GRAVE_COUNT = 3;

/** Android numbers its assets per device, so a synced id identifies a photo only together with its time. */
export function indexImportedAssets(
  photos: readonly Pick<Photo, "sourceAssetId" | "takenAt">[],
): (asset: { id: string; takenAtMs: number | null }) => boolean {
  const keys = new Set(photos.map(({ sourceAssetId, takenAt }) => `${sourceAssetId} ${takenAt ?? ""}`));
  return ({ id, takenAtMs }) => keys.has(`${id} ${takenAtMs === null ? "" : new Date(takenAtMs).toISOString()}`);
}

/** Returns the recorded graves that a card at `pin` could show, nearest first. */
export function findGravesBeside<T extends Coordinates>(graves: readonly T[], pin: Coordinates): T[] {
  const nearbyGraves = graves.filter((grave) => getDistanceM(grave, pin) <= GROUP_RADIUS_M);
  return sortBy(nearbyGraves, [(grave) => getDistanceM(grave, pin)]).slice(0, MAX_NEARBY_GRAVE_COUNT);
}
