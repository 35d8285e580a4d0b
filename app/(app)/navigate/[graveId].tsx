import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NavigateScreen } from "@/components/visit/navigate-screen";

export default function NavigateRoute(): ReactElement {
  const { graveId } = useLocalSearchParams<{ graveId: string }>();
  return <NavigateScreen graveId={graveId} />;
}
