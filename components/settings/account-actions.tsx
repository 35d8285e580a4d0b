import type { ReactElement } from "react";
import { ListRow, RowGroup } from "@/components/ui";
import { useIsGuest, useOpenAccount, useSession } from "@/hooks/use-account";
import { useAppServices } from "@/hooks/use-app-services";
import { useSyncBacklog } from "@/hooks/use-sync-status";
import { requestConfirmation } from "@/store/dialog-store";
import { showSnackbar } from "@/store/snackbar-store";
import { formatBacklog } from "./format-backlog";

function getSignOutMessage(isGuest: boolean, backlogText: string): string {
  if (isGuest) {
    return "Your guest records stay on this phone. Choose “Continue as guest” to return to them.";
  }
  return backlogText
    ? `Still waiting to sync: ${backlogText}. Nothing is lost, but syncing resumes only when you sign in on this phone again.`
    : "Your records are kept. Sign in again to see them.";
}

export function AccountActions(): ReactElement {
  const { accounts } = useAppServices();
  const account = useOpenAccount();
  const { hasEnded } = useSession();
  const isGuest = useIsGuest();
  const backlogText = formatBacklog(useSyncBacklog());

  async function signOut(): Promise<void> {
    const message = getSignOutMessage(isGuest, backlogText);
    if (await requestConfirmation({ title: "Sign out?", message, confirmLabel: "Sign out" })) {
      await accounts.signOut(account);
    }
  }

  async function deleteAccount(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message:
        "All your graves, people, trips and photos are removed from this phone and from the server. Shared links stop working. This cannot be undone.",
      confirmLabel: "Delete everything",
      isDestructive: true,
    });
    if (isConfirmed) {
      await accounts.deleteAccount(account);
      showSnackbar("Your account was deleted");
    }
  }

  async function removeFromDevice(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Remove these records from this phone?",
      message: backlogText
        ? `This cannot be undone. You will lose what has not synced: ${backlogText}.`
        : "This cannot be undone. If the account was deleted, this phone may hold the only copy.",
      confirmLabel: "Remove records",
      isDestructive: true,
    });
    if (isConfirmed) {
      await accounts.removeFromDevice(account);
    }
  }

  return (
    <RowGroup>
      <ListRow icon="signOut" title="Sign out" hasChevron={false} onPress={signOut} />
      <ListRow
        icon="delete"
        title={hasEnded ? "Remove from this phone" : "Delete account"}
        titleColor="danger"
        hasChevron={false}
        onPress={hasEnded ? removeFromDevice : deleteAccount}
      />
    </RowGroup>
  );
}
