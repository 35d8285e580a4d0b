import { groupBy, round, sortBy } from "es-toolkit";
import { type Coordinates, getDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/domain/geo";
import { type CemeterySuggestion, SUGGESTION_DISTANCE_M, UNNAMED_CEMETERY } from "@/domain/grave";
import { foldText } from "@/domain/text";
import type { CemeteryCandidate, CemeteryRepository } from "./repository";

/** About 100 m. */
const CENTER_DECIMALS = 3;

/** `namesakes` have the same name. A typed name can be a private place, so one account's word is not enough. */
function selectSuggestible(namesakes: CemeteryCandidate[]): CemeteryCandidate[] {
  const savedOwnerIds = new Set(namesakes.filter(({ isOwnerGuest }) => !isOwnerGuest).map(({ ownerId }) => ownerId));
  return namesakes.filter(({ isPublic, isOwnerGuest }) => isPublic || (!isOwnerGuest && savedOwnerIds.size >= 2));
}

export async function suggestCemetery(
  repository: CemeteryRepository,
  position: Coordinates,
): Promise<CemeterySuggestion | null> {
  const latitudeDelta = SUGGESTION_DISTANCE_M / METERS_PER_DEGREE + 10 ** -CENTER_DECIMALS;
  const longitudeDelta = latitudeDelta / Math.cos(position.lat * RADIANS_PER_DEGREE);
  // Rounding comes before measuring, so that probing the edge of the range cannot reveal an exact center.
  const candidates = (await repository.listNear(position, latitudeDelta, longitudeDelta))
    .map((cemetery) => ({
      ...cemetery,
      lat: round(cemetery.lat, CENTER_DECIMALS),
      lng: round(cemetery.lng, CENTER_DECIMALS),
    }))
    .filter(
      (cemetery) => cemetery.name !== UNNAMED_CEMETERY && getDistanceM(position, cemetery) <= SUGGESTION_DISTANCE_M,
    );
  // The prefix keeps a name such as "__proto__" from being a special property.
  const namesakeGroups = Object.values(groupBy(candidates, ({ name }) => `name:${foldText(name)}`));
  const suggestible = namesakeGroups.flatMap(selectSuggestible);
  const nearest = sortBy(suggestible, [(cemetery) => getDistanceM(position, cemetery), "name"]).at(0);
  return nearest ? { name: nearest.name, lat: nearest.lat, lng: nearest.lng, radiusM: nearest.radiusM } : null;
}
