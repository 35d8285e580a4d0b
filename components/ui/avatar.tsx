import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "./app-text";

export function Avatar({ initials }: { initials: string }): ReactElement {
  return (
    <View aria-hidden className="size-11 items-center justify-center rounded-full bg-fill">
      <AppText variant="label" maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {initials}
      </AppText>
    </View>
  );
}
