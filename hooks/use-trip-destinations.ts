import { groupBy, sortBy } from "es-toolkit";
import type { Grave } from "@/domain/records";
import { foldText } from "@/domain/text";
import { getTripCemeteryId } from "@/domain/trip";
import { useTable } from "./use-records";
import { getCemeteryName } from "./use-trips";

export interface TripDestination {
  cemeteryId: string;
  name: string;
  graves: Grave[];
}

/** Sorted by name. Derived from the graves, so a grave whose cemetery record is missing can still be visited. */
export function useTripDestinations(): TripDestination[] {
  const cemeteries = useTable("cemeteries");
  const gravesByCemetery = groupBy(useTable("graves").list(), getTripCemeteryId);
  const destinations = Object.entries(gravesByCemetery).map(([cemeteryId, graves]) => ({
    cemeteryId,
    name: getCemeteryName(cemeteries.get(cemeteryId)),
    graves,
  }));
  return sortBy(destinations, [({ name }) => foldText(name)]);
}
