import { z } from "zod";
import type { Coordinates } from "../geo";
import { type Grave, idSchema, MAX_TRIP_STOPS } from "../records";
import { getRouteLengthM, insertStop, orderStops } from "../route";
import { UserFacingError } from "../user-facing-error";
import { getTripProgress, type GraveLookup, hasStop, type ResolvedStop, setNextStops, type TripDraft } from "./stops";

const NIL_UUID = "00000000-0000-0000-0000-000000000000";

export const STOP_LIMIT_MESSAGE = `A trip can have up to ${MAX_TRIP_STOPS} stops. Plan a second trip for the rest.`;

export const tripFormSchema = z.object({
  cemeteryId: idSchema,
  plannedFor: z.iso.date("Choose a date."),
  graveIds: z.array(idSchema).min(1, "Tick at least one grave.").max(MAX_TRIP_STOPS, STOP_LIMIT_MESSAGE),
});
export type TripFormValues = z.output<typeof tripFormSchema>;

/** A trip requires a cemetery id, so graves without one share the nil UUID. */
export function getTripCemeteryId(grave: Grave): string {
  return grave.cemeteryId ?? NIL_UUID;
}

/** A trip follows its graves when all of them were moved to another cemetery. */
export function resolveCemeteryId(trip: TripDraft, stops: readonly ResolvedStop[]): string {
  const cemeteryIds = stops.map((stop) => getTripCemeteryId(stop.grave));
  return cemeteryIds.length === 0 || cemeteryIds.includes(trip.cemeteryId) ? trip.cemeteryId : cemeteryIds[0];
}

/** `graveIds` are in walking order. */
export function createTrip(id: string, { cemeteryId, plannedFor, graveIds }: TripFormValues): TripDraft {
  return setNextStops({ id, cemeteryId, plannedFor, status: "planned", stops: [] }, graveIds);
}

/** Adds each grave where it lengthens the remaining route least, so an order set by the user survives. */
export function addStops(trip: TripDraft, graves: readonly Grave[], getGrave: GraveLookup): TripDraft {
  const pendingGraves = getTripProgress(trip, getGrave).pendingStops.map((stop) => stop.grave);
  const route = graves.filter((grave) => !hasStop(trip, grave.id)).reduce(insertStop<Grave>, pendingGraves);
  const graveIds = route.map((grave) => grave.id);
  const { stops } = setNextStops(trip, graveIds);
  // The user cannot see the stops of deleted graves, so those must not count toward the limit.
  const keptStops = stops.length > MAX_TRIP_STOPS ? stops.filter((stop) => getGrave(stop.graveId)) : stops;
  if (keptStops.length > MAX_TRIP_STOPS) {
    throw new UserFacingError(STOP_LIMIT_MESSAGE);
  }
  return { ...trip, stops: keptStops };
}

export interface ShorterRoute {
  graveIds: string[];
  savedDistanceM: number;
}

/** Returns `null` when no order is at least a meter shorter from `start` than the current one. */
export function findShorterRoute(stops: readonly ResolvedStop[], start: Coordinates): ShorterRoute | null {
  const graves = stops.map((stop) => stop.grave);
  const route = orderStops(graves, start);
  const savedDistanceM = getRouteLengthM([start, ...graves]) - getRouteLengthM([start, ...route]);
  return savedDistanceM >= 1 ? { graveIds: route.map((grave) => grave.id), savedDistanceM } : null;
}
