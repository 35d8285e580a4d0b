import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { RequestFavorScreen } from "@/components/favor/request-favor-screen";

export default function RequestFavorRoute(): ReactElement {
  const { graveId } = useLocalSearchParams<{ graveId?: string }>();
  return <RequestFavorScreen graveId={graveId} />;
}
