import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RelationshipScreen } from "@/components/person/relationship-screen";

export default function RelationshipRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RelationshipScreen personId={id} />;
}
