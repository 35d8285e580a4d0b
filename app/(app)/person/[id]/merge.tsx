import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MergeScreen } from "@/components/person/merge-screen";

export default function MergeRoute(): ReactElement {
  const { id, duplicateId } = useLocalSearchParams<{ id: string; duplicateId: string }>();
  return <MergeScreen personId={id} duplicateId={duplicateId} />;
}
