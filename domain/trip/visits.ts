import { type Grave, MAX_TRIP_STOPS, type TripStop } from "../records";
import { getLocalDate, getTripDate, listVisitTimes } from "./dates";
import { getTripCemeteryId } from "./planning";
import { getTripProgress, type GraveLookup, hasStop, setNextStops, type TripDraft } from "./stops";

/** Records a visited or skipped stop. Closing the last pending stop of an active trip completes the trip. */
export function closeStop(trip: TripDraft, closedStop: TripStop, getGrave: GraveLookup): TripDraft {
  const { graveId } = closedStop;
  const stops = setNextStops(trip, [graveId]).stops.map((stop) => (stop.graveId === graveId ? closedStop : stop));
  return { ...trip, stops, status: getTripProgress({ ...trip, stops }, getGrave).status };
}

/** Makes any stop the target of the visit, also one that is closed or belongs to a completed trip. */
export function resumeAtStop(trip: TripDraft, graveId: string): TripDraft {
  return { ...setNextStops(trip, [graveId]), status: "active" };
}

/** Skips the remaining stops. */
export function endVisit(trip: TripDraft): TripDraft {
  const stops = trip.stops.map((stop): TripStop => (stop.state === "pending" ? { ...stop, state: "skipped" } : stop));
  return { ...trip, stops, status: "done" };
}

interface DirectVisit {
  grave: Grave;
  visitedAt: string;
  newTripId: string;
}

/**
 * Returns the trip that records an arrival by "Navigate here": an active trip with that stop, or else the day's
 * completed trip to the cemetery, which is created when there is none.
 */
export function recordDirectVisit(
  trips: readonly TripDraft[],
  { grave, visitedAt, newTripId }: DirectVisit,
  getGrave: GraveLookup,
): TripDraft {
  const cemeteryId = getTripCemeteryId(grave);
  const date = getLocalDate(visitedAt);
  const activeTrip = trips.find((trip) => trip.status === "active" && hasStop(trip, grave.id));
  const sameDayTrip = trips.find(
    (trip) =>
      trip.status === "done" &&
      trip.cemeteryId === cemeteryId &&
      trip.stops.length < MAX_TRIP_STOPS &&
      getTripDate(trip) === date,
  );
  const newTrip: TripDraft = { id: newTripId, cemeteryId, plannedFor: date, status: "done", stops: [] };
  return closeStop(activeTrip ?? sameDayTrip ?? newTrip, { graveId: grave.id, state: "visited", visitedAt }, getGrave);
}

export function getLastVisitedAt(trips: readonly TripDraft[], graveId: string): string | undefined {
  return listVisitTimes(trips.flatMap((trip) => trip.stops.filter((stop) => stop.graveId === graveId))).at(-1);
}
