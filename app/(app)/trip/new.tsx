import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewTripScreen } from "@/components/trip/new-trip-screen";

export default function NewTripRoute(): ReactElement {
  const { cemeteryId, graveIds } = useLocalSearchParams<{ cemeteryId?: string; graveIds?: string }>();
  return <NewTripScreen cemeteryId={cemeteryId} graveIds={String(graveIds ?? "").split(",")} />;
}
