import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TripStop } from "../records";
import { getRouteLengthM } from "../route";
import { formatCount } from "../text";
import { getLocalDate, listVisitTimes } from "./dates";
import type { ResolvedStop } from "./stops";

interface VisitSummary {
  visitedCount: number;
  /** In straight lines between the visited stops. */
  distanceM: number;
  /** From the first arrival to the last. `null` when it is under a minute or the visit spans several days. */
  durationMinutes: number | null;
}

function isVisited(stop: TripStop): boolean {
  return stop.state === "visited";
}

function getDurationMinutes(stops: readonly TripStop[]): number | null {
  const visitTimes = listVisitTimes(stops);
  const [firstTime, lastTime] = [visitTimes.at(0), visitTimes.at(-1)];
  if (!firstTime || !lastTime || getLocalDate(firstTime) !== getLocalDate(lastTime)) {
    return null;
  }
  return differenceInMinutes(lastTime, firstTime) || null;
}

export function summarizeVisit(stops: readonly ResolvedStop[]): VisitSummary {
  const visitedGraves = stops.filter(isVisited).map((stop) => stop.grave);
  return {
    visitedCount: visitedGraves.length,
    distanceM: getRouteLengthM(visitedGraves),
    durationMinutes: getDurationMinutes(stops),
  };
}

/** Returns "3 of 4 stops visited". */
export function describeVisitedCount(stops: readonly TripStop[]): string {
  return `${stops.filter(isVisited).length} of ${formatCount(stops.length, "stop")} visited`;
}

/** Returns "45 min" or "1 h 5 min". */
export function formatDuration(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
