import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { NewPersonScreen } from "@/components/person/person-form-screen";

export default function NewPersonRoute(): ReactElement {
  const { text } = useLocalSearchParams<{ text?: string }>();
  return <NewPersonScreen typedText={text} />;
}
