import type { ReactElement } from "react";
import { SignInScreen } from "@/components/account/sign-in-screen";
import { LoadingView } from "@/components/ui";
import { useAccountState } from "@/hooks/use-account";

export default function SignInRoute(): ReactElement {
  return useAccountState().status === "loading" ? <LoadingView label="Opening your records" /> : <SignInScreen />;
}
