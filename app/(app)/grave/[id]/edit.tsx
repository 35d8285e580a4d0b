import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GraveFormScreen } from "@/components/grave/grave-form-screen";

export default function EditGraveRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <GraveFormScreen graveId={id} />;
}
