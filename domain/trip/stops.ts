import { partition, uniqBy } from "es-toolkit";
import type { Draft, Grave, Trip, TripStop } from "../records";

export type TripDraft = Draft<Trip>;
export type GraveLookup = (graveId: string) => Grave | undefined;

export interface ResolvedStop extends TripStop {
  grave: Grave;
}

export interface TripProgress {
  /** Visited and skipped stops, in the order in which they were closed. */
  closedStops: ResolvedStop[];
  /** The first one is the next stop. */
  pendingStops: ResolvedStop[];
  /** An active trip whose remaining graves were deleted is done. */
  status: Trip["status"];
}

function isPending(stop: TripStop): boolean {
  return stop.state === "pending";
}

/** Omits a stop whose grave is absent. The record keeps that stop, because the grave may not have synced yet. */
export function getTripProgress(trip: TripDraft, getGrave: GraveLookup): TripProgress {
  const stops = uniqBy(trip.stops, (stop) => stop.graveId).flatMap((stop) => {
    const grave = getGrave(stop.graveId);
    return grave ? { ...stop, grave } : [];
  });
  const [pendingStops, closedStops] = partition(stops, isPending);
  const status = trip.status === "active" && pendingStops.length === 0 ? "done" : trip.status;
  return { closedStops, pendingStops, status };
}

export function hasStop(trip: TripDraft, graveId: string): boolean {
  return trip.stops.some((stop) => stop.graveId === graveId);
}

/** Makes `graveIds` the next pending stops, in that order. A closed stop is reopened and a new one is added. */
export function setNextStops(trip: TripDraft, graveIds: readonly string[]): TripDraft {
  const otherStops = trip.stops.filter((stop) => !graveIds.includes(stop.graveId));
  const [laterStops, closedStops] = partition(otherStops, isPending);
  const nextStops = graveIds.map((graveId): TripStop => ({ graveId, state: "pending" }));
  return { ...trip, stops: [...closedStops, ...nextStops, ...laterStops] };
}

export function removeStop(trip: TripDraft, graveId: string): TripDraft {
  return { ...trip, stops: trip.stops.filter((stop) => stop.graveId !== graveId) };
}
