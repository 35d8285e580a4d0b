import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, PressTarget } from "@/components/ui";
import { formatCount, formatInteger } from "@/domain/text";
import type { GraveSummary } from "@/store/grave-summary";
import { mergeClassNames } from "@/utils/class-names";

export function MapLabel({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <View className={mergeClassNames("max-w-24 rounded-md bg-map-ground/85 px-1", className)}>
      <AppText variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.3} className="font-semibold">
        {text}
      </AppText>
    </View>
  );
}

interface GravePinProps {
  summary: GraveSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function GravePin({ summary: { title, people }, isSelected, onPress }: GravePinProps): ReactElement {
  const label = people[0]?.familyName || people[0]?.givenName;
  return (
    <PressTarget aria-label={`Pin: ${title}`} className="min-w-11 items-center" onPress={onPress}>
      {/* The marker is centered on its position, so this spacer mirrors the label's height. */}
      <View className="h-6" />
      <View className="size-7 items-center justify-center">
        <View
          className={mergeClassNames(
            "rounded-full border-2 border-background bg-accent",
            isSelected ? "size-7" : "size-5",
          )}
        />
      </View>
      <View className="h-6">{label ? <MapLabel text={label} /> : null}</View>
    </PressTarget>
  );
}

export function ClusterPin({ count, onPress }: { count: number; onPress: () => void }): ReactElement {
  return (
    <PressTarget
      aria-label={formatCount(count, "grave")}
      className="min-h-11 min-w-11 items-center justify-center rounded-full border-2 border-background bg-accent px-2"
      onPress={onPress}
    >
      <AppText variant="label" color="on-accent" maxFontSizeMultiplier={1.3}>
        {formatInteger(count)}
      </AppText>
    </PressTarget>
  );
}
