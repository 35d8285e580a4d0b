import { groupBy, sortBy } from "es-toolkit";
import { UNNAMED_CEMETERY } from "@/domain/grave/cemetery-choice";
import type { Grave } from "@/domain/records";
import { foldText } from "@/domain/text";
import { getTripCemeteryId } from "@/domain/trip";
import { useTable } from "./use-records";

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
    name: cemeteries.get(cemeteryId)?.name ?? UNNAMED_CEMETERY,
    graves,
  }));
  return sortBy(destinations, [({ name }) => foldText(name)]);
}
