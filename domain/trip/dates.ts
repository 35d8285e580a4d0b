import { lightFormat } from "date-fns/lightFormat";
import { formatLifeDate } from "../life-date";
import type { Trip, TripStop } from "../records";

/** Returns the calendar date of `instant` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(instant: string | number): string {
  return lightFormat(new Date(instant), "yyyy-MM-dd");
}

/** Returns "1 November 2026" in the device's time zone. */
export function formatLocalDate(instant: string | number): string {
  return formatLifeDate({ date: getLocalDate(instant) });
}

/** Oldest first. */
export function listVisitTimes(stops: readonly TripStop[]): string[] {
  return stops.flatMap((stop) => stop.visitedAt ?? []).sort();
}

/** The day on which the trip was walked, or the planned day until a stop is visited. */
export function getTripDate({ stops, plannedFor }: Pick<Trip, "stops" | "plannedFor">): string {
  const lastVisitedAt = listVisitTimes(stops).at(-1);
  return lastVisitedAt ? getLocalDate(lastVisitedAt) : plannedFor;
}

export function formatTripDate(trip: Trip): string {
  return formatLifeDate({ date: getTripDate(trip) });
}
