import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { AppText, PASS_THROUGH_STYLE, PressTarget } from "@/components/ui";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { hideSnackbar, useSnackbarStore } from "@/store/snackbar-store";

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

/** Renders the message passed to `showSnackbar`, above the tab bar or a screen's footer. */
export function SnackbarHost(): ReactElement | null {
  const content = useSnackbarStore((state) => state.content);
  const bottom = useTabBarInset();

  useEffect(() => {
    if (!content) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(hideSnackbar, content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  if (!content) {
    return null;
  }
  const { message, action } = content;
  return (
    <View
      role="status"
      className="absolute inset-x-4 min-h-12 flex-row items-center rounded-xl bg-foreground"
      style={[PASS_THROUGH_STYLE, { bottom }]}
    >
      <View className="pointer-events-none flex-1 px-4 py-3">
        <AppText variant="detail" color="background">
          {message}
        </AppText>
      </View>
      {action && (
        <PressTarget
          className="min-h-12 justify-center px-4"
          onPress={() => {
            hideSnackbar();
            return action.onPress();
          }}
        >
          <AppText variant="label" color="background" className="underline">
            {action.label}
          </AppText>
        </PressTarget>
      )}
    </View>
  );
}
