import type { Cemetery, Trip } from "@/domain/records";
import {
  getLastVisitedAt,
  getTripProgress,
  type GraveLookup,
  type ResolvedStop,
  type TripDraft,
  type TripProgress,
} from "@/domain/trip";
import { UserFacingError } from "@/domain/user-facing-error";
import { useDatabase, useTable } from "./use-records";

/** A trip joined with the records that are displayed with it. */
export interface TripDetails extends TripProgress {
  trip: Trip;
  title: string;
  cemetery: Cemetery | undefined;
  /** The closed stops, then the pending stops. */
  stops: ResolvedStop[];
}

export function getCemeteryName(cemetery: Cemetery | undefined): string {
  return cemetery?.name ?? "Unnamed cemetery";
}

export function useTripResolver(): (trip: Trip) => TripDetails {
  const graves = useTable("graves");
  const cemeteries = useTable("cemeteries");
  return (trip) => {
    const progress = getTripProgress(trip, graves.get);
    const stops = [...progress.closedStops, ...progress.pendingStops];
    // The trip follows its graves when all of them were moved to another cemetery.
    const hasMoved = stops.length > 0 && stops.every((stop) => stop.grave.cemeteryId !== trip.cemeteryId);
    const cemetery = cemeteries.get(hasMoved ? stops[0].grave.cemeteryId : trip.cemeteryId);
    return { ...progress, trip, stops, cemetery, title: getCemeteryName(cemetery) };
  };
}

/** Returns `undefined` for an absent or deleted trip. */
export function useTripDetails(tripId: string): TripDetails | undefined {
  const trip = useTable("trips").get(tripId);
  const resolveTrip = useTripResolver();
  return trip && resolveTrip(trip);
}

type TripEdit = (trip: TripDraft, getGrave: GraveLookup) => TripDraft;

/** An edit receives the stored trip, which can be newer than the rendered one after a dialog or a sync. */
export function useTripEditor(tripId: string): (edit: TripEdit) => Promise<void> {
  const database = useDatabase();
  return async (edit) => {
    const { trips, graves } = database.records.getState();
    const trip = trips.get(tripId);
    if (!trip) {
      throw new UserFacingError("This trip has been deleted.");
    }
    await database.commit({ save: { trips: [edit(trip, graves.get)] } });
  };
}

/** The timestamp of the latest arrival at the grave, on a trip or by "Navigate here". */
export function useLastVisitedAt(graveId: string): string | undefined {
  return getLastVisitedAt(useTable("trips").listReferencing(graveId), graveId);
}
