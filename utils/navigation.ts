import { router } from "expo-router";

/** iOS 26 starts the back swipe anywhere on the screen by default, where it competes with panning a map or the tree. */
export const STACK_SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A screen opened by a link has no history, so it falls back to the home tab. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace("/");
  }
}
