import { router } from "expo-router";
import type { ReactElement } from "react";
import { Button } from "@/components/ui";
import type { Favor } from "@/domain/api/favors";
import { type FavorAction, isAllowedForRole, isAllowedInStatus } from "@/domain/favor";
import { useOpenAccount } from "@/hooks/use-account";
import { useFavorChange } from "@/hooks/use-favors";
import { useNotificationPreference } from "@/hooks/use-notification-preference";
import { useProofDrafts } from "@/hooks/use-proof-draft";
import { sendFavorAction } from "@/services/favors/favor-requests";
import { requestConfirmation } from "@/store/dialog-store";

interface ActionWording {
  label: string;
  /** Present for an action that ends the user's part in the favor. */
  confirmation?: { title: string; message: string; confirmLabel: string; cancelLabel: string };
}

const ACTION_WORDING: Record<FavorAction, ActionWording> = {
  accept: { label: "Accept favor" },
  submit: { label: "Add proof" },
  confirm: { label: "Confirm proof" },
  release: {
    label: "Hand favor back",
    confirmation: {
      title: "Hand this favor back?",
      message: "It opens again, so someone else can accept it.",
      confirmLabel: "Hand back",
      cancelLabel: "Keep favor",
    },
  },
  report: {
    label: "Report proof",
    confirmation: {
      title: "Report this proof?",
      message: "Do this if the photos do not show your favor done. The favor closes and the helper is told.",
      confirmLabel: "Report",
      cancelLabel: "Not now",
    },
  },
  cancel: {
    label: "Cancel request",
    confirmation: {
      title: "Cancel this request?",
      message: "No one will be able to see or accept it.",
      confirmLabel: "Cancel it",
      cancelLabel: "Keep request",
    },
  },
};

/** Returns the first of `actions` that the state machine allows the user. */
export function findAllowedAction({ role, status }: Favor, actions: readonly FavorAction[]): FavorAction | undefined {
  return actions.find((action) => isAllowedForRole(action, role) && isAllowedInStatus(action, status));
}

export function FavorActionButton({ favorId, action }: { favorId: string; action: FavorAction }): ReactElement {
  const account = useOpenAccount();
  const applyChange = useFavorChange();
  const notifications = useNotificationPreference();
  const drafts = useProofDrafts();
  const { label, confirmation } = ACTION_WORDING[action];

  async function performAction(): Promise<void> {
    if (action === "submit") {
      router.push(`/favor/${favorId}/proof`);
      return;
    }
    if (confirmation && !(await requestConfirmation({ ...confirmation, isDestructive: true }))) {
      return;
    }
    await applyChange(sendFavorAction(account, favorId, action));
    if (action === "accept") {
      notifications.requestPermission();
    } else if (action === "release") {
      await drafts.removeDraft(favorId);
    }
  }

  return <Button label={label} variant={confirmation ? "destructive" : "primary"} onPress={performAction} />;
}
