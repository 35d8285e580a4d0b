import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { requestConfirmation } from "@/store/dialog-store";

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
  });
}

/**
 * Asks before the screen is left while `hasUnsavedChanges`, by any means: button, swipe or Android's back. Call the
 * returned function after a save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isDisabledRef.current = true;
  };
}
