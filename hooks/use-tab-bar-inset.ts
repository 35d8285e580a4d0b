import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 64;
const TAB_BAR_MARGIN = 12;

export function useTabBarBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, TAB_BAR_MARGIN);
}

/** The bottom padding that keeps a tab's last row clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarBottom() + TAB_BAR_HEIGHT + TAB_BAR_MARGIN;
}
