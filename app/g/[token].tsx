import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { SharedGraveScreen } from "@/components/share/shared-grave-screen";

export default function SharedGraveRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <SharedGraveScreen key={token} token={token} />;
}
