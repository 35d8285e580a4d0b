import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { VisitScreen } from "@/components/visit/visit-screen";

export default function VisitRoute(): ReactElement {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <VisitScreen tripId={tripId} />;
}
