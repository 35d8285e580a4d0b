import { type Coordinates, findNearest, getDistanceM } from "../geo";
import { type Cemetery, DEFAULT_CEMETERY_RADIUS_M, type Draft, MAX_CEMETERY_RADIUS_M, sanitizeText } from "../records";
import { foldText } from "../text";

export const SUGGESTION_DISTANCE_M = 1000;
export const UNNAMED_CEMETERY = "Unnamed cemetery";

export type CemeterySuggestion = Pick<Cemetery, "name" | "lat" | "lng" | "radiusM">;

function findContainingCemetery<T extends CemeterySuggestion>(
  cemeteries: readonly T[],
  position: Coordinates,
): T | undefined {
  const containing = cemeteries.filter((cemetery) => getDistanceM(cemetery, position) <= cemetery.radiusM);
  return findNearest(containing, position, Infinity);
}

/** Prefers a cemetery whose circle contains `position` to one whose center is merely within 1 km. */
export function findNearbyCemetery<T extends CemeterySuggestion>(
  cemeteries: readonly T[],
  position: Coordinates,
): T | undefined {
  return findContainingCemetery(cemeteries, position) ?? findNearest(cemeteries, position, SUGGESTION_DISTANCE_M);
}

function getNameKey(name: string): string {
  return foldText(name).replace(/[\s.,-]/g, "");
}

/** Neighboring towns often have cemeteries of the same name, so a name matches only near `position`. */
export function listMatchingCemeteries<T extends CemeterySuggestion>(
  cemeteries: readonly T[],
  name: string,
  position: Coordinates,
): T[] {
  return cemeteries.filter(
    (cemetery) =>
      getNameKey(cemetery.name) === getNameKey(name) && getDistanceM(cemetery, position) <= MAX_CEMETERY_RADIUS_M,
  );
}

export interface CemeteryChoice {
  pin: Coordinates;
  cemeteryName: string | null;
  /** The suggestion that the user saw. A new cemetery of the same name copies its center and radius. */
  suggestion?: CemeterySuggestion | null;
}

/**
 * Returns the member of `cemeteries` that the choice refers to. A new name yields a renamed copy of the unnamed
 * cemetery around the pin, or else a new cemetery.
 */
export function resolveCemetery(
  { pin, cemeteryName, suggestion }: CemeteryChoice,
  cemeteries: readonly Draft<Cemetery>[],
  newId: () => string,
): Draft<Cemetery> {
  const name = sanitizeText(cemeteryName ?? suggestion?.name ?? "") || UNNAMED_CEMETERY;
  const existing = findNearest(listMatchingCemeteries(cemeteries, name, pin), pin, Infinity);
  if (existing) {
    return existing;
  }
  const unnamedCemeteries = cemeteries.filter((cemetery) => cemetery.name === UNNAMED_CEMETERY);
  const unnamedCemetery = findContainingCemetery(unnamedCemeteries, pin);
  if (unnamedCemetery) {
    return { ...unnamedCemetery, name };
  }
  const isSuggested = suggestion && getNameKey(suggestion.name) === getNameKey(name);
  const { lat, lng, radiusM } = isSuggested ? suggestion : { ...pin, radiusM: DEFAULT_CEMETERY_RADIUS_M };
  return { id: newId(), name, lat, lng, radiusM, isPublic: false };
}
