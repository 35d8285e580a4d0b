import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { navigateBack } from "@/utils/navigation";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { PASS_THROUGH_STYLE } from "./pass-through-style";

export interface StackHeaderProps {
  title?: string;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  onBack?: () => unknown;
}

/** The header of a pushed screen. It has no background, so it can overlay a map or a photo. */
export function StackHeader({ title, actions, onBack = navigateBack }: StackHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      className="flex-row items-center justify-between gap-2 px-4 pb-2"
      style={[PASS_THROUGH_STYLE, { paddingTop: top + 8 }]}
    >
      <IconButton icon="back" label="Back" onPress={onBack} />
      {title ? (
        <AppText
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          className="flex-1 text-center"
        >
          {title}
        </AppText>
      ) : null}
      <View className="min-w-11 flex-row gap-2">{actions}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large title of a tab's root screen. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View className="px-4 pb-3" style={[PASS_THROUGH_STYLE, { paddingTop: top + 12 }]}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2" style={PASS_THROUGH_STYLE}>
        <AppText role="heading" variant="largeTitle" maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
        <View className="flex-row items-center gap-2">{actions}</View>
      </View>
      {subtitle ? (
        <AppText variant="detail" color="muted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
