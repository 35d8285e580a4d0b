import type { LayoutChangeEvent, LayoutRectangle } from "react-native";

/** Creates an `onLayout` handler that ignores the empty layout which a covered screen reports. */
export function handleVisibleLayout(onLayout: (layout: LayoutRectangle) => void): (event: LayoutChangeEvent) => void {
  return ({ nativeEvent: { layout } }) => {
    if (layout.width > 0) {
      onLayout(layout);
    }
  };
}
