import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CemeteryScreen } from "@/components/cemetery/cemetery-screen";

export default function CemeteryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CemeteryScreen cemeteryId={id} />;
}
