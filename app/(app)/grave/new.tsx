import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GraveFormScreen } from "@/components/grave/grave-form-screen";

export default function NewGraveRoute(): ReactElement {
  const { personId } = useLocalSearchParams<{ personId?: string }>();
  return <GraveFormScreen personId={personId} />;
}
