import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { FavorScreen } from "@/components/favor/favor-screen";

export default function FavorRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FavorScreen favorId={id} />;
}
