import { focusManager, onlineManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** True while the screen is on top and the app is in the foreground. Sensors run only then. */
export function useIsScreenVisible(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return isScreenFocused && isAppInForeground;
}
