import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { EditPersonScreen } from "@/components/person/person-form-screen";

export default function EditPersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditPersonScreen personId={id} />;
}
