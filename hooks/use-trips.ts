import { isEqual } from "es-toolkit";
import { UNNAMED_CEMETERY } from "@/domain/grave/cemetery-choice";
import type { Cemetery, Trip } from "@/domain/records";
import {
  getLastVisitedAt,
  getTripProgress,
  type GraveLookup,
  resolveCemeteryId,
  type ResolvedStop,
  type TripDraft,
  type TripProgress,
} from "@/domain/trip";
import { UserFacingError } from "@/domain/user-facing-error";
import { showSnackbar } from "@/store/snackbar-store";
import { useDatabase, useTable } from "./use-records";

/** A trip joined with the records that are displayed with it. */
export interface TripDetails extends TripProgress {
  trip: Trip;
  title: string;
  cemeteryId: string;
  cemetery: Cemetery | undefined;
  /** The closed stops, then the pending stops. */
  stops: ResolvedStop[];
}

export function useTripResolver(): (trip: Trip) => TripDetails {
  const graves = useTable("graves");
  const cemeteries = useTable("cemeteries");
  return (trip) => {
    const progress = getTripProgress(trip, graves.get);
    const stops = [...progress.closedStops, ...progress.pendingStops];
    const cemeteryId = resolveCemeteryId(trip, stops);
    const cemetery = cemeteries.get(cemeteryId);
    return { ...progress, trip, stops, cemeteryId, cemetery, title: cemetery?.name ?? UNNAMED_CEMETERY };
  };
}

/** Returns `undefined` for an absent or deleted trip. */
export function useTripDetails(tripId: string): TripDetails | undefined {
  const trip = useTable("trips").get(tripId);
  const resolveTrip = useTripResolver();
  return trip && resolveTrip(trip);
}

type TripEdit = (trip: TripDraft, getGrave: GraveLookup) => TripDraft;

/**
 * An edit receives the stored trip, which can be newer than the rendered one after a dialog or a sync. With
 * `undoMessage`, a snackbar offers to revert the edit.
 */
export function useTripEditor(tripId: string): (edit: TripEdit, undoMessage?: string) => Promise<void> {
  const database = useDatabase();

  function getStoredTrip(): Trip {
    const trip = database.records.getState().trips.get(tripId);
    if (!trip) {
      throw new UserFacingError("This trip has been deleted.");
    }
    return trip;
  }

  async function revertEdit(previousTrip: Trip, editedTrip: Trip): Promise<void> {
    const storedTrip = getStoredTrip();
    if (!isEqual(storedTrip.stops, editedTrip.stops)) {
      throw new UserFacingError("The trip has changed since then, so this can no longer be undone.");
    }
    await database.commit({ save: { trips: [{ ...storedTrip, stops: previousTrip.stops }] } });
  }

  return async (edit, undoMessage) => {
    const previousTrip = getStoredTrip();
    await database.commit({ save: { trips: [edit(previousTrip, database.records.getState().graves.get)] } });
    if (undoMessage) {
      const editedTrip = getStoredTrip();
      showSnackbar(undoMessage, { label: "Undo", onPress: () => revertEdit(previousTrip, editedTrip) });
    }
  };
}

/** The timestamp of the latest arrival at the grave, on a trip or by "Navigate here". */
export function useLastVisitedAt(graveId: string): string | undefined {
  return getLastVisitedAt(useTable("trips").listReferencing(graveId), graveId);
}
