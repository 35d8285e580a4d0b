import { Redirect, Stack } from "expo-router";
import type { ReactElement } from "react";
import { AccountTasks } from "@/components/shell/account-tasks";
import { FailureScreen } from "@/components/shell/failure-screen";
import { LoadingView, OverlayHost } from "@/components/ui";
import { OpenAccountContext, useAccountState } from "@/hooks/use-account";
import { useAppServices } from "@/hooks/use-app-services";
import { getErrorMessage } from "@/hooks/use-async-action";
import { STACK_SCREEN_OPTIONS } from "@/utils/navigation";

export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout(): ReactElement {
  const { accounts } = useAppServices();
  const state = useAccountState();

  switch (state.status) {
    case "loading":
      return <LoadingView label="Opening your records" />;
    case "failed":
      return (
        <FailureScreen
          title="Your records could not be opened"
          message={getErrorMessage(state.error)}
          actionLabel="Try again"
          onAction={accounts.restoreAccount}
        />
      );
    case "signedOut":
      return <Redirect href="/welcome" />;
    case "open":
      return (
        <OpenAccountContext key={state.account.key} value={state.account}>
          <AccountTasks />
          <OverlayHost>
            <Stack screenOptions={STACK_SCREEN_OPTIONS} />
          </OverlayHost>
        </OpenAccountContext>
      );
  }
}
