import { useIsFocused } from "expo-router";
import { useState } from "react";

/** Returns the last `value` that the screen had while it was focused. */
export function useFocusedValue<T>(value: T): T {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return isFocused ? value : focusedValue;
}
