import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { PersonScreen } from "@/components/person/person-screen";

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen personId={id} />;
}
