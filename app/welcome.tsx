import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { WelcomeScreen } from "@/components/account/welcome-screen";
import { useAccountState } from "@/hooks/use-account";

export default function WelcomeRoute(): ReactElement {
  return useAccountState().status === "open" ? <Redirect href="/" /> : <WelcomeScreen />;
}
