import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button, ListRow, Notice, RowGroup, Section } from "@/components/ui";
import { useIsGuest, useOpenAccount, useSession } from "@/hooks/use-account";
import { useIsScreenVisible } from "@/hooks/use-app-status";
import { refreshUser } from "@/services/accounts/user-requests";
import { DisplayNameSheet } from "./display-name-sheet";

function openSignIn(): void {
  router.push("/sign-in");
}

export function AccountSection(): ReactElement {
  const account = useOpenAccount();
  const { user, hasEnded } = useSession();
  const isGuest = useIsGuest();
  const [isEditingName, setIsEditingName] = useState(false);
  // Picks up a display name that was changed on another device.
  useQuery({ queryKey: ["user"], queryFn: () => refreshUser(account), enabled: useIsScreenVisible(), retry: false });

  return (
    <Section title="Account">
      {isGuest && (
        <>
          <Notice
            tone="warning"
            title="You are using a guest account"
            message="If you uninstall Candlewalk or lose this phone before saving the account, your graves, people and trips are lost."
          />
          <Button label="Save account" onPress={openSignIn} />
        </>
      )}
      {hasEnded && !isGuest && (
        <>
          <Notice
            tone="warning"
            title="This phone is no longer signed in"
            message="The password may have been reset, or the account deleted. Your records are still here, and sync again when you sign in."
          />
          <Button label="Sign in again" onPress={openSignIn} />
        </>
      )}
      <RowGroup>
        {!isGuest && (
          <ListRow
            icon="account"
            title={hasEnded ? "Signed out" : "Signed in"}
            subtitle={user?.email ?? "With Google"}
          />
        )}
        {!hasEnded && (
          <ListRow
            icon="person"
            title="Display name"
            subtitle={user?.displayName ?? "Not set"}
            onPress={() => setIsEditingName(true)}
          />
        )}
      </RowGroup>
      {isEditingName && <DisplayNameSheet onClose={() => setIsEditingName(false)} />}
    </Section>
  );
}
