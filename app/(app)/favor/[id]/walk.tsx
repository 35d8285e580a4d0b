import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FavorWalkScreen } from "@/components/favor/favor-walk-screen";

export default function FavorWalkRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FavorWalkScreen favorId={id} />;
}
