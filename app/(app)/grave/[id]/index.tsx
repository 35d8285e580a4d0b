import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GraveScreen } from "@/components/grave/grave-screen";

export default function GraveRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GraveScreen graveId={id} />;
}
