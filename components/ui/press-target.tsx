import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";
import { useAsyncAction } from "@/hooks/use-async-action";
import { mergeClassNames } from "@/utils/class-names";

export interface PressTargetProps extends Omit<PressableProps, "onPress"> {
  /** May return a promise: repeated presses are ignored until it settles, and a rejection is shown to the user. */
  onPress?: () => unknown;
}

/** The base of every pressable element. */
export function PressTarget({ onPress, className, role = "button", ...props }: PressTargetProps): ReactElement {
  const { runAction } = useAsyncAction(onPress);
  return (
    <Pressable role={role} className={mergeClassNames("active:opacity-60", className)} onPress={runAction} {...props} />
  );
}
