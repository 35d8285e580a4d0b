import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { mergeClassNames } from "@/utils/class-names";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import type { IconName } from "./icon-glyphs";
import { PressTarget } from "./press-target";

interface ChipProps {
  label: string;
  /** When defined, the chip is a radio button; otherwise it is a plain button, such as a suggestion. */
  isSelected?: boolean;
  icon?: IconName;
  onPress: () => unknown;
}

export function Chip({ label, isSelected, icon, onPress }: ChipProps): ReactElement {
  const color = isSelected ? "background" : "foreground";
  return (
    <PressTarget
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      className={mergeClassNames(
        "min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1.5",
        isSelected ? "border-foreground bg-foreground" : "border-border bg-card",
      )}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} className="shrink">
        {label}
      </AppText>
    </PressTarget>
  );
}

/** One horizontally scrolling line of chips that extends to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
