import { noop } from "es-toolkit";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { idSchema } from "@/domain/records";
import { useDatabase } from "./use-records";

const OPEN_VISIT_DOCUMENT = "open-visit";
/** After this long without progress, the user has left the cemetery. The visit stays on the Trips tab. */
const MAX_IDLE_DURATION_MS = 6 * 60 * 60 * 1000;

// Storage errors are ignored here because they lose only the automatic navigation, not the visit.

/** Records that the visit is on screen. A kill skips the cleanup, so the marker remains. */
export function useOpenVisitMarker(tripId: string): void {
  const { documents } = useDatabase();
  useEffect(() => {
    documents.write(OPEN_VISIT_DOCUMENT, tripId).catch(noop);
    return () => {
      documents.remove(OPEN_VISIT_DOCUMENT).catch(noop);
    };
  }, [documents, tripId]);
}

/** On start-up, reopens the visit that a kill interrupted, unless a link opened another screen. */
export function useVisitResumption(): void {
  const { documents, records } = useDatabase();
  const pathname = usePathname();

  const resumeVisit = useEffectEvent((tripId: string | null) => {
    const trip = records.getState().trips.get(tripId ?? undefined);
    if (
      pathname === "/" &&
      trip?.status === "active" &&
      Date.now() - Date.parse(trip.updatedAt) < MAX_IDLE_DURATION_MS
    ) {
      router.push(`/visit/${trip.id}`);
    }
  });

  useEffect(() => {
    documents.read(OPEN_VISIT_DOCUMENT, idSchema).then((tripId) => resumeVisit(tripId), noop);
  }, [documents]);
}
