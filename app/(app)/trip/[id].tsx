import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TripScreen } from "@/components/trip/trip-screen";

export default function TripRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TripScreen tripId={id} />;
}
