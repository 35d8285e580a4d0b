import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Icon } from "@/components/ui";
import type { TripStop } from "@/domain/records";
import { mergeClassNames } from "@/utils/class-names";

const BADGE_CLASSES = "min-h-7 min-w-7 items-center justify-center rounded-full";

interface StopBadgeProps {
  stopNumber: number;
  state: TripStop["state"];
  isNext?: boolean;
}

/** A stop's number or outcome, in a list and on the map. */
export function StopBadge({ stopNumber, state, isNext }: StopBadgeProps): ReactElement {
  if (state !== "pending") {
    return (
      <View className={mergeClassNames(BADGE_CLASSES, state === "visited" ? "bg-success" : "bg-muted")}>
        <Icon name={state === "visited" ? "check" : "skip"} size={16} color="background" />
      </View>
    );
  }
  return (
    <View className={mergeClassNames(BADGE_CLASSES, "px-1", isNext ? "bg-accent" : "border border-muted/40 bg-card")}>
      <AppText
        variant="footnote"
        color={isNext ? "on-accent" : "foreground"}
        maxFontSizeMultiplier={1.3}
        className="font-bold"
      >
        {stopNumber}
      </AppText>
    </View>
  );
}
