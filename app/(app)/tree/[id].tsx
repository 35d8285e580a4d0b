import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { TreeScreen } from "@/components/tree/tree-screen";

export default function TreeRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TreeScreen key={id} initialPersonId={id} />;
}
