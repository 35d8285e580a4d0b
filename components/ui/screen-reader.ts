import { useEffect } from "react";
import { AccessibilityInfo, type LayoutChangeEvent, Platform } from "react-native";

/** Speaks `message` with VoiceOver when it appears or changes. Pair it with `aria-live`, which iOS ignores. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}

/** An `onLayout` handler for an overlay's title. Screen readers move to native modals by themselves, but not to views. */
export function moveAccessibilityFocus({ currentTarget }: LayoutChangeEvent): void {
  if (Platform.OS !== "web") {
    AccessibilityInfo.sendAccessibilityEvent(currentTarget, "focus");
  }
}
