import { cva } from "class-variance-authority";
import { delay } from "es-toolkit";
import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { Platform, Pressable } from "react-native";
import { create } from "zustand";
import { useAsyncAction } from "@/hooks/use-async-action";
import { mergeClassNames } from "@/utils/class-names";
import { AppText, type TextColor } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { Spinner } from "./progress";

/** A local save finishes between the two taps of a double tap, so buttons stay disabled for this long. */
const DOUBLE_TAP_INTERVAL_MS = 350;

/** Shared by all buttons, because the next screen or a dialog can put another one under the finger. */
const useDebounceStore = create(() => ({ isDebouncing: false }));

const CONTENT_COLORS = {
  primary: "on-accent",
  secondary: "foreground",
  tinted: "accent",
  destructive: "danger",
  plain: "accent",
} as const satisfies Record<string, TextColor>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

const getButtonClasses = cva("flex-row items-center justify-center gap-2 active:scale-[0.98] active:opacity-75", {
  variants: {
    variant: {
      primary: "bg-accent",
      secondary: "bg-fill",
      tinted: "bg-accent-soft",
      destructive: "bg-danger-soft",
      plain: "",
    },
    size: { large: "min-h-13 rounded-xl px-5 py-3", small: "min-h-11 max-w-full rounded-3xl px-4 py-2" },
  },
});

interface ButtonProps {
  label: string;
  /** May return a promise: the button is busy until it settles, and a rejection is shown to the user. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconName;
  disabled?: boolean;
  className?: string;
  "aria-label"?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const isDebouncing = useDebounceStore((state) => state.isDebouncing);
  const { runAction, isPending } = useAsyncAction(() => {
    if (Platform.OS === "ios") {
      void selectionAsync();
    }
    const result = onPress();
    if (result instanceof Promise) {
      useDebounceStore.setState({ isDebouncing: true });
      void delay(DOUBLE_TAP_INTERVAL_MS).then(() => useDebounceStore.setState({ isDebouncing: false }));
    }
    return result;
  });
  const color = CONTENT_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={disabled || isPending || isDebouncing}
      className={mergeClassNames(getButtonClasses({ variant, size }), disabled && "opacity-45", className)}
      onPress={runAction}
      {...props}
    >
      {isPending ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant={size === "large" ? "headline" : "label"} color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
